import type { InEveryLanguage, Language } from '../core/languages';

/** A name in the six languages, in a form that keeps a table's row short. */
export const words = (
  en: string,
  hi: string,
  gu: string,
  mr: string,
  kn: string,
  ta: string,
): InEveryLanguage => ({ en, hi, gu, mr, kn, ta });

/** A name put together from others, language by language. */
export const composed = (compose: (language: Language) => string): InEveryLanguage =>
  words(compose('en'), compose('hi'), compose('gu'), compose('mr'), compose('kn'), compose('ta'));
