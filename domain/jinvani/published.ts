import { z } from 'zod';
import { defineCollection, idSchema } from '../core/collections';
import {
  meaningSchema,
  type SacredText,
  type Section,
  textDetailsSchema,
  textLabelSchema,
} from './text';

const editionShape = {
  /** A hash of the whole text, so an import of the same file changes nothing. */
  version: z.string(),
  verseCount: z.int(),
  /** What its sections take on a phone. */
  bytes: z.int(),
};

/** A text without its verses, which are in `textSections`. */
export const textHeadSchema = textDetailsSchema.extend({
  ...editionShape,
  sectionIds: z.array(idSchema),
});
export type TextHead = z.infer<typeof textHeadSchema>;
export const texts = defineCollection('texts', textHeadSchema);

/** Its id is a hash of its content, so a correction downloads only the sections that changed. */
export const storedSectionSchema = z.object({
  id: idSchema,
  title: z.string().nullable(),
  /** A long section is cut into several documents; all but the first continue it. */
  continues: z.boolean(),
  verses: z.array(z.string()),
  /** By the verse's index in this document. */
  meanings: z.record(z.string(), meaningSchema),
});
export type StoredSection = z.infer<typeof storedSectionSchema>;
export const textSections = defineCollection('textSections', storedSectionSchema);

export const catalogueEntrySchema = textLabelSchema.extend(editionShape);
export type CatalogueEntry = z.infer<typeof catalogueEntrySchema>;

export const CATALOGUE_ID = 'jinvani';
export const cataloguePageId = (page: number): string => `${CATALOGUE_ID}-${page}`;

/** One read of this tells a phone which of its pages are out of date. */
export const catalogueHeads = defineCollection(
  'catalogues',
  z.object({ id: idSchema, pageVersions: z.array(z.string()) }),
);

export const cataloguePageSchema = z.object({
  id: idSchema,
  version: z.string(),
  bytes: z.int(),
  // An entry that this release cannot read must not hide the rest of its page.
  entries: z
    .array(catalogueEntrySchema.nullable().catch(null))
    .transform((entries) => entries.filter((entry) => entry !== null)),
});
export type CataloguePage = z.infer<typeof cataloguePageSchema>;
export const cataloguePages = defineCollection('catalogues', cataloguePageSchema);

/** A text as Firestore and the phone store it. */
export interface Edition {
  head: TextHead;
  sections: StoredSection[];
}

export function textOf(edition: Edition): SacredText {
  const sections: Section[] = [];
  for (const { title, continues, meanings, ...stored } of edition.sections) {
    const verses = stored.verses.map((text, index) => ({ text, meaning: meanings[index] ?? null }));
    const open = continues ? sections[sections.length - 1] : undefined;
    if (open) open.verses.push(...verses);
    else sections.push({ title, verses });
  }
  return { ...textDetailsSchema.parse(edition.head), sections };
}
