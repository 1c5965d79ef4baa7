import { type CivilDay, cyclic } from './civilDay';
import { type LunarMonth, lunarMonth } from './lunarMonth';
import type { Site } from './place';
import {
  type Motion,
  elongation,
  siderealMoon,
  sunAndMoon,
  timeOfReaching,
  toInstant,
  toSkyTime,
} from './sky';
import { dawnOn, sunriseOn, sunsetOn } from './sunTimes';
import { type TithiCount, lunationOf } from './tithi';

export interface Limb {
  /** From 1: up to 30 for a tithi, 27 for a nakshatra or yoga, and 60 for a karana. */
  number: number;
  endsAt: number;
}

/** The sky over a place at one day's sunrise, before any tradition's rule is applied. */
export interface Panchang extends LunarMonth {
  sunrise: number | null;
  sunset: number | null;
  /** Sunrise, or the hour that stands in for it. */
  dawn: number;
  tithi: Limb;
  nakshatra: Limb;
}

function limbAt(instant: number, motion: Motion, parts: number): Limb {
  const time = toSkyTime(instant);
  const width = 360 / parts;
  const angle = motion.at(time);
  const count = Math.floor(angle / width);
  return {
    number: cyclic(count, parts) + 1,
    endsAt: toInstant(timeOfReaching(motion, (count + 1) * width, time, angle)),
  };
}

export const yogaAt = (instant: number): Limb => limbAt(instant, sunAndMoon, 27);

export const karanaAt = (instant: number): Limb => limbAt(instant, elongation, 60);

export const tithiAt = (instant: number): TithiCount =>
  Math.floor(elongation.at(toSkyTime(instant)) / 12);

export function panchangOn(day: CivilDay, site: Site): Panchang {
  const sunrise = sunriseOn(day, site);
  const dawn = dawnOn(day, site, sunrise);
  const { month, adhik, year } = lunarMonth(lunationOf(tithiAt(dawn)));
  return {
    month,
    adhik,
    year,
    sunrise,
    sunset: sunsetOn(day, site),
    dawn,
    tithi: limbAt(dawn, elongation, 30),
    nakshatra: limbAt(dawn, siderealMoon, 27),
  };
}
