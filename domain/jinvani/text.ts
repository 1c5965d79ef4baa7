import { z } from 'zod';
import { idSchema } from '../core/collections';
import { type Language, languageSchema } from '../core/languages';
import { scripts } from '../core/scripts';
import { type Sect, sects } from '../core/sects';

export const categories = ['scripture', 'stuti', 'bhajan'] as const;

export const textSects = ['all', ...sects] as const;

/** Prakrit, Sanskrit and Apabhramsha, then the app's own languages. */
export const textLanguages = ['pra', 'sa', 'apa', 'hi', 'gu', 'mr', 'kn', 'ta', 'en'] as const;

export const meaningSchema = z.partialRecord(languageSchema, z.string());
export type Meaning = z.infer<typeof meaningSchema>;

export interface Verse {
  /** Its lines are joined by `\n`, and hold no verse number. */
  text: string;
  meaning: Meaning | null;
}

export interface Section {
  title: string | null;
  verses: Verse[];
}

/** What lists and search need to know of a text. */
export const textLabelSchema = z.object({
  id: idSchema,
  title: z.string(),
  titleLatin: z.string(),
  aliases: z.array(z.string()),
  /** In Latin letters; null when tradition names nobody. */
  author: z.string().nullable(),
  authorNative: z.string().nullable(),
  category: z.enum(categories),
  sect: z.enum(textSects),
  /** Whose wording this is, for a work that differs by sect. */
  recension: z.enum(['digambar', 'shwetambar']).nullable(),
});
export type TextLabel = z.infer<typeof textLabelSchema>;

export const textDetailsSchema = textLabelSchema.extend({
  century: z.int().nullable(),
  language: z.enum(textLanguages),
  script: z.enum(scripts),
  numbering: z.enum(['continuous', 'bySection']),
  /** The edition that was typed in; null for the starter shelf. */
  credit: z.string().nullable(),
  modelWrittenMeanings: z.boolean(),
});
export type TextDetails = z.infer<typeof textDetailsSchema>;

export interface SacredText extends TextDetails {
  sections: Section[];
}

export const isForSect = (text: Pick<TextLabel, 'sect'>, sect: Sect): boolean =>
  text.sect === 'all' || text.sect === sect;

export const versesOf = (text: Pick<SacredText, 'sections'>): Verse[] =>
  text.sections.flatMap((section) => section.verses);

export const countVerses = (text: Pick<SacredText, 'sections'>): number =>
  text.sections.reduce((count, section) => count + section.verses.length, 0);

/** A Marathi reader reads Hindi's letters, so Hindi comes before English for them. */
export function meaningIn(meaning: Meaning | null, language: Language): string | null {
  if (!meaning) return null;
  const nearest = language === 'mr' ? meaning.hi : undefined;
  return meaning[language] ?? nearest ?? meaning.en ?? Object.values(meaning)[0] ?? null;
}

export const hasMeanings = (text: Pick<SacredText, 'sections'>): boolean =>
  text.sections.some((section) => section.verses.some((verse) => verse.meaning));
