import { loadAsync } from 'expo-font';
import { create } from 'zustand';

import { fontFiles, type FontFamily } from '@/theme/typefaces';

export const useLoadedFonts = create<Partial<Record<FontFamily, true>>>(() => ({}));

const loading = new Map<FontFamily, Promise<void>>();

/** Never rejects: text whose font is missing stays readable in the system's own. */
export function loadFont(family: FontFamily): Promise<void> {
  const load =
    loading.get(family) ??
    loadAsync(family, fontFiles[family]).then(
      () => useLoadedFonts.setState({ [family]: true }),
      () => void loading.delete(family),
    );
  loading.set(family, load);
  return load;
}
