import { formatTime } from './times';

test.each([
  ['00:05', 'en', '12:05\u00a0am'],
  ['12:00', 'en', '12:00\u00a0pm'],
  ['02:10', 'hi', 'तड़के 2:10'],
  ['07:18', 'gu', 'સવારે 7:18'],
  ['12:00', 'mr', 'दुपारी 12:00'],
  ['17:49', 'kn', 'ಸಂಜೆ 5:49'],
  ['23:59', 'ta', 'இரவு 11:59'],
])('%s in %s is %s', (clock, language, words) => {
  expect(formatTime(Date.parse(`2027-01-08T${clock}:59+05:30`), language)).toBe(words);
});

test('the part of the day is that of the given zone', () => {
  expect(formatTime(Date.parse('2027-06-21T20:21:00Z'), 'gu', 'Europe/London')).toBe('રાત્રે 9:21');
});
