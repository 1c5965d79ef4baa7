import { z } from 'zod';
import { toLatinDigits } from '../../core/digits';
import { languageSchema } from '../../core/languages';
import { type Script, splitByScript } from '../../core/scripts';
import { convertScript } from '../letters/convert';
import {
  categories,
  countVerses,
  type SacredText,
  textDetailsSchema,
  textLanguages,
  textSects,
  versesOf,
} from '../text';
import { readChoice } from './choices';

const MAX_VERSES = 20_000;
const MAX_SECTIONS = 500;
const MAX_VERSE_LETTERS = 4000;

/** Says what is wrong with a file, in words for the operator. */
export class BadTextFile extends Error {}

export const tidyLine = (line: string): string => line.replace(/[\s\p{Cc}\u200b]+/gu, ' ').trim();

const tidy = (typed: string): string =>
  typed
    .normalize('NFC')
    .split(/[\r\n]+/)
    .map(tidyLine)
    .filter(Boolean)
    .join('\n');

// What is left of Indic letters in a file that was saved as ANSI, or read as ANSI and saved again.
const lostLetters = /\?{4}|\ufffd|à[¤ª®²]/;

const words = (most: number) =>
  z
    .string()
    .overwrite(tidy)
    .min(1, 'is empty')
    .max(most, `is longer than ${most} letters`)
    .refine((text) => !lostLetters.test(text), 'has lost its letters; save the original as UTF-8');
const name = words(120);
const optionalName = z.preprocess((typed) => typed || null, name.nullable()).default(null);
const passage = words(MAX_VERSE_LETTERS);

const asTyped = <Schema extends z.ZodType>(read: (typed: string) => unknown, schema: Schema) =>
  z.preprocess((given) => (typeof given === 'string' ? read(given) : given), schema);
const readNumber = (typed: string): number => parseInt(toLatinDigits(typed), 10);

const verseForm = z.preprocess(
  (verse) => (typeof verse === 'string' ? { text: verse } : verse),
  z.object({
    text: passage,
    meaning: z.partialRecord(languageSchema, passage).nullable().default(null),
  }),
);

const sectionForm = z.object({
  title: optionalName,
  verses: z.array(verseForm).min(1, 'is empty'),
});

const sourceForm = z.union([
  words(600),
  z
    .object({ repository: words(200), path: words(400).nullish(), licence: words(400).nullish() })
    .transform(({ repository, path, licence }) =>
      [path ? `${repository}, ${path}` : repository, licence].filter(Boolean).join('. '),
    ),
]);

const textForm = z.object({
  id: z
    .string()
    .regex(/^[a-z0-9][a-z0-9-]{0,139}$/, 'takes only small Latin letters, digits and hyphens')
    .optional(),
  title: name,
  titleLatin: name.optional(),
  aliases: z.array(words(60)).max(10, 'has more than 10 names').default([]),
  author: optionalName,
  authorNative: optionalName,
  century: asTyped(readNumber, z.int().min(1).max(21).nullable()).default(null),
  category: asTyped(readChoice, z.enum(categories)),
  sect: asTyped(readChoice, z.enum(textSects)),
  recension: asTyped(readChoice, textDetailsSchema.shape.recension).default(null),
  language: asTyped(readChoice, z.enum(textLanguages)),
  numbering: textDetailsSchema.shape.numbering.default('continuous'),
  modelWrittenMeanings: z.boolean().default(false),
  source: sourceForm,
  sections: z
    .array(sectionForm)
    .min(1, 'holds no verse')
    .max(MAX_SECTIONS, `has more than ${MAX_SECTIONS} sections`),
});

function mainScript(sample: string): Script {
  const letters = new Map<Script, number>();
  for (const { script, text } of splitByScript(sample)) {
    letters.set(script, (letters.get(script) ?? 0) + text.length);
  }
  return [...letters].sort((a, b) => b[1] - a[1])[0]?.[0] ?? 'latin';
}

const unaccented = (text: string): string => text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');

const latinTitleOf = (title: string): string =>
  unaccented(convertScript(title, 'latin').replace(/[śṣ]/g, 'sh').replace(/ṛ/g, 'ri')).replace(
    /\b[a-z]/g,
    (initial) => initial.toUpperCase(),
  );

/** The sect is part of it, because the two recensions of a work share a title. */
function idFrom(titleLatin: string, sect: SacredText['sect']): string {
  const parts =
    unaccented(titleLatin)
      .toLowerCase()
      .match(/[a-z0-9]+/g) ?? [];
  if (!/[a-z]/.test(parts.join(''))) {
    throw new BadTextFile('it needs a Latin title (titleLatin) in Latin letters');
  }
  const slug = parts.join('-').slice(0, 120);
  return sect === 'all' ? slug : `${slug}-${sect}`;
}

/** Counts from 1, as the person who mends the file does: "sections 2, verses 14: is empty". */
const describeIssue = ({ path, message }: z.core.$ZodIssue): string =>
  `${path.map((step) => (typeof step === 'number' ? ` ${step + 1}` : `, ${String(step)}`)).join('')}: ${message}`.slice(
    2,
  );

export function textFromForm(form: unknown): SacredText {
  const parsed = textForm.safeParse(form, {
    error: (issue) => (issue.input === undefined ? 'is missing' : undefined),
  });
  if (!parsed.success) {
    throw new BadTextFile(parsed.error.issues.slice(0, 5).map(describeIssue).join('; '));
  }
  const { source, ...text } = parsed.data;
  if (countVerses(text) > MAX_VERSES) {
    throw new BadTextFile(`it has more than ${MAX_VERSES} verses; publish it in parts`);
  }
  const titleLatin = text.titleLatin ?? latinTitleOf(text.title);
  const opening = versesOf(text).slice(0, 50);
  return {
    ...text,
    id: text.id ?? idFrom(titleLatin, text.sect),
    titleLatin,
    script: mainScript(opening.map((verse) => verse.text).join(' ')),
    credit: source,
  };
}

export function parseJsonText(json: string): SacredText {
  try {
    return textFromForm(JSON.parse(json));
  } catch (error) {
    throw error instanceof SyntaxError
      ? new BadTextFile(`it is not JSON: ${error.message}`)
      : error;
  }
}
