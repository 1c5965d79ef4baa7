import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Language } from '@domain/core/languages';
import type { Script } from '@domain/core/scripts';
import { isConvertible } from '@domain/jinvani/letters/convert';
import type { SacredText } from '@domain/jinvani/text';

import { useFont } from '@/hooks/useFont';
import { useReaderSettings, useReadingScript } from '@/state/readerStore';
import { useLanguage } from '@/state/settingsStore';
import { typefaces } from '@/theme/typefaces';

// The phone's font scale adds at most this, so that each step of A+ still fits and still shows.
const MOST_ADDED_POINTS = 16;

export interface Typesetting {
  script: Script;
  size: number;
  maxScale: number;
  /** Null while meanings are hidden. */
  meaningLanguage: Language | null;
  /** Changes whenever the heights of the verses do. */
  key: string;
}

export function useTypesetting(text: SacredText): Typesetting {
  const script = useReadingScript();
  const language = useLanguage();
  const size = useReaderSettings((settings) => settings.size);
  const meaningLanguage = useReaderSettings((settings) =>
    settings.showsMeanings ? language : null,
  );
  const font = useFont(typefaces[isConvertible(text.script) ? script : text.script].reading);
  const { width, fontScale } = useWindowDimensions();
  const key = [script, size, meaningLanguage, Boolean(font), width, fontScale].join();
  return useMemo(
    () => ({ script, size, maxScale: 1 + MOST_ADDED_POINTS / size, meaningLanguage, key }),
    [key, meaningLanguage, script, size],
  );
}
