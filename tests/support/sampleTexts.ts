import { textFromForm } from '@domain/jinvani/files/textForm';
import { shelf } from '@domain/jinvani/shelf';
import { versesOf, type SacredText } from '@domain/jinvani/text';

const realVerses = [...new Set(shelf.flatMap(versesOf).map((verse) => verse.text))];

/** The shelf's verses, over and over, so that their lengths and letters are real. */
export const sampleVerses = (count: number, from = 0): string[] =>
  Array.from({ length: count }, (_, index) => realVerses[(from + index) % realVerses.length] ?? '');

/** A text in the importer's JSON form. */
export const sampleForm = (id: string, verses: string[], changes: object = {}) => ({
  id,
  title: 'नमूना पाठ',
  titleLatin: id,
  category: 'scripture',
  sect: 'all',
  language: 'sa',
  source: 'A sample edition',
  sections: [{ verses }],
  ...changes,
});

export const sampleText = (...form: Parameters<typeof sampleForm>): SacredText =>
  textFromForm(sampleForm(...form));
