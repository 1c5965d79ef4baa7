import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { openDirections } from './directions';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const mandir = { lat: 26.9205, lon: 75.8082 };

test('opens the maps app of the platform, and a name cannot alter the destination', async () => {
  await openDirections(mandir, 'Mandir (old) &q=0,0');
  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      android: 'geo:0,0?q=26.9205,75.8082(Mandir%20old%20%26q%3D0%2C0)',
      ios: 'https://maps.apple.com/?daddr=26.9205,75.8082',
    }),
  );
});

test('says so when the phone has no maps app', async () => {
  openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
  await expect(openDirections(mandir, 'Mandir')).rejects.toMatchObject({
    reason: 'places:error.noMapsApp',
  });
});
