import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { NotificationChannel } from '@/services/device/types';
import { device } from '@/services/outside';

/** Read again on each return to the app, which may be from the phone's settings. */
export function useNotificationPermission(channel: NotificationChannel) {
  const [wasAsked, setWasAsked] = useState(false);
  const { data: isAllowed, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => device().notifier.isAllowed(),
  });

  async function ask(): Promise<void> {
    await device().notifier.ask(channel).catch(console.warn);
    await refetch();
    setWasAsked(true);
  }

  const openSettings = () => void device().notifier.openSettings().catch(console.warn);
  return { isAllowed, ask, wasAsked, openSettings };
}
