import { useLinkTo } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { sharePushToken } from '@/services/account/pushes';
import type { NotificationChannel } from '@/services/device/types';
import { device } from '@/services/outside';
import { ACCOUNT, queryClient } from '@/services/queryClient';
import { useUserId } from '@/state/sessionStore';

import { useNotificationPermission } from '../useNotificationPermission';

function useChannel(): NotificationChannel {
  const { t } = useTranslation('account');
  return { id: 'updates', name: t('notifications.channel') };
}

export const usePushPermission = () => useNotificationPermission(useChannel());

/** A query, so that a round which failed runs again on reconnecting and on return to the app. */
export function usePushToken() {
  const userId = useUserId();
  const channel = useChannel();
  const { isAllowed } = useNotificationPermission(channel);
  return useQuery({
    queryKey: ['pushToken', userId, isAllowed, channel],
    queryFn: () => sharePushToken(channel).then(() => true),
    enabled: isAllowed !== undefined,
    gcTime: 0,
  });
}

/** Keeps the server's copy of the token right, and opens what a tapped notification names. */
export function usePushes(): void {
  const linkTo = useLinkTo();
  usePushToken();
  useEffect(
    () =>
      device().notifier.onTap((link) => {
        // The screen may be open already, showing what stood before the news.
        void queryClient.invalidateQueries({ queryKey: [ACCOUNT] });
        try {
          linkTo(`/${link}`);
        } catch {
          // A newer server may name a screen that this version lacks; the app still opens.
        }
      }),
    [linkTo],
  );
}
