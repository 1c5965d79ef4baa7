import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { usePushPermission } from '@/hooks/account/usePushes';
import { usePushState } from '@/state/pushStore';
import { useUserId } from '@/state/sessionStore';

const dismiss = () => usePushState.setState({ isOfferAnswered: true });

/** Offers pushes, once, where the user has just begun to wait for something. */
export function PushOffer() {
  const { t } = useTranslation(['account', 'common']);
  const isSignedIn = useUserId() !== null;
  const isAnswered = usePushState((state) => state.isOfferAnswered);
  const { isAllowed, ask } = usePushPermission();

  if (!isSignedIn || isAnswered || isAllowed !== false) return null;
  return (
    <Notice tone="brand" icon="notifications-outline" text={t('notifications.offer')}>
      <Button
        compact
        kind="outline"
        label={t('notifications.allow')}
        onPress={() => ask().then(dismiss)}
        testID="allow-pushes"
      />
      <Button compact kind="ghost" label={t('common:notNow')} onPress={dismiss} />
    </Notice>
  );
}
