import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { Refusal } from '@domain/core/refusal';
import type { Point } from '@domain/geo/distance';

/** Hands a destination to the system's maps app. */
export async function openDirections({ lat, lon }: Point, name: string): Promise<void> {
  // A bracket would end the label early, and encodeURIComponent leaves brackets alone.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  const address =
    Platform.OS === 'android'
      ? `geo:0,0?q=${lat},${lon}(${label})`
      : `https://maps.apple.com/?daddr=${lat},${lon}`;
  try {
    await openURL(address);
  } catch {
    throw new Refusal('failed-precondition', 'places:error.noMapsApp');
  }
}
