import { useWindowDimensions } from 'react-native';

import { device } from '@/services/outside';

/** How much larger than normal the user has asked text to be; for layouts that must rearrange. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale * device().extraTextScale;
}

/** True when side-by-side text should stack instead. */
export const useLargeText = (): boolean => useTextScale() >= 1.4;
