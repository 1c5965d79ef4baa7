import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Ad } from '@domain/ads/ad';

import { SignInPrompt } from '@/components/common/SignInPrompt';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListPage } from '@/components/ui/ListPage';
import { Page } from '@/components/ui/Page';
import { EmptyState } from '@/components/ui/States';
import { useAdRemoval, useOwnAds } from '@/hooks/useAds';
import { useNow } from '@/hooks/useNow';
import { useUserId } from '@/state/sessionStore';

import { OwnAd } from './OwnAd';
import { PostAdButton } from './PostAdButton';

function RemovalSheet({ ad, onClose }: { ad: Ad; onClose: () => void }) {
  const { t } = useTranslation(['ads', 'common']);
  const removal = useAdRemoval();
  return (
    <ConfirmSheet
      danger
      title={t('removeQuestion')}
      text={ad.title}
      confirmLabel={t('common:remove')}
      busy={removal.isPending}
      error={removal.error}
      onConfirm={() => removal.mutate(ad.id, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

function OwnAds({ userId }: { userId: string }) {
  const { t } = useTranslation(['ads', 'profile']);
  const list = useOwnAds(userId);
  const now = useNow();
  const [removing, setRemoving] = useState<Ad>();
  return (
    <>
      <ListPage
        title={t('profile:myAds')}
        footer={<PostAdButton />}
        list={list}
        keyOf={(ad) => ad.id}
        renderItem={(ad) => <OwnAd ad={ad} now={now} onRemove={() => setRemoving(ad)} />}
        empty={
          <EmptyState icon="megaphone-outline" title={t('noneOfMine')} text={t('invitation')} />
        }
      />
      {removing && <RemovalSheet ad={removing} onClose={() => setRemoving(undefined)} />}
    </>
  );
}

export function MyAdsScreen() {
  const { t } = useTranslation('profile');
  const userId = useUserId();
  if (userId) return <OwnAds userId={userId} />;
  return (
    <Page title={t('myAds')}>
      <SignInPrompt icon="megaphone-outline" />
    </Page>
  );
}
