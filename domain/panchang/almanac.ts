import { DAY } from '../core/clock';
import { type CivilDay, type DayRange, fromIsoDate } from './civilDay';
import { type KeptDay, keptDay } from './keptDay';
import {
  type Observance,
  byPrecedence,
  createSchedule,
  fortnightlyRules,
  yearlyRulesOf,
} from './observances/schedule';
import { tithiAt } from './panchang';
import { MUMBAI, type Site } from './place';
import type { PublishedDay, PublishedObservance, PublishedRows } from './published';
import { remember } from './remember';
import { ASHTAMI, nameTithi } from './tithi';
import { createTithiKeeper } from './tithiKeeper';
import { type TraditionId, traditions } from './traditions';

/** A tradition's calendar, as its printed panchang would give it. */
export interface Almanac {
  tradition: TraditionId;
  day: (day: CivilDay) => KeptDay;
  /** Those that touch the range, by first day. */
  observancesIn: (range: DayRange) => Observance[];
  /** Those that fall or are running on a day, the foremost first. */
  observancesOn: (day: CivilDay) => Observance[];
  /** The first day, from `today` on, that has an observance. */
  nextObserved: (today: CivilDay) => CivilDay;
}

/** To move an Ashtami or a Chaudas is to move its tithi, so that the grid and the list agree. */
function asDayRow({ id, observanceId, date, tradition }: PublishedObservance): PublishedDay[] {
  return fortnightlyRules
    .filter((rule) => rule.id === observanceId)
    .map(({ tithi }) => {
      const { paksha } = nameTithi(tithiAt((fromIsoDate(date) - tithi + ASHTAMI) * DAY));
      return { id, date, tradition, paksha, tithi, nakshatra: null, jainMonth: null };
    });
}

export function createAlmanac(
  tradition: TraditionId,
  calendarPlace: Site = MUMBAI,
  published: PublishedRows = { days: [], observances: [] },
): Almanac {
  const dayRows = [...published.days, ...published.observances.flatMap(asDayRow)];
  const observanceRows = published.observances.filter((row) => asDayRow(row).length === 0);
  const keeper = createTithiKeeper(traditions[tradition], calendarPlace, dayRows);

  // The tables are put together on first use, so that today's tithi does not wait for them.
  let schedule: Almanac['observancesIn'] | undefined;
  function observancesIn(range: DayRange): Observance[] {
    schedule ??= createSchedule(keeper, yearlyRulesOf(tradition), observanceRows);
    return schedule(range);
  }

  const observancesOn = remember((day) => observancesIn({ from: day, to: day }).sort(byPrecedence));

  function nextObserved(today: CivilDay): CivilDay {
    // Ashtami or Chaudas is never more than nine days away.
    let day = today;
    while (observancesOn(day).length === 0) day++;
    return day;
  }

  const day = remember((civil) => keptDay(keeper, civil));
  return { tradition, day, observancesIn, observancesOn, nextObserved };
}
