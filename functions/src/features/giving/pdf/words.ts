import type { InEveryLanguage, Language } from '@domain/core/languages';
import { INDIA_ZONE } from '@domain/core/time';

import words from './words.json';

export type Phrase = keyof typeof words;
const phrases: Record<Phrase, InEveryLanguage> = words;

/** Papers are in English, for the tax office, and also in the donor's language. */
export const paperLanguages = (language: Language): Language[] => [
  ...new Set(['en' as const, language]),
];

export const inBoth = (phrase: Phrase, language: Language): string[] =>
  paperLanguages(language).map((each) => phrases[phrase][each]);

export const onOneLine = (phrase: Phrase, language: Language): string =>
  inBoth(phrase, language).join(' · ');

const day = { day: 'numeric', month: 'short', year: 'numeric', timeZone: INDIA_ZONE } as const;
export const formatDay = new Intl.DateTimeFormat('en-IN', day).format;
export const formatMinute = new Intl.DateTimeFormat('en-IN', {
  ...day,
  hour: 'numeric',
  minute: '2-digit',
  timeZoneName: 'short',
}).format;
