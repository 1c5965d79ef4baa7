import { findTypedVerse } from './numbering';
import { Recital } from './recital';

const textOf = (id, numbering, ...sizes) => ({
  id,
  numbering,
  sections: sizes.map((length) => ({
    title: null,
    verses: Array.from({ length }, () => ({ text: id, meaning: null })),
  })),
});
const chapters = textOf('chapters', 'bySection', 2, 3);
const recital = new Recital([chapters, textOf('short', 'continuous', 1, 1)]);

test('a recital runs from one text into the next', () => {
  const rows = Array.from({ length: recital.rowCount }, (_, index) => recital.rowAt(index));
  expect(rows.map(({ kind, verse }) => (kind === 'verse' ? verse.label : kind)).join(' ')).toBe(
    'opening 1.1 1.2 2.1 2.2 2.3 closing opening 1 2 closing',
  );
});

test.each([
  ['chapters', 1, 0],
  ['chapters', 3, 3],
  ['chapters', 99, 5],
  ['chapters', NaN, 0],
  ['short', -4, 7],
  ['short', 2, 9],
  ['absent', 2, 0],
])('verse %s %d is shown from row %i', (textId, position, index) => {
  expect(recital.indexOf({ textId, position })).toBe(index);
});

test.each([
  ['4', 4],
  [' ૫ ', 5],
  ['2.1', 3],
  ['२,३', 5],
  ['1.3', null],
  ['3.1', null],
  ['6', null],
  ['0', null],
  ['', null],
])('the typed number "%s" is position %s', (typed, position) => {
  expect(findTypedVerse(chapters, typed)).toBe(position);
});
