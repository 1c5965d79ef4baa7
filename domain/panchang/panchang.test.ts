import * as Astronomy from 'astronomy-engine';
import fc from 'fast-check';

import { fromIsoDate, SERVED, toIsoDate } from './civilDay';
import { choghadiyasOn, dailyTimesOn } from './dailyTimes';
import { homePlaceAt } from './homePlace';
import { lunarMonth, ordinaryLunation } from './lunarMonth';
import { karanaName, monthName, nakshatraName, tithiName, yogaName } from './names';
import { panchangOn } from './panchang';
import { sunriseOn, sunsetOn } from './sunTimes';
import { instantAt, wallClock } from './zone';

const jaipur = { lat: 26.9124, lon: 75.7873, zone: 'Asia/Kolkata' };
const edison = { lat: 40.5187, lon: -74.4121, zone: 'America/New_York' };
const tromso = { lat: 69.65, lon: 18.96, zone: 'Europe/Oslo' };
const anyDay = fc.integer({ min: SERVED.from, max: SERVED.to });
const anySite = fc.record({
  lat: fc.integer({ min: -62, max: 62 }),
  lon: fc.integer({ min: -140, max: 140 }),
  zone: fc.constant('UTC'),
});
const forAnyDayAndSite = (check) =>
  fc.assert(fc.property(anyDay, anySite, check), { seed: 2553, numRuns: 200 });

test("sunrise and sunset are within 3 s of the library's own search", () => {
  forAnyDayAndSite((day, site) => {
    const observer = new Astronomy.Observer(site.lat, site.lon, 0);
    for (const [direction, ours] of [
      [1, sunriseOn(day, site)],
      [-1, sunsetOn(day, site)],
    ]) {
      const start = new Date(ours - 3_600_000);
      const exact = Astronomy.SearchRiseSet(Astronomy.Body.Sun, observer, direction, start, 1);
      expect(Math.abs(exact.date.getTime() - ours)).toBeLessThan(3000);
    }
  });
});

test('a tithi ends within 3 s of where the unsampled moon and sun put it', () => {
  forAnyDayAndSite((day, site) => {
    const { tithi, sunrise } = panchangOn(day, site);
    const tithiAt = (instant) => {
      const at = new Date(instant);
      const apart = Astronomy.EclipticGeoMoon(at).lon - Astronomy.SunPosition(at).elon;
      return Math.floor(((apart + 360) % 360) / 12) + 1;
    };
    expect(tithi.endsAt).toBeGreaterThan(sunrise);
    expect(tithiAt(tithi.endsAt - 3000)).toBe(tithi.number);
    expect(tithiAt(tithi.endsAt + 3000)).toBe((tithi.number % 30) + 1);
  });
});

test('a month with no sankranti is adhik, and one with two stands for both', () => {
  const monthOn = (date) => panchangOn(fromIsoDate(date), jaipur);
  expect(monthOn('2026-05-25')).toMatchObject({ month: 3, adhik: true });
  expect(monthOn('2026-06-25')).toMatchObject({ month: 3, adhik: false });
  expect(monthOn('2023-08-01')).toMatchObject({ month: 5, adhik: true });
  expect(ordinaryLunation(1963, 8)).toBe(ordinaryLunation(1963, 9));
  expect(ordinaryLunation(1982, 10)).toBe(ordinaryLunation(1982, 11));
  expect(lunarMonth(ordinaryLunation(2026, 3))).toEqual({ year: 2026, month: 3, adhik: false });
});

test.each(['2026-06-21', '2026-12-21'])('Tromsø has a tithi but no times on %s', (date) => {
  const day = fromIsoDate(date);
  expect(panchangOn(day, tromso)).toMatchObject({ sunrise: null, sunset: null });
  expect(panchangOn(day, tromso).tithi.number).toBe(panchangOn(day, jaipur).tithi.number);
  expect(dailyTimesOn(day, tromso)).toBeNull();
  expect(choghadiyasOn(day, tromso)).toBeNull();
});

test.each([
  ['Pacific/Kiritimati', 1.87, -157.4],
  ['Pacific/Honolulu', 21.3, -157.9],
  ['Pacific/Auckland', -36.8, 174.8],
  ['America/St_Johns', 47.6, -52.7],
])('in %s the sun rises and sets on the date asked for', (zone, lat, lon) => {
  const { sunrise, sunset } = panchangOn(fromIsoDate('2027-01-07'), { lat, lon, zone });
  const dates = [sunrise, sunset].map((instant) => toIsoDate(wallClock(instant, zone).day));
  expect(dates).toEqual(['2027-01-07', '2027-01-07']);
});

test('the clock time of sunrise jumps an hour with daylight saving', () => {
  const change = fromIsoDate('2027-03-14');
  const sunrise = (day) => wallClock(sunriseOn(day, edison), edison.zone).minutes;
  expect(sunrise(change) - sunrise(change - 1)).toBeGreaterThanOrEqual(58);
  expect(instantAt(change - 1, 19 * 60, edison.zone)).toBe(Date.parse('2027-03-13T19:00-05:00'));
  expect(instantAt(change, 4 * 60, edison.zone)).toBe(Date.parse('2027-03-14T04:00-04:00'));
});

test('eating times are whole minutes on the safe side', () => {
  // The ephemeris has sunrise at 07:15:51 and sunset at 17:44:52.
  const times = dailyTimesOn(fromIsoDate('2026-01-01'), jaipur);
  const at = (clock) => Date.parse(`2026-01-01T${clock}+05:30`);
  expect(times).toEqual({
    sunrise: at('07:16'),
    navkarsi: at('08:04'),
    porsi: at('09:54'),
    sadhPorsi: at('11:12'),
    purimaddh: at('12:31'),
    avaddh: at('15:08'),
    sunset: at('17:44'),
  });
});

test("a Thursday's choghadiyas run from Shubh by day and from Amrit by night", () => {
  const { day, night } = choghadiyasOn(fromIsoDate('2026-01-01'), jaipur);
  const names = (parts) => parts.map(({ name }) => name).join(' ');
  expect(names(day)).toBe('shubh rog udveg char labh amrit kaal shubh');
  expect(names(night)).toBe('amrit char rog kaal labh udveg shubh amrit');
  expect(day[7].endsAt).toBe(night[0].startsAt);
});

test("a location keeps the phone's zone, unless the phone is plainly on another country's time", () => {
  const now = Date.parse('2027-01-07T00:00Z');
  expect(homePlaceAt(jaipur, 'America/New_York', now)).toMatchObject({ ...jaipur, name: 'Jaipur' });
  const birgunj = { lat: 27.0, lon: 84.87 };
  expect(homePlaceAt(birgunj, 'Asia/Kathmandu', now).zone).toBe('Asia/Kathmandu');
  expect(homePlaceAt({ lat: -40, lon: 80 }, 'UTC', now)).toMatchObject({ name: null, zone: 'UTC' });
});

test.each(['en', 'hi', 'gu', 'mr', 'kn', 'ta'])('every name is there in %s', (language) => {
  const distinct = (nameOf, length) =>
    new Set(Array.from({ length }, (_, index) => nameOf(index + 1, language)).filter(Boolean)).size;
  expect(distinct(monthName, 13)).toBe(12);
  expect(distinct(nakshatraName, 28)).toBe(27);
  expect(distinct(yogaName, 28)).toBe(27);
  expect(distinct(karanaName, 60)).toBe(11);
  expect(distinct((tithi) => tithiName({ paksha: 'krishna', tithi }, language), 15)).toBe(15);
});
