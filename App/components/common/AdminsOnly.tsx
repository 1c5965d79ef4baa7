import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Place } from '@domain/places/place';
import type { AdminRole } from '@domain/places/trustAdmin';

import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { EmptyState, Loaded } from '@/components/ui/States';
import { useAdminLinks } from '@/hooks/admin/useAdminLinks';
import { usePlace } from '@/hooks/places/usePlace';
import { useUserId } from '@/state/sessionStore';

import { SignInPrompt } from './SignInPrompt';

interface AdminsOnlyProps {
  placeId: string;
  /** Of the page that stands in for the screen. */
  title: string;
  children: (place: Place, role: AdminRole) => ReactNode;
}

function NoAccess() {
  const { t } = useTranslation(['admin', 'profile']);
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={t('noAccess.title')}
      text={t('noAccess.text')}
      testID="no-access"
    >
      <Button
        kind="outline"
        label={t('profile:support')}
        onPress={() => navigation.navigate('Support')}
      />
    </EmptyState>
  );
}

/** Draws a screen for a trust's admins, and takes it away the moment their link is removed. */
export function AdminsOnly({ placeId, title, children }: AdminsOnlyProps) {
  const isSignedIn = useUserId() !== null;
  const links = useAdminLinks();
  const place = usePlace(placeId);
  const link = links.data?.find((each) => each.placeId === placeId);

  if (link && place.data) return children(place.data, link.role);
  return (
    <Page title={title}>
      {isSignedIn ? (
        <Loaded<unknown> query={link ? place : links}>{() => <NoAccess />}</Loaded>
      ) : (
        <SignInPrompt />
      )}
    </Page>
  );
}
