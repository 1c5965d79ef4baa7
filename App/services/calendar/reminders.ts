import { openSettings } from 'expo-linking';
import { t } from 'i18next';

import type { LocalNotification } from '@/services/device/types';
import { device } from '@/services/outside';

const channel = () => ({ id: 'reminders', name: t('calendar:reminders.title') }) as const;

export const areRemindersAllowed = (): Promise<boolean> => device().notifier.isAllowed();

export const askToRemind = (): Promise<boolean> => device().notifier.ask(channel());

export const openPhoneSettings = (): void => void openSettings().catch(console.warn);

export const scheduleReminders = (schedule: LocalNotification[]): Promise<void> =>
  device().notifier.replaceSchedule(channel(), schedule);
