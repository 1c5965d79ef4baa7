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
  /** Its day if no row were published. */
  computedDayOf: (tithi: TithiCount) => CivilDay;
  /** The tithi at the calendar place's sunrise. */
  sunriseTithi: (day: CivilDay) => TithiCount;
  /** True of a tithi that the tradition keeps on the eve of the next, wherever that falls. */
  isTiedToNext: (tithi: TithiCount) => boolean;
  publishedOn: (day: CivilDay) => { tithi: TithiCount; row: PublishedDay } | undefined;
}

/** The days around a tithi's own on which a published row can bear on it. */
const ROW_REACH = [-3, -2, -1, 0, 1, 2, 3];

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
    const days = ROW_REACH.map((offset) => computedDayOf(tithi) + offset).filter(
      (day) => publishedOn(day)?.tithi === tithi,
    );
    if (days.length === 0) return undefined;
    // A second Satam that only stands in for a doubled Atham does not take the first one's place.
    const isAsComputed =
      days.includes(computedDayOf(tithi)) && !days.includes(computedDayOf(tithi + 1));
    return isAsComputed && tradition.shieldsParvas ? computedDayOf(tithi) : oneOf(days);
  }

  /** Rows push a tithi off its usual day, as far as it takes to keep the tithis in order. */
  function besidePublishedRows(tithi: TithiCount, usual: CivilDay): CivilDay {
    const published = (day: CivilDay) => publishedOn(day)?.tithi ?? tithi;
    const pushes = (day: CivilDay) => day !== usual || computedDayOf(published(day)) !== usual;
    const around = ROW_REACH.map((offset) => usual + offset);
    const lastEarlier = Math.max(...around.filter((day) => published(day) < tithi));
    const firstLater = Math.min(...around.filter((day) => published(day) > tithi));
    if (firstLater <= usual && pushes(firstLater)) return firstLater - 1;
    // Between two rows it is a lost tithi, and shares the first one's day.
    if (lastEarlier >= usual && pushes(lastEarlier))
      return Math.min(lastEarlier + 1, firstLater - 1);
    return usual;
  }

  const correctedDayOf = remember((tithi): CivilDay => {
    let usual = computedDayOf(tithi);
    if (isTiedToNext(tithi)) usual = correctedDayOf(tithi + 1) - 1;
    else if (isTiedToNext(tithi + 1)) usual = Math.min(usual, correctedDayOf(tithi + 1));
    return publishedDayOf(tithi) ?? besidePublishedRows(tithi, usual);
  });

  const dayOf = rows.length > 0 ? correctedDayOf : computedDayOf;
  return { tradition, dayOf, computedDayOf, sunriseTithi, isTiedToNext, publishedOn };
}
