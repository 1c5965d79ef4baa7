import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { SystemDatePicker } from '@/components/common/SystemDatePicker';
import { queryClient } from '@/services/queryClient';
import { entryKey, writeEntry } from '@/services/storage/entries';

import { App } from '../../App';
import { ID, rowOf } from './rows';

const { lat, lon } = rowOf.places;
const outside = {
  openCloud: () => ({ functionsAddress: 'https://example.com' }),
  device: {
    DatePicker: SystemDatePicker,
    locator: { locate: async () => ({ status: 'found', lat, lon }) },
    notifier: { isAllowed: async () => false, pushToken: async () => null, onTap: () => () => {} },
  },
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => queryClient.clear());

/** Lets timers and queries run until no spinner is left. */
export async function settle(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(50));
  await waitFor(() => expect(screen.queryAllByTestId('loading').length).toBe(0));
  await act(() => jest.advanceTimersByTimeAsync(50));
}

/** The whole app on React Native's own components, for a trust's owner in Jaipur. */
export async function launch({ link = '', language = 'en' } = {}): Promise<void> {
  const homePlace = { name: 'Jaipur', localNames: [], lat, lon, zone: 'Asia/Kolkata' };
  await AsyncStorage.clear();
  await writeEntry(entryKey('device', 'settings'), { language, sect: 'digambar', onboarded: true });
  await writeEntry(entryKey('device', 'calendar'), { homePlace: { ...homePlace, source: 'town' } });
  await writeEntry(entryKey('account', 'session'), { userId: ID });
  Linking.getInitialURL.mockResolvedValue(`parvadeep://${link}`);
  render(<App outside={outside} />);
  await settle();
}

export async function openLink(link: string): Promise<void> {
  act(() => Linking.addEventListener.mock.lastCall[1]({ url: `parvadeep://${link}` }));
  await settle();
}
