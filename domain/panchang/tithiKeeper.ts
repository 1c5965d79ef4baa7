import { DAY, MINUTE } from '../core/clock';
import { type CivilDay, fromIsoDate } from './civilDay';
import { lunarMonth, monthNumbers } from './lunarMonth';
import { tithiAt } from './panchang';
import type { Site } from './place';
import type { PublishedDay } from './published';
import { remember } from './remember';
import { meanTimeOfElongation, toInstant } from './sky';
import { dawnOn } from './sunTimes';
import {
  CHAUDAS,
  type TithiCount,
  inFortnight,
  lunationOf,
  nameTithi,
  nearestTithi,
} from './tithi';
import type { Tradition } from './traditions';

/** Gives every tithi exactly one day, so that no observance is ever lost or doubled. */
export interface TithiKeeper {
  tradition: Tradition;
  dayOf: (tithi: TithiCount) => CivilDay;
  /** The tithi at the calendar place's sunrise. */
  sunriseTithi: (day: CivilDay) => TithiCount;
  /** True of a tithi that the tradition keeps on the eve of the next, wherever that falls. */
  isTiedToNext: (tithi: TithiCount) => boolean;
  publishedOn: (day: CivilDay) => { tithi: TithiCount; row: PublishedDay } | undefined;
}

export function createTithiKeeper(
  tradition: Tradition,
  place: Site,
  rows: readonly PublishedDay[],
): TithiKeeper {
  const dawn = remember((day) => dawnOn(day, place));
  const sunriseTithi = remember((day) => tithiAt(dawn(day)));
  const oneOf = (days: CivilDay[]) =>
    tradition.doubledOn === 'first' ? Math.min(...days) : Math.max(...days);
  const roughDayOf = (tithi: TithiCount) =>
    Math.floor(toInstant(meanTimeOfElongation(tithi * 12)) / DAY);

  /** Days run from sunrise to sunrise here. */
  function dayOfBeginning(tithi: TithiCount): CivilDay {
    let day = roughDayOf(tithi);
    while (sunriseTithi(day) >= tithi) day--;
    while (sunriseTithi(day + 1) < tithi) day++;
    return day;
  }

  function isTiedToNext(count: TithiCount): boolean {
    if (!tradition.shieldsParvas) return false;
    const { paksha, tithi } = nameTithi(count);
    if (tithi !== tradition.samvatsari.tithi || paksha !== 'shukla') return tithi === CHAUDAS;
    const { month, adhik } = lunarMonth(lunationOf(count));
    return month === monthNumbers.bhadrapada && !adhik;
  }

  const computedDayOf = remember((tithi): CivilDay => {
    if (isTiedToNext(tithi)) return computedDayOf(tithi + 1) - 1;
    const begins = dayOfBeginning(tithi);
    const holding = [begins + 1, begins + 2].filter(
      (day) => tithiAt(dawn(day) + tradition.holdMinutes * MINUTE) === tithi,
    );
    if (holding.length > 0) return oneOf(holding);
    return tradition.lostGoesForward.includes(inFortnight(tithi)) ? begins + 1 : begins;
  });

  const rowsByDay = new Map(rows.map((row) => [fromIsoDate(row.date), row]));

  function publishedOn(day: CivilDay) {
    const row = rowsByDay.get(day);
    return row && { row, tithi: nearestTithi(row, sunriseTithi(day)) };
  }

  function publishedDayOf(tithi: TithiCount): CivilDay | undefined {
    const days = [-3, -2, -1, 0, 1, 2, 3]
      .map((offset) => computedDayOf(tithi) + offset)
      .filter((day) => publishedOn(day)?.tithi === tithi);
    if (days.length === 0) return undefined;
    // A second Satam that only stands in for a doubled Atham does not take the first one's place.
    const isAsComputed =
      days.includes(computedDayOf(tithi)) && !days.includes(computedDayOf(tithi + 1));
    return isAsComputed && tradition.shieldsParvas ? computedDayOf(tithi) : oneOf(days);
  }

  /** A row that gives a tithi's day to another tithi pushes it to the neighbouring day. */
  function besidePublishedRows(tithi: TithiCount): CivilDay {
    const day = computedDayOf(tithi);
    const usurper = publishedOn(day)?.tithi;
    if (usurper === undefined || computedDayOf(usurper) === day) return day;
    if (usurper > tithi) return day - 1;
    const isLost = (publishedOn(day + 1)?.tithi ?? tithi) > tithi;
    return isLost ? day : day + 1;
  }

  const correctedDayOf = remember((tithi): CivilDay => {
    const published = publishedDayOf(tithi);
    if (published !== undefined) return published;
    return isTiedToNext(tithi) ? correctedDayOf(tithi + 1) - 1 : besidePublishedRows(tithi);
  });

  const dayOf = rows.length > 0 ? correctedDayOf : computedDayOf;
  return { tradition, dayOf, sunriseTithi, isTiedToNext, publishedOn };
}
