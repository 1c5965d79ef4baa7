import { financialYearOf, financialYearSpan, indiaDateOf } from './financialYear';

it.each([
  ['2027-03-31T23:59:59.999+05:30', '2026-27', '2027-03-31'],
  ['2027-03-31T18:30:00Z', '2027-28', '2027-04-01'],
  ['2027-01-01T00:00:00+05:30', '2026-27', '2027-01-01'],
  ['2099-12-31T12:00:00Z', '2099-00', '2099-12-31'],
])('%s is in %s, on %s', (time, year, date) => {
  const instant = Date.parse(time);
  expect([financialYearOf(instant), indiaDateOf(instant)]).toEqual([year, date]);
  expect(financialYearSpan(year).from).toBeLessThanOrEqual(instant);
  expect(financialYearSpan(year).until).toBeGreaterThan(instant);
});
