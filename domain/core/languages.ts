import { z } from 'zod';

export const languages = ['en', 'hi', 'gu', 'mr', 'kn', 'ta'] as const;
export const languageSchema = z.enum(languages);
export type Language = z.infer<typeof languageSchema>;

/** Words that the project itself supplies, so no language may be missing. */
export type InEveryLanguage<Value = string> = Record<Language, Value>;

/** Words that the operator publishes: English is required, and stands in for a missing language. */
export const translatedSchema = z.object({
  en: z.string().min(1),
  hi: z.string().optional(),
  gu: z.string().optional(),
  mr: z.string().optional(),
  kn: z.string().optional(),
  ta: z.string().optional(),
});
export type Translated = z.infer<typeof translatedSchema>;

export const inLanguage = (words: Translated, language: Language): string =>
  words[language] || words.en;
