import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifier } from './notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const channel = { id: 'updates', name: 'रसीदें और सूचनाएँ' };
const tapOn = (data) => ({ notification: { request: { content: { data } } } });

beforeEach(jest.resetAllMocks);

test('Android has its channel before it is asked, and iOS gets none', async () => {
  let channelsWhenAsked;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelsWhenAsked = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return { granted: false };
  });
  expect(await notifier.ask(channel)).toBe(false);
  expect(channelsWhenAsked).toEqual(Platform.OS === 'android' ? ['updates'] : []);
});

test('a token is fetched only once notifications are allowed', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: 'abc', type: Platform.OS });
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await notifier.pushToken(channel)).toBeNull();
  expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();

  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await notifier.pushToken(channel)).toEqual({ token: 'abc', platform: Platform.OS });
});

test('the tap that launched the app is followed, as is each later one that has a link', () => {
  const [open, remove] = [jest.fn(), jest.fn()];
  Notifications.getLastNotificationResponse.mockReturnValue(tapOn({ link: 'receipt/a' }));
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove });

  const stop = notifier.onTap(open);
  const [[listener]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
  for (const data of [null, { link: 7 }, { link: 'pledge/b' }]) listener(tapOn(data));
  stop();

  expect(open.mock.calls).toEqual([['receipt/a'], ['pledge/b']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
  expect(remove).toHaveBeenCalled();
});
