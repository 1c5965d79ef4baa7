import { z } from 'zod';

import { languageSchema, type Language } from '@domain/core/languages';
import { sectSchema, type Sect } from '@domain/core/sects';

import { createStoredState } from '@/services/storage/storedState';

export const useSettings = createStoredState({
  name: 'settings',
  scope: 'device',
  schema: z.object({ language: languageSchema, sect: sectSchema, onboarded: z.boolean() }),
  initial: { language: 'en', sect: 'other', onboarded: false },
});

export const useLanguage = (): Language => useSettings((settings) => settings.language);
export const useSect = (): Sect => useSettings((settings) => settings.sect);
