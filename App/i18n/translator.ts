// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { InEveryLanguage, Language } from '@domain/core/languages';

import { useSettings } from '@/state/settingsStore';

import { en } from './en';
import { gu } from './gu';
import { hi } from './hi';
import { kn } from './kn';
import { mr } from './mr';
import { ta } from './ta';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

// Functions, so that only the chosen language is ever evaluated.
const words: InEveryLanguage<() => Record<keyof typeof en, object>> = {
  en: () => en,
  hi: () => hi,
  gu: () => gu,
  mr: () => mr,
  kn: () => kn,
  ta: () => ta,
};

function switchTo(language: Language): void {
  for (const [namespace, bundle] of Object.entries(words[language]())) {
    i18next.addResourceBundle(language, namespace, bundle);
  }
  void i18next.changeLanguage(language);
}

export async function startTranslating(): Promise<void> {
  const { language } = useSettings.getState();
  await i18next.use(initReactI18next).init({
    lng: language,
    resources: { [language]: words[language]() },
    fallbackLng: false,
    defaultNS: 'common',
    // React already shows every value as text.
    interpolation: { escapeValue: false },
    showSupportNotice: false,
  });
  useSettings.subscribe((now, before) => {
    if (now.language !== before.language) switchTo(now.language);
  });
}
