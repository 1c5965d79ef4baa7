import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { reminderChannel } from '@/services/calendar/reminders';
import { useCalendarStore } from '@/state/calendarStore';
import { wantsReminders } from '@domain/panchang/reminders';

export function useReminderPermission() {
  const isWanted = useCalendarStore((store) => wantsReminders(store.reminders));
  return { isWanted, ...useNotificationPermission(reminderChannel()) };
}
