import * as Location from 'expo-location';
import timeLimit from 'p-timeout';

import { MINUTE, SECOND } from '@domain/core/time';

import type { Locator } from './types';

export const locator: Locator = {
  async locate({ ask }) {
    try {
      const permission = await (ask
        ? Location.requestForegroundPermissionsAsync()
        : Location.getForegroundPermissionsAsync());
      if (!permission.granted) return { status: 'denied' };

      // Indoors a fresh fix may never come, and the library sets no limit of its own.
      const { coords } =
        (await Location.getLastKnownPositionAsync({ maxAge: 5 * MINUTE })) ??
        (await timeLimit(
          Location.getCurrentPositionAsync({
            accuracy: Location.Accuracy.Balanced,
            mayShowUserSettingsDialog: ask,
          }),
          20 * SECOND,
        ));
      return { status: 'found', lat: coords.latitude, lon: coords.longitude };
    } catch {
      return { status: 'unavailable' };
    }
  },
};
