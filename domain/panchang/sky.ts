import {
  DeltaT_EspenakMeeus,
  EclipticGeoMoon,
  SetDeltaTFunction,
  SunPosition,
} from 'astronomy-engine';
import { DAY } from '../core/clock';
import { sampledCurve } from './sampledCurve';

// Angles here are degrees that never wrap at 360, so every tithi, month and sign since the
// epoch has a number of its own, and a boundary is found by plain root-finding.

/** Days of universal time since 2000-01-01 12:00, as astronomy-engine counts. */
export type SkyTime = number;

const EPOCH = Date.UTC(2000, 0, 1, 12);
export const toSkyTime = (instant: number): SkyTime => (instant - EPOCH) / DAY;
export const toInstant = (time: SkyTime): number => Math.round(EPOCH + time * DAY);

export const RADIAN = Math.PI / 180;
export const ARCSECOND = 1 / 3600;
const CENTURY = 36525;

// The library's forecast of the earth's slowing dates from 2006 and is already 6 s too high,
// which moves every end time by as much. This one passes through the measured 64 s (2000) and
// 69 s (2025) and reaches 93 s in 2100, in line with present-day ephemerides.
SetDeltaTFunction((time) => {
  const years = time / 365.25;
  return years < 0 ? DeltaT_EspenakMeeus(time) : 63.86 + 0.175 * years + 0.0012 * years * years;
});

interface MeanMotion {
  atEpoch: number;
  perDay: number;
}

const MEAN_SUN: MeanMotion = { atEpoch: 280.4665, perDay: 0.98564736 };
const MEAN_MOON: MeanMotion = { atEpoch: 218.3165, perDay: 13.17639648 };

function unwrapped(longitude: number, { atEpoch, perDay }: MeanMotion, time: SkyTime): number {
  return longitude + 360 * Math.round((atEpoch + perDay * time - longitude) / 360);
}

const lunarNode = (time: SkyTime) => (125.0445 - 0.05295376 * time) * RADIAN;

/** The two terms of the equinox's wobble that exceed half a second of the moon's travel. */
function nutation(time: SkyTime): number {
  const meanSun = (MEAN_SUN.atEpoch + MEAN_SUN.perDay * time) * RADIAN;
  return (-17.2 * Math.sin(lunarNode(time)) - 1.32 * Math.sin(2 * meanSun)) * ARCSECOND;
}

function lahiriAyanamsa(time: SkyTime): number {
  const centuries = time / CENTURY;
  return 23.857092 + (5028.796 + 1.105 * centuries) * centuries * ARCSECOND;
}

export const obliquity = (time: SkyTime): number =>
  23.439279 + (9.2 * Math.cos(lunarNode(time)) - (46.837 * time) / CENTURY) * ARCSECOND;

/** The sun's apparent longitude from the mean equinox. */
export const sunLongitude = sampledCurve(
  (time) => unwrapped(SunPosition(time).elon, MEAN_SUN, time) - nutation(time),
  6,
  6,
);

const moonLongitude = sampledCurve(
  (time) => unwrapped(EclipticGeoMoon(time).lon, MEAN_MOON, time) - nutation(time),
  2,
  12,
);

/** An angle that only grows, with its average pace in degrees a day. */
export interface Motion {
  at: (time: SkyTime) => number;
  perDay: number;
}

export const elongation: Motion = {
  at: (time) => moonLongitude(time) - sunLongitude(time),
  perDay: MEAN_MOON.perDay - MEAN_SUN.perDay,
};

export const siderealSun: Motion = {
  at: (time) => sunLongitude(time) - lahiriAyanamsa(time),
  perDay: MEAN_SUN.perDay,
};

export const siderealMoon: Motion = {
  at: (time) => moonLongitude(time) - lahiriAyanamsa(time),
  perDay: MEAN_MOON.perDay,
};

export const sunAndMoon: Motion = {
  at: (time) => siderealSun.at(time) + siderealMoon.at(time),
  perDay: MEAN_MOON.perDay + MEAN_SUN.perDay,
};

/** When a steady moon would reach this elongation. A real new moon is within 15 hours of it. */
export const meanTimeOfElongation = (angle: number): SkyTime =>
  (angle - MEAN_MOON.atEpoch + MEAN_SUN.atEpoch) / elongation.perDay;

/** When the motion reaches `angle`, by the secant method from a time within a day or two. */
export function timeOfReaching(
  motion: Motion,
  angle: number,
  near: SkyTime,
  angleThen = motion.at(near),
): SkyTime {
  let time = near;
  let reached = angleThen;
  let step = (angle - reached) / motion.perDay;
  // A last step of under five seconds leaves an error of well under one.
  while (Math.abs(step) > 5e-5) {
    time += step;
    const next = motion.at(time);
    step *= (angle - next) / (next - reached);
    reached = next;
  }
  return time + step;
}
