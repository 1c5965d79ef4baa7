import { useEffect } from 'react';

import { usePushes } from '@/hooks/account/usePushes';
import { useLocationFollowing } from '@/hooks/calendar/useLocationFollowing';
import { useReminderScheduling } from '@/hooks/calendar/useReminderScheduling';
import { useInterruptedPayment } from '@/hooks/giving/useInterruptedPayment';
import { useSettingsSharing } from '@/hooks/useSettingsSharing';
import { followSignIn } from '@/services/session';

/** What runs for as long as the app does. It starts once the first screen is showing. */
export function BackgroundWork() {
  useEffect(() => void followSignIn().catch(console.warn), []);
  useSettingsSharing();
  useReminderScheduling();
  useLocationFollowing();
  usePushes();
  useInterruptedPayment();
  return null;
}
