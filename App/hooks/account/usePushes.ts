import { useLinkTo } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { sharePushToken } from '@/services/account/pushes';
import type { NotificationChannel } from '@/services/device/types';
import { device } from '@/services/outside';
import { useUserId } from '@/state/sessionStore';

const PERMISSION = ['notificationsAllowed'];

function useChannel(): NotificationChannel {
  const { t } = useTranslation('account');
  return { id: 'updates', name: t('notifications.channel') };
}

/** Read again on each return to the app, since the phone's settings can change it. */
export function usePushPermission() {
  const client = useQueryClient();
  const channel = useChannel();
  const { data } = useQuery({ queryKey: PERMISSION, queryFn: () => device().notifier.isAllowed() });
  const asking = useMutation({
    mutationFn: () => device().notifier.ask(channel),
    onSuccess: (isAllowed) => client.setQueryData(PERMISSION, isAllowed),
  });
  return { isAllowed: data, asking };
}

/** A query, so that a round which failed runs again on reconnecting and on return to the app. */
export function usePushToken() {
  const userId = useUserId();
  const channel = useChannel();
  const { isAllowed } = usePushPermission();
  return useQuery({
    queryKey: ['pushToken', userId, isAllowed, channel],
    queryFn: () => sharePushToken(channel).then(() => true),
    enabled: isAllowed !== undefined,
    gcTime: 0,
  });
}

/** Keeps the server's copy of the token right, and opens the screen that a tapped notification names. */
export function usePushes(): void {
  const linkTo = useLinkTo();
  usePushToken();
  useEffect(
    () =>
      device().notifier.onTap((link) => {
        try {
          linkTo(`/${link}`);
        } catch {
          // A newer server may name a screen that this version lacks; the app still opens.
        }
      }),
    [linkTo],
  );
}
