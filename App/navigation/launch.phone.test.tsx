import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { hide } from 'expo-splash-screen';
import { DeviceEventEmitter, Platform, StyleSheet } from 'react-native';

import { openCloud } from '@/services/firebase/cloud';
import { phonePersistence } from '@/services/firebase/phonePersistence';

import { App } from '../../App';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-audio', () => ({}));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: false }),
  addNetworkStateListener: jest.fn(),
}));
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  initialWindowMetrics: {
    frame: { x: 0, y: 0, width: 360, height: 640 },
    insets: { top: 47, bottom: 34, left: 0, right: 0 },
  },
}));
// Unlike the bundler, jest would evaluate every screen at once.
jest.mock('./routes', () => ({ areaScreens: {} }));
jest.mock('./Tabs', () => ({}));
jest.mock('./BackgroundWork', () => ({ BackgroundWork: () => null }));

const paddingAround = (element, side) =>
  element
    ? ((typeof element.type === 'string' && StyleSheet.flatten(element.props.style)?.[side]) || 0) +
      paddingAround(element.parent, side)
    : 0;

test('a first launch needs no Firebase, keeps to the safe area, and steps back', async () => {
  const opening = jest.fn();
  render(<App outside={{ device: {}, openCloud: opening }} />);
  const title = await screen.findByText('Choose your language', {}, { timeout: 30_000 });
  expect([paddingAround(title, 'paddingTop'), paddingAround(title, 'paddingBottom')]).toEqual([
    47, 34,
  ]);
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(hide).toHaveBeenCalled();

  fireEvent.press(screen.getByText('Continue'));
  await screen.findByText('Your sect');
  if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  else fireEvent.press(screen.getByLabelText('Back'));
  await screen.findByText('Choose your language');
  expect(opening).not.toHaveBeenCalled();
});

test("Firebase looks for the last sign-in in the phone's storage", async () => {
  const { auth } = openCloud({ projectId: 'demo-parvadeep', apiKey: 'key' }, phonePersistence());
  await auth.authStateReady();
  expect(AsyncStorage.getItem).toHaveBeenCalledWith('firebase:authUser:key:[DEFAULT]');
});
