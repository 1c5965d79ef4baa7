import { languages } from '../../core/languages';
import { daysIn, fromIsoDate } from '../civilDay';
import { thoughtOf } from './thought';

const first = fromIsoDate('2027-01-01');

test.each(languages)('no thought repeats within a month in %s', (language) => {
  const month = daysIn({ from: first, to: first + 30 }).map((day) => thoughtOf(day, [], language));
  expect(new Set(month.map(({ text }) => text)).size).toBe(31);
  expect(month.filter(({ attribution }) => !attribution)).toEqual([]);
});

test("the operator's thought holds for its date alone, in English where a language is missing", () => {
  const published = [{ date: '2027-01-01', text: { en: 'Ours', hi: 'हमारा' }, attribution: 'A' }];
  expect(thoughtOf(first, published, 'hi')).toEqual({ text: 'हमारा', attribution: 'A' });
  expect(thoughtOf(first, published, 'ta').text).toBe('Ours');
  expect(thoughtOf(first + 1, published, 'en')).toEqual(thoughtOf(first + 1, [], 'en'));
});
