import { MINUTE } from '../core/clock';
import { type CivilDay, weekdayOf } from './civilDay';
import type { Site } from './place';
import { sunriseOn, sunsetOn } from './sunTimes';

export const pachchakkhans = ['navkarsi', 'porsi', 'sadhPorsi', 'purimaddh', 'avaddh'] as const;

export type DailyTimes = Record<'sunrise' | (typeof pachchakkhans)[number] | 'sunset', number>;

const minuteAfter = (instant: number) => Math.ceil(instant / MINUTE) * MINUTE;
const minuteBefore = (instant: number) => Math.floor(instant / MINUTE) * MINUTE;

/**
 * Whole minutes, each on the safe side: a time after which one may eat is rounded up, and sunset
 * down. Null where the sun does not both rise and set.
 */
export function dailyTimesOn(day: CivilDay, site: Site): DailyTimes | null {
  const sunrise = sunriseOn(day, site);
  const sunset = sunsetOn(day, site);
  if (sunrise === null || sunset === null) return null;
  const after = (shareOfDay: number) => minuteAfter(sunrise + (sunset - sunrise) * shareOfDay);
  return {
    sunrise: minuteAfter(sunrise),
    navkarsi: minuteAfter(sunrise + 48 * MINUTE),
    porsi: after(1 / 4),
    sadhPorsi: after(3 / 8),
    purimaddh: after(1 / 2),
    avaddh: after(3 / 4),
    sunset: minuteBefore(sunset),
  };
}

const choghadiyaCycle = [
  { name: 'udveg', omen: 'bad' },
  { name: 'char', omen: 'neutral' },
  { name: 'labh', omen: 'good' },
  { name: 'amrit', omen: 'good' },
  { name: 'kaal', omen: 'bad' },
  { name: 'shubh', omen: 'good' },
  { name: 'rog', omen: 'bad' },
] as const;

export type Choghadiya = (typeof choghadiyaCycle)[number] & { startsAt: number; endsAt: number };

function eighths(start: number, end: number, first: number, stride: number): Choghadiya[] {
  const boundary = (part: number) =>
    Math.round((start + ((end - start) * part) / 8) / MINUTE) * MINUTE;
  return Array.from({ length: 8 }, (_, part) => ({
    ...(choghadiyaCycle[(first + stride * part) % 7] ?? choghadiyaCycle[0]),
    startsAt: boundary(part),
    endsAt: boundary(part + 1),
  }));
}

/** The eighths of a day and of the night after it. They meet at the sunrise and sunset shown. */
export function choghadiyasOn(
  day: CivilDay,
  site: Site,
): Record<'day' | 'night', Choghadiya[]> | null {
  const times = dailyTimesOn(day, site);
  const nextSunrise = sunriseOn(day + 1, site);
  if (!times || nextSunrise === null) return null;
  const first = 3 * weekdayOf(day);
  return {
    day: eighths(times.sunrise, times.sunset, first, 1),
    night: eighths(times.sunset, minuteAfter(nextSunrise), first + 5, 5),
  };
}
