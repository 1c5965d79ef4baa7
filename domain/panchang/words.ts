import type { InEveryLanguage } from '../core/languages';

/** A name in the six languages, in a form that keeps a table's row short. */
export const words = (
  en: string,
  hi: string,
  gu: string,
  mr: string,
  kn: string,
  ta: string,
): InEveryLanguage => ({ en, hi, gu, mr, kn, ta });
