import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

/** Applied on top of the system's own font scaling, so 1 on a phone. */
export const ExtraTextScale = createContext(1);

/** How much larger than normal the user has asked text to be; for layouts that must rearrange. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale * use(ExtraTextScale);
}

/** True when side-by-side text should stack instead. */
export const useLargeText = (): boolean => useTextScale() >= 1.4;
