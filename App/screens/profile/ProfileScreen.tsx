import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { maskPan } from '@domain/money/pan';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ErrorNotice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Row, RowGroup } from '@/components/ui/Row';
import { useProfile } from '@/hooks/useProfile';
import { useRegistration } from '@/hooks/useRegistration';
import { useSignOut } from '@/hooks/useSignIn';
import { ManagedTrusts } from '@/screens/admin/ManagedTrusts';
import { useUserId } from '@/state/sessionStore';

import { AccountCard } from './AccountCard';
import { PreferenceRows } from './PreferenceRows';

export function ProfileScreen() {
  const { t } = useTranslation(['profile', 'common']);
  const navigation = useNavigation();
  const isSignedIn = useUserId() !== null;
  const pan = useProfile().data?.pan;
  const registration = useRegistration();
  const signOut = useSignOut();
  const [isLeaving, setIsLeaving] = useState(false);

  return (
    <Page title={t('common:tab.Profile')}>
      <AccountCard />
      {isSignedIn && <ManagedTrusts />}
      {isSignedIn && (
        <RowGroup>
          <Row
            icon="id-card-outline"
            title={t('details.title')}
            detail={pan ? maskPan(pan) : undefined}
            onPress={() => navigation.navigate('DonorDetails')}
            testID="donor-details"
          />
          <Row
            icon="megaphone-outline"
            title={t('myAds')}
            onPress={() => navigation.navigate('MyAds')}
          />
        </RowGroup>
      )}
      <PreferenceRows />
      <ErrorNotice error={registration.error} />
      <RowGroup>
        <Row
          icon="business-outline"
          title={t('common:registerTrust')}
          onPress={() => registration.mutate()}
        />
        <Row
          icon="chatbubbles-outline"
          title={t('support')}
          onPress={() => navigation.navigate('Support')}
        />
        <Row
          icon="shield-checkmark-outline"
          title={t('privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <Row
          icon="ribbon-outline"
          title={t('credits.title')}
          onPress={() => navigation.navigate('Credits')}
        />
      </RowGroup>
      {isSignedIn && (
        <RowGroup>
          <Row
            icon="log-out-outline"
            title={t('signOut')}
            onPress={() => setIsLeaving(true)}
            testID="sign-out"
          />
          <Row
            icon="trash-outline"
            tone="bad"
            title={t('deleteAccount')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
      )}
      {isLeaving && (
        <ConfirmSheet
          title={t('signOut')}
          text={t('signOutEffect')}
          confirmLabel={t('signOut')}
          busy={signOut.isPending}
          error={signOut.error}
          onConfirm={() => signOut.mutate(undefined, { onSuccess: () => setIsLeaving(false) })}
          onClose={() => setIsLeaving(false)}
        />
      )}
    </Page>
  );
}
