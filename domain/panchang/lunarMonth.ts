import { cyclic } from './civilDay';
import { remember } from './remember';
import { elongation, meanTimeOfElongation, siderealSun, timeOfReaching } from './sky';
import type { Paksha } from './tithi';

// prettier-ignore
export const monthNumbers = {
  chaitra: 1, vaishakha: 2, jyeshtha: 3, ashadha: 4, shravana: 5, bhadrapada: 6,
  ashvina: 7, kartika: 8, margashirsha: 9, pausha: 10, magha: 11, phalguna: 12,
} as const;
export type MonthId = keyof typeof monthNumbers;

/** A month ends at the full moon (purnimanta) or at the new moon (amanta). */
export const reckonings = ['purnimanta', 'amanta'] as const;
export type Reckoning = (typeof reckonings)[number];

/** The time from one new moon to the next. */
export interface LunarMonth {
  /** Its amanta name: Chaitra is 1. */
  month: number;
  /** True if the sun enters no new sign in it. It then shares the next month's name. */
  adhik: boolean;
  /** The civil year in which its lunar year's Chaitra fell. */
  year: number;
}

/** The sun's sidereal longitude first passed zero in this year. */
const FIRST_YEAR = 1999;

/** Signs that the sun has passed when a lunation begins. */
const signsAtNewMoon = remember((lunation) => {
  const meanNewMoon = meanTimeOfElongation(lunation * 360);
  const signs = siderealSun.at(meanNewMoon) / 30;
  // The true new moon is costly, and matters only when a sankranti is within a day of it.
  if (Math.abs(signs - Math.round(signs)) > 1 / 30) return Math.floor(signs);
  return Math.floor(siderealSun.at(timeOfReaching(elongation, lunation * 360, meanNewMoon)) / 30);
});

export function lunarMonth(lunation: number): LunarMonth {
  const months = signsAtNewMoon(lunation) + 1;
  return {
    month: cyclic(months, 12) + 1,
    adhik: signsAtNewMoon(lunation + 1) < months,
    year: FIRST_YEAR + Math.floor(months / 12),
  };
}

/**
 * The lunation that holds an amanta month's sankranti. So an adhik month is passed over, and a
 * lunation with two sankrantis answers for both of its months.
 */
export function ordinaryLunation(year: number, month: number): number {
  const sankranti = (year - FIRST_YEAR) * 12 + month - 1;
  let lunation = Math.floor((sankranti - 8.72) * (365.25636 / 12 / 29.530589));
  while (signsAtNewMoon(lunation) >= sankranti) lunation--;
  while (signsAtNewMoon(lunation + 1) < sankranti) lunation++;
  return lunation;
}

/** The month's number for one of its fortnights. An adhik month is the same in both reckonings. */
export function monthIn(
  reckoning: Reckoning,
  { month, adhik, paksha }: { month: number; adhik: boolean; paksha: Paksha },
): number {
  return reckoning === 'purnimanta' && paksha === 'krishna' && !adhik ? (month % 12) + 1 : month;
}

/** The amanta month to which a fortnight of a purnimanta month belongs. */
export const amantaMonthOf = (purnimanta: number, paksha: Paksha): number =>
  paksha === 'krishna' ? cyclic(purnimanta - 2, 12) + 1 : purnimanta;

export interface Samvats {
  vir: number;
  vikram: number;
  /** Gujarat turns the Vikram year in Kartik, seven months after the rest. */
  vikramGujarat: number;
}

export function samvatsOf({ year, month, adhik }: LunarMonth): Samvats {
  const kartikYear = month - (adhik ? 1 : 0) >= monthNumbers.kartika ? year : year - 1;
  return { vir: kartikYear + 527, vikram: year + 57, vikramGujarat: kartikYear + 57 };
}
