import { t } from 'i18next';

import type { LocalNotification, NotificationChannel } from '@/services/device/types';
import { device } from '@/services/outside';

export const reminderChannel = (): NotificationChannel => ({
  id: 'reminders',
  name: t('calendar:reminders.title'),
});

export const scheduleReminders = (schedule: LocalNotification[]): Promise<void> =>
  device().notifier.replaceSchedule(reminderChannel(), schedule);
