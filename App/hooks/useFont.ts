import { useEffect } from 'react';

import { loadFont, useLoadedFonts } from '@/services/fonts';
import type { FontFamily } from '@/theme/typefaces';

/** Loads a font when text first needs it, so a launch pays only for the user's own script. */
export function useFont(family: FontFamily): FontFamily | undefined {
  const isLoaded = useLoadedFonts((loaded) => loaded[family]);
  useEffect(() => {
    if (!isLoaded) void loadFont(family);
  }, [family, isLoaded]);
  return isLoaded && family;
}
