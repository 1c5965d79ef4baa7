import { getCalendars } from 'expo-localization';

import { provideOutside } from '@/services/outside';
import { useCalendarStore } from '@/state/calendarStore';

import { followLocation, takeLocationAsHome } from './whereabouts';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

test("a traveller's times follow a phone that learns its zone after its position", async () => {
  const locate = async () => ({ status: 'found', lat: 41.88, lon: -87.63 });
  provideOutside({ device: { locator: { locate } } });
  getCalendars.mockReturnValue([{ timeZone: 'America/New_York' }]);
  await takeLocationAsHome();

  getCalendars.mockReturnValue([{ timeZone: 'America/Chicago' }]);
  await followLocation();

  expect(useCalendarStore.getState().homePlace).toMatchObject({
    name: 'Chicago',
    zone: 'America/Chicago',
  });
});
