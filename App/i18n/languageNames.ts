import type { InEveryLanguage } from '@domain/core/languages';
import type { Script } from '@domain/core/scripts';

export const ownNameOfLanguage: InEveryLanguage = {
  en: 'English',
  hi: 'हिन्दी',
  gu: 'ગુજરાતી',
  mr: 'मराठी',
  kn: 'ಕನ್ನಡ',
  ta: 'தமிழ்',
};

export const scriptOfLanguage: InEveryLanguage<Script> = {
  en: 'latin',
  hi: 'devanagari',
  gu: 'gujarati',
  mr: 'devanagari',
  kn: 'kannada',
  ta: 'tamil',
};
