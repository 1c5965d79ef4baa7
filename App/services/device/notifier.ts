import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotification, NotificationChannel, Notifier } from './types';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function declare({ id, name }: NotificationChannel): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(id, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function reschedule(channel: NotificationChannel, schedule: LocalNotification[]) {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await declare(channel);
  for (const { at, title, body, link } of schedule) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { link } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: channel.id,
      },
    });
  }
}

// Two replacements that interleave would leave reminders of both.
let lastReplacement = Promise.resolve();

export const notifier: Notifier = {
  isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,

  async ask(channel) {
    // Android 13 shows its prompt only once a channel exists.
    await declare(channel);
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  openSettings,

  replaceSchedule(channel, schedule) {
    const replace = () => reschedule(channel, schedule);
    lastReplacement = lastReplacement.then(replace, replace);
    return lastReplacement;
  },

  async pushToken(channel) {
    if (!(await notifier.isAllowed())) return null;
    await declare(channel);
    const { data, type } = await Notifications.getDevicePushTokenAsync();
    return { token: String(data), platform: type };
  },

  onTap(open) {
    const follow = (response: Notifications.NotificationResponse | null) => {
      const link = response?.notification.request.content.data?.link;
      if (typeof link !== 'string') return;
      Notifications.clearLastNotificationResponse();
      open(link);
    };
    follow(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(follow);
    return () => subscription.remove();
  },
};
