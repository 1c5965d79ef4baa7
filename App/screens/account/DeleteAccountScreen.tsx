import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInPrompt } from '@/components/common/SignInPrompt';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { EmptyState } from '@/components/ui/States';
import { useAccountDeletion } from '@/hooks/account/useAccountDeletion';
import type { ScreenProps } from '@/navigation/routes';
import { useIsOnline } from '@/state/connectionStore';
import { useUserId } from '@/state/sessionStore';

import { PointsCard } from './PointsCard';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation(['account', 'profile', 'common']);
  const isSignedIn = useUserId() !== null;
  const isOnline = useIsOnline();
  const deletion = useAccountDeletion();
  const [isConfirming, setIsConfirming] = useState(false);

  if (deletion.isSuccess) {
    return (
      <Page
        footer={<Button label={t('common:done')} onPress={navigation.popToTop} testID="done" />}
      >
        <EmptyState
          icon="flower-outline"
          title={t('deletion.done')}
          text={t('deletion.doneText')}
          testID="account-deleted"
        />
      </Page>
    );
  }

  if (!isSignedIn && !deletion.isPending) {
    return (
      <Page title={t('profile:deleteAccount')}>
        <SignInPrompt />
      </Page>
    );
  }

  return (
    <Page title={t('profile:deleteAccount')} subtitle={t('deletion.why')}>
      <PointsCard
        icon="trash-outline"
        tone="bad"
        title={t('deletion.goes.title')}
        points={t('deletion.goes.points')}
      />
      <PointsCard
        icon="archive-outline"
        tone="good"
        title={t('deletion.stays.title')}
        points={t('deletion.stays.points')}
      />
      <Notice tone="caution" text={t('deletion.taxWarning')}>
        <Button
          compact
          label={t('deletion.statements')}
          onPress={() => navigation.navigate('Statements')}
          testID="statements"
        />
      </Notice>
      <Button
        kind="danger"
        label={t('deletion.start')}
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
        testID="delete-account"
      />
      {(isConfirming || deletion.isPending) && (
        <ConfirmSheet
          danger
          title={t('deletion.confirmTitle')}
          text={t(deletion.isError ? 'deletion.unfinished' : 'deletion.confirmText')}
          confirmLabel={t('deletion.confirm')}
          busy={deletion.isPending}
          error={deletion.error}
          onConfirm={deletion.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Page>
  );
}
