import { createContext, use } from 'react';

/** Applied on top of the system's own font scaling, so 1 on a phone. */
export const ExtraTextScale = createContext(1);

/** How much larger than normal the user has asked text to be. The navigator provides it. */
export const TextScale = createContext(1);

export const useTextScale = (): number => use(TextScale);

/** True when side-by-side text should stack instead. */
export const useLargeText = (): boolean => useTextScale() >= 1.4;
