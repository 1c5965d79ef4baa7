import { createInstance } from 'i18next';

import type { InEveryLanguage, Language } from '@domain/core/languages';

import { en } from '@/i18n/en';
import { gu } from '@/i18n/gu';
import { hi } from '@/i18n/hi';
import { kn } from '@/i18n/kn';
import { mr } from '@/i18n/mr';
import { ta } from '@/i18n/ta';

import table from './words.json';

const formWords: InEveryLanguage<typeof table.en> = table;

/** The form's own `words`, and `t` for the labels and errors that it shares with the app. */
export async function wordingIn(language: Language) {
  const translator = createInstance();
  await translator.init({
    lng: language,
    resources: { en, hi, gu, mr, kn, ta },
    // The templates do the escaping.
    interpolation: { escapeValue: false },
    showSupportNotice: false,
  });
  return {
    t: translator.getFixedT(language, ['admin', 'common', 'places', 'profile']),
    words: formWords[language],
  };
}

export type Wording = Awaited<ReturnType<typeof wordingIn>>;
