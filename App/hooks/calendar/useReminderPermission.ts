import { useQuery } from '@tanstack/react-query';

import { areRemindersAllowed, askToRemind, openPhoneSettings } from '@/services/calendar/reminders';
import { useCalendarStore } from '@/state/calendarStore';
import { wantsReminders } from '@domain/panchang/reminders';

/** Checked again on each return to the app, which may be from the phone's settings. */
export function useReminderPermission() {
  const isWanted = useCalendarStore((store) => wantsReminders(store.reminders));
  const { data, refetch } = useQuery({
    queryKey: ['reminderPermission'],
    queryFn: areRemindersAllowed,
    enabled: isWanted,
  });

  async function ask(): Promise<void> {
    await askToRemind().catch(console.warn);
    await refetch();
  }

  return { isWanted, isAllowed: data, ask, openSettings: openPhoneSettings };
}
