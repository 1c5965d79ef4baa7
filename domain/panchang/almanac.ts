import type { CivilDay, DayRange } from './civilDay';
import { type KeptDay, keptDay } from './keptDay';
import {
  type Observance,
  byPrecedence,
  createSchedule,
  yearlyRulesOf,
} from './observances/schedule';
import { MUMBAI, type Site } from './place';
import type { PublishedRows } from './published';
import { remember } from './remember';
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

export function createAlmanac(
  tradition: TraditionId,
  calendarPlace: Site = MUMBAI,
  published: PublishedRows = { days: [], observances: [] },
): Almanac {
  const keeper = createTithiKeeper(traditions[tradition], calendarPlace, published.days);

  // The tables are put together on first use, so that today's tithi does not wait for them.
  let schedule: Almanac['observancesIn'] | undefined;
  function observancesIn(range: DayRange): Observance[] {
    schedule ??= createSchedule(keeper, yearlyRulesOf(tradition), published.observances);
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
