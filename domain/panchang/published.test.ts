import { datesOf, range, wholeYear } from '../../tests/support/almanac';
import { createAlmanac } from './almanac';
import { daysIn, fromIsoDate, toIsoDate } from './civilDay';
import { toIcsFile } from './observances/icsFile';
import { lengthOf } from './observances/schedule';
import { MUMBAI } from './place';
import { nameTithi } from './tithi';
import { createTithiKeeper } from './tithiKeeper';
import { traditionIds, traditions } from './traditions';

const observance = (observanceId, date, kind = 'parv') => ({
  observanceId,
  date,
  kind,
  title: { en: observanceId },
  days: null,
});
const dayRow = (date, tithi) => ({ date, paksha: 'shukla', tithi, jainMonth: null });
const withRows = (tradition, { days = [], observances = [] }) =>
  createAlmanac(tradition, MUMBAI, { days, observances });

test.each([
  ['samvatsari-panchami', '2023-08-21'],
  ['paryushan-panchami', '2023-08-14'],
])('a row for %s confirms and moves all eight days, in that year alone', (id, date) => {
  const almanac = withRows('terapanth', { observances: [observance(id, date)] });
  const found = ['2023-08', '2023-09', '2024-09']
    .flatMap((month) => almanac.observancesIn(range(`${month}-01`, `${month}-30`)))
    .filter((one) => one.great)
    .map((one) => `${one.id} ${toIsoDate(one.from)} ${lengthOf(one)} ${one.standing}`);
  expect(found).toEqual([
    'paryushan-panchami 2023-08-14 8 published',
    'samvatsari-panchami 2023-08-21 1 published',
    'paryushan-panchami 2024-09-01 8 expected',
    'samvatsari-panchami 2024-09-08 1 expected',
  ]);
});

const fortnight = range('2027-01-09', '2027-01-23');

test.each([
  [[], '2027-01-16'],
  [[dayRow('2027-01-15', 8)], '2027-01-15'],
  [[dayRow('2027-01-16', 9)], '2027-01-15'],
  [[dayRow('2027-01-16', 7)], '2027-01-17'],
])('with day rows %j, the grid and the list both have Ashtami on %s', (days, date) => {
  const almanac = withRows('sthanakvasi', { days });
  expect(datesOf(almanac, 'ashtami', fortnight)).toEqual([date]);
  const named = daysIn(fortnight).filter(
    (day) => almanac.day(day).tithi === 8 && almanac.day(day).isParva,
  );
  expect(named.map(toIsoDate)).toEqual([date]);
});

test('a row for one Ashtami moves its day in the grid too, and leaves the next alone', () => {
  const almanac = withRows('sthanakvasi', {
    observances: [observance('ashtami', '2027-01-15', 'parva_tithi')],
  });
  expect(datesOf(almanac, 'ashtami', range('2027-01-09', '2027-02-05'))).toEqual([
    '2027-01-15',
    '2027-01-29',
  ]);
  expect(almanac.day(fromIsoDate('2027-01-15'))).toMatchObject({ tithi: 8, isParva: true });
  expect(almanac.day(fromIsoDate('2027-01-16')).isParva).toBe(false);
});

test('a row that makes a Tapagachchha Chaudas a second Teras moves the fast to the next day', () => {
  const almanac = withRows('tapagachchha', { days: [dayRow('2027-01-21', 13)] });
  expect(datesOf(almanac, 'chaudas', fortnight)).toEqual(['2027-01-22']);
  expect(daysIn(range('2027-01-21', '2027-01-23')).map(almanac.day)).toMatchObject([
    { isParva: false, isCorrected: true },
    { isParva: true, isCorrected: true },
    { isCorrected: false },
  ]);
});

test.each(traditionIds)('no single row puts the %s tithis out of order', (tradition) => {
  const keeperWith = (rows) => createTithiKeeper(traditions[tradition], MUMBAI, rows);
  const disordered = daysIn(range('2027-01-01', '2027-03-31')).flatMap((day) =>
    [-2, -1, 1, 2].flatMap((slip) => {
      const tithi = keeperWith([]).sunriseTithi(day) + slip;
      const row = { date: toIsoDate(day), ...nameTithi(tithi) };
      const days = daysIn({ from: tithi - 4, to: tithi + 4 }).map(keeperWith([row]).dayOf);
      return days.some((kept, index) => kept < days[index - 1]) ? [row] : [];
    }),
  );
  expect(disordered).toEqual([]);
});

test('a calendar file made after an announcement moves the events of the one before it', () => {
  const season = range('2027-08-01', '2027-09-30');
  const idsIn = (almanac) =>
    toIcsFile('Jain', almanac.observancesIn(season), ({ id }) => ({ title: id, description: id }))
      .match(/^UID:.*/gm)
      .sort();
  const announced = withRows('terapanth', {
    days: [dayRow('2027-08-10', 8)],
    observances: [observance('samvatsari-panchami', '2027-09-06')],
  });
  expect(datesOf(announced, 'paryushan-panchami', season)).toEqual(['2027-08-30']);
  expect(idsIn(announced)).toEqual(idsIn(createAlmanac('terapanth')));
});

test('a row for Diwali takes along the kalyanak that it celebrates', () => {
  const almanac = withRows('tapagachchha', {
    observances: [observance('mahavir-nirvan', '2026-11-08')],
  });
  expect(datesOf(almanac, 'tirthankar-24-moksha', wholeYear(2026))).toEqual(['2026-11-08']);
});

test.each(traditionIds)('rows that agree with the %s almanac change nothing', (tradition) => {
  const computed = createAlmanac(tradition);
  const years = range('2026-01-01', '2029-12-31');
  const days = daysIn(years).map((day) => ({
    ...computed.day(day),
    date: toIsoDate(day),
    jainMonth: null,
  }));
  expect(withRows(tradition, { days }).observancesIn(years)).toEqual(computed.observancesIn(years));
});
