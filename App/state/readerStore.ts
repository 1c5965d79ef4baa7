import { z } from 'zod';

import { scripts, type Script } from '@domain/core/scripts';

import { scriptOfLanguage } from '@/i18n/languageNames';
import { createStoredState } from '@/services/storage/storedState';

import { useLanguage } from './settingsStore';

export const textSizes = [16, 18, 20, 23, 26, 30, 35, 41, 48];
export const paces = [1, 2, 3, 4, 5, 6, 7, 8];

export const useReaderSettings = createStoredState({
  name: 'reader',
  scope: 'device',
  schema: z.object({
    size: z.literal(textSizes),
    /** Null follows the app's language. */
    script: z.enum(scripts).nullable(),
    /** Null follows the phone. */
    night: z.boolean().nullable(),
    showsMeanings: z.boolean(),
    pace: z.literal(paces),
  }),
  initial: { size: 20, script: null, night: null, showsMeanings: false, pace: 3 },
});

export function useReadingScript(): Script {
  const language = useLanguage();
  return useReaderSettings((settings) => settings.script) ?? scriptOfLanguage[language];
}
