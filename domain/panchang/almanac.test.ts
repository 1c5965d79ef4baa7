import { datesOf, range, wholeYear } from '../../tests/support/almanac';
import { createAlmanac } from './almanac';
import { daysIn, fromIsoDate } from './civilDay';
import { fullMonthName } from './names';
import { lengthOf, yearlyRulesOf } from './observances/schedule';
import { panchangOn } from './panchang';
import { MUMBAI } from './place';
import { traditionFor, traditionIds, traditions } from './traditions';

test.each([
  ['tapagachchha', 'samvatsari', '2024-09-07'],
  ['tapagachchha', 'paryushan', '2025-08-20'],
  ['tapagachchha', 'paryushan', '2023-09-12'],
  ['tapagachchha', 'samvatsari', '1999-09-14'],
  ['tapagachchha', 'mahavir-janma-vachan', '2012-09-16'],
  ['tapagachchha', 'ayambil-oli-ashvina', '2024-10-09'],
  ['khartargachchha', 'paryushan', '2012-08-14'],
  ['khartargachchha', 'paryushan', '2023-08-13'],
  ['terapanth', 'paryushan-panchami', '2016-08-30'],
  ['terapanth', 'maryada-mahotsav', '2007-01-25'],
  ['terapanth', 'acharya-bhikshu-punyatithi', '1803-08-30'],
  ['sthanakvasi', 'chaumasi-pakkhi-kartika', '2021-11-19'],
  ['digambar', 'acharya-kundakunda-janma', '2022-02-05'],
  ['digambar', 'das-lakshan', '2023-09-19'],
  ['digambar', 'das-lakshan', '2021-09-10'],
  ['digambar', 'mahavir-janma-kalyanak', '2026-03-30'],
  ['common', 'mahavir-janma-kalyanak', '2026-03-31'],
  ['digambar', 'shrut-panchami', '2026-06-19'],
])('%s keeps %s on %s', (tradition, id, date) => {
  expect(datesOf(createAlmanac(tradition), id, wholeYear(parseInt(date)))).toEqual([date]);
});

describe.each(traditionIds)('%s, from 2000 to 2060', (tradition) => {
  const almanac = createAlmanac(tradition);
  const years = range('1999-10-01', '2061-12-31');
  const all = almanac.observancesIn(years);
  const occurrences = (id) => all.filter((one) => one.id === id);

  test('each yearly observance falls once in each lunar year', () => {
    for (const { id } of yearlyRulesOf(tradition)) {
      const days = occurrences(id).map(({ from }) => from);
      const gaps = days.slice(1).map((day, index) => day - days[index]);
      const odd = gaps.filter((gap) => Math.abs(gap - 354.4) > 3 && Math.abs(gap - 383.9) > 3);
      expect({ id, odd, isEveryYear: days.length >= 62 }).toEqual({
        id,
        odd: [],
        isEveryYear: true,
      });
    }
  });

  test('parvs of several days have their length', () => {
    const allowed = {
      paryushan: [8],
      'das-lakshan': [10, 11],
      ashtahnika: [8, 9],
      ayambil: [9],
      ratnatraya: [3, 4],
      labdhi: [3, 4],
      pushpanjali: [5, 6],
    };
    const wrong = Object.entries(allowed).flatMap(([start, lengths]) =>
      all.filter((one) => one.id.startsWith(start) && !lengths.includes(lengthOf(one))),
    );
    expect(wrong).toEqual([]);
  });

  test.each([
    ['ashtami', 8],
    ['chaudas', 14],
  ])('every fortnight has one %s, on a day of that name', (id, tithi) => {
    const days = occurrences(id).map(({ from }) => almanac.day(from));
    const wrong = days.filter((kept, index) => {
      const before = days[index - 1];
      const follows = !before || (kept.paksha !== before.paksha && kept.day - before.day <= 17);
      return !follows || kept.tithi !== tithi || !kept.isParva || kept.keptInsteadOn !== null;
    });
    expect(wrong).toEqual([]);
    expect(days.filter(({ adhik }) => adhik).length).toBeGreaterThanOrEqual(44);
  });

  test('a single day lists what the whole span has for it', () => {
    // Shravana is doubled in 2023, and Bhadrapada in 2031.
    const adhikYears = [range('2023-03-01', '2024-04-30'), range('2031-07-01', '2031-10-31')];
    for (const day of adhikYears.flatMap(daysIn)) {
      const ids = (list) => list.map(({ id }) => id).sort();
      const running = all.filter(({ from, to }) => from <= day && day <= to);
      expect(ids(almanac.observancesOn(day))).toEqual(ids(running));
    }
  });
});

