import { spanOf, usualPeriods } from './period';

test('periods turn at midnight in India', () => {
  const newYear = Date.parse('2027-03-31T18:30:00Z');
  const { today, lastYear } = usualPeriods(newYear);
  expect(lastYear).toEqual({ firstDay: '2026-04-01', lastDay: '2027-03-31' });
  expect(spanOf(lastYear).until).toBe(newYear);
  expect(spanOf(today).from).toBe(newYear);
  expect(usualPeriods(newYear - 1)).toMatchObject({
    thisYear: lastYear,
    thisMonth: { firstDay: '2027-03-01', lastDay: '2027-03-31' },
  });
});
