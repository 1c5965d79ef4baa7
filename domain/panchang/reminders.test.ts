import { createAlmanac } from './almanac';
import { toIsoDate } from './civilDay';
import { dailyTimesOn } from './dailyTimes';
import { noReminders, planReminders } from './reminders';
import { wallClock } from './zone';

const edison = { lat: 40.5187, lon: -74.4121, zone: 'America/New_York' };
const almanac = createAlmanac('tapagachchha');
const plan = (choices, now, place = edison) =>
  planReminders({
    almanac,
    choices: { ...noReminders, ...choices },
    place,
    zone: edison.zone,
    now: Date.parse(now),
  });

test('nothing is planned until something is chosen, and no sunset without a place', () => {
  expect(plan({}, '2027-03-01T12:00Z')).toEqual([]);
  expect(plan({ sunset: true }, '2027-03-01T12:00Z', null)).toEqual([]);
});

test('with everything on, 64 reminders keep their clock times across daylight saving', () => {
  const now = '2027-03-01T23:00Z';
  const all = plan({ parvaTithis: true, festivals: true, sunset: true }, now);
  expect(all).toHaveLength(64);
  expect(all.at(-1).kind).toBe('renew');
  expect(all[0].at).toBeGreaterThan(Date.parse(now));

  const sunsets = all.filter(({ kind }) => kind === 'sunset');
  expect(sunsets.length).toBeGreaterThan(35);
  expect(sunsets.at(-1).day - sunsets[0].day).toBe(sunsets.length - 1);
  for (const { day, at } of sunsets)
    expect(dailyTimesOn(day, edison).sunset - at).toBe(48 * 60_000);

  const eves = all.filter(({ kind }) => kind === 'eve');
  expect(eves.length).toBeGreaterThan(14);
  for (const { day, at } of eves) {
    expect(wallClock(at, edison.zone)).toEqual({ day: day - 1, minutes: 19 * 60 });
  }
});

test('a parv of several days is announced once, on the eve of its first', () => {
  const eves = plan({ festivals: true }, '2026-09-01T12:00Z').filter(({ festivals }) =>
    festivals?.some(({ id }) => id === 'paryushan'),
  );
  expect(eves.map(({ day }) => toIsoDate(day))).toEqual(['2026-09-08']);
});