describe('lost and doubled tithis', () => {
  const days = daysIn(range('2020-01-01', '2035-12-31'));
  const atSunrise = new Map(days.map((day) => [day, panchangOn(day, MUMBAI).tithi.number]));
  const firstRun = (...tithis) =>
    days.find((day) => tithis.every((tithi, index) => atSunrise.get(day + index) === tithi));
  const shown = (tradition, first, length) =>
    daysIn({ from: first, to: first + length - 1 })
      .map(createAlmanac(tradition).day)
      .map(
        ({ tithi, lost, keptInsteadOn }) =>
          `${tithi}${lost ? `(${lost.tithi})` : ''}${keptInsteadOn ? '+' : ''}`,
      )
      .join(' ');

  test.each([
    ['tapagachchha', [7, 9], '8(7) 9'],
    ['tapagachchha', [7, 8, 8], '7 7+ 8'],
    ['tapagachchha', [13, 14, 16], '14(13) 15 1'],
    ['tapagachchha', [13, 14, 15, 15], '13 13+ 14 15'],
    ['tapagachchha', [13, 15], '14(13) 15'],
    ['khartargachchha', [13, 15], '13 14(15)'],
    ['khartargachchha', [7, 8, 8], '7 8 8+'],
    ['sthanakvasi', [13, 15], '14(13) 15'],
  ])('%s shows sunrise tithis %j as %s', (tradition, tithis, expected) => {
    expect(shown(tradition, firstRun(...tithis), tithis.length)).toBe(expected);
  });

  test.each(traditionIds)('%s keeps every tithi once and in order', (tradition) => {
    const number = ({ paksha, tithi }) => tithi + (paksha === 'krishna' ? 15 : 0);
    const follows = (earlier, later) => (earlier % 30) + 1 === later;
    const sequence = days.map(createAlmanac(tradition).day).flatMap((kept) => {
      if (kept.keptInsteadOn !== null) return [];
      const pair = [kept, kept.lost].filter(Boolean).map(number);
      return follows(pair[1], pair[0]) ? pair.reverse() : pair;
    });
    expect(
      sequence.filter((tithi, index) => index && !follows(sequence[index - 1], tithi)),
    ).toEqual([]);
  });
});

test('Terapanth expects Samvatsari in the first Bhadrapada, and never in a second Shravana', () => {
  const almanac = createAlmanac('terapanth');
  const found = [2023, 2031].map((year) =>
    almanac.observancesIn(wholeYear(year)).find(({ id }) => id === 'samvatsari-panchami'),
  );
  expect(found.map(({ from }) => almanac.day(from))).toMatchObject([
    { month: 6, adhik: false, tithi: 5 },
    { month: 6, adhik: true, tithi: 5 },
  ]);
});

test.each(['sthanakvasi', 'terapanth'])('%s expects three Chaumasis, on Purnima', (tradition) => {
  const almanac = createAlmanac(tradition);
  const found = almanac
    .observancesIn(wholeYear(2027))
    .filter(({ id }) => id.startsWith('chaumasi'));
  expect(found.map(({ from, standing }) => ({ ...almanac.day(from), standing }))).toMatchObject(
    [12, 4, 8].map((month) => ({ month, paksha: 'shukla', tithi: 15, standing: 'expected' })),
  );
});

test('a month with two sankrantis carries the observances of both months', () => {
  const almanac = createAlmanac('digambar');
  const lunation = range('1983-01-14', '1983-02-12');
  expect(datesOf(almanac, 'tirthankar-16-kevaljnana', lunation)).toHaveLength(1);
  expect(datesOf(almanac, 'das-lakshan-magha', lunation)).toHaveLength(1);
});

test('the samvats turn in Kartik and in Chaitra, and a dark fortnight has two month names', () => {
  const on = (date) => createAlmanac('digambar').day(fromIsoDate(date));
  expect(on('2026-11-09').samvats).toEqual({ vir: 2552, vikram: 2083, vikramGujarat: 2082 });
  expect(on('2026-11-10').samvats).toEqual({ vir: 2553, vikram: 2083, vikramGujarat: 2083 });
  expect(on('2027-04-07').samvats).toEqual({ vir: 2553, vikram: 2084, vikramGujarat: 2083 });
  expect(fullMonthName(on('2026-11-09'), 'purnimanta', 'en')).toBe('Kartika');
  expect(fullMonthName(on('2026-11-09'), 'amanta', 'gu')).toBe('આસો');
  expect(fullMonthName(on('2026-06-08'), 'purnimanta', 'en')).toBe('Adhik Jyeshtha');
});

test('each sect has its 120 kalyanaks, and a Shwetambar tradition is never guessed', () => {
  for (const id of traditionIds.filter((each) => traditions[each].sect !== 'other')) {
    expect(yearlyRulesOf(id).filter(({ kind }) => kind === 'kalyanak')).toHaveLength(120);
  }
  expect(traditionFor('shwetambar', 'digambar')).toBeNull();
  expect(traditionFor('digambar', 'terapanth')).toBe('digambar');
  expect(traditionFor('other', 'terapanth')).toBe('terapanth');
});

test('on one day a running parv comes first, then kalyanaks', () => {
  const ids = createAlmanac('digambar')
    .observancesOn(fromIsoDate('2027-09-08'))
    .map(({ id }) => id);
  expect(ids).toEqual([
    'das-lakshan',
    'pushpanjali',
    'sodashkaran',
    'tirthankar-9-moksha',
    'ashtami',
  ]);
});
