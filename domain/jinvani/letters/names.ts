import type { InEveryLanguage } from '../../core/languages';
import type { Script } from '../../core/scripts';
import type { TextLabel } from '../text';
import { convertScript } from './convert';

export const scriptOfLanguage: InEveryLanguage<Script> = {
  en: 'latin',
  hi: 'devanagari',
  gu: 'gujarati',
  mr: 'devanagari',
  kn: 'kannada',
  ta: 'tamil',
};

export const titleIn = (text: TextLabel, script: Script): string =>
  script === 'latin' ? text.titleLatin : convertScript(text.title, script);

export const authorIn = (text: TextLabel, script: Script): string | null =>
  script === 'latin' || !text.authorNative ? text.author : convertScript(text.authorNative, script);
