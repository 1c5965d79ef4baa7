import type { Translated } from '../../core/languages';
import { type CivilDay, type DayRange, dateParts, fromIsoDate } from '../civilDay';
import { amantaMonthOf, lunarMonth, monthNumbers, ordinaryLunation } from '../lunarMonth';
import { tithiName } from '../names';
import {
  FURTHEST_MOVE,
  type ObservanceKind,
  type PublishedObservance,
  observanceKinds,
} from '../published';
import { ASHTAMI, CHAUDAS, type TithiCount, countTithi, lunationOf } from '../tithi';
import type { TithiKeeper } from '../tithiKeeper';
import { type TraditionId, traditions } from '../traditions';
import { composed } from '../words';
import { anniversaries } from './anniversaries';
import { kalyanaksOf } from './kalyanaks';
import { kalyanakOfParv, parvs } from './parvs';
import type { LunarDate, Timing, YearlyRule } from './rule';

/** One occurrence of an observance, from its first day to its last. */
export interface Observance extends DayRange {
  id: string;
  kind: ObservanceKind;
  title: Translated;
  great?: boolean;
  /** `expected` awaits the sangh's announcement; `published` is the operator's word. */
  standing: 'computed' | 'expected' | 'published';
  /** Tells this occurrence from the others with its id, whichever day the operator moves it to. */
  turn: number;
}

export const fortnightlyRules = Object.entries({ ashtami: ASHTAMI, chaudas: CHAUDAS }).map(
  ([id, tithi]) => ({
    id,
    tithi,
    kind: 'parva_tithi' as const,
    title: composed((language) => tithiName({ paksha: 'shukla', tithi }, language)),
  }),
);

export const yearlyRulesOf = (tradition: TraditionId): YearlyRule[] => [
  ...[...parvs, ...anniversaries].filter((rule) => rule.keptBy.includes(tradition)),
  ...kalyanaksOf(traditions[tradition].sect),
];

export const lengthOf = ({ from, to }: DayRange): number => to - from + 1;

/** Parvs before kalyanaks, the great ones first, and a one-day parv before a month-long vrat. */
export const byPrecedence = (one: Observance, other: Observance): number =>
  observanceKinds.indexOf(one.kind) - observanceKinds.indexOf(other.kind) ||
  Number(other.great ?? false) - Number(one.great ?? false) ||
  lengthOf(one) - lengthOf(other);

/** Rows are checked at Mumbai, and another calendar place can compute a day or two differently. */
const standsFor = (published: CivilDay, computed: CivilDay) =>
  Math.abs(published - computed) <= FURTHEST_MOVE + 2;

const movedTo = (day: CivilDay, computed: Observance): Observance => ({
  ...computed,
  from: day,
  to: day + lengthOf(computed) - 1,
  standing: 'published',
});

/** An ordinary month, and how many lunations after it. */
const samvatsariMonths = {
  bhadrapada: [monthNumbers.bhadrapada, 0],
  firstBhadrapada: [monthNumbers.shravana, 1],
  secondAfterChaumasi: [monthNumbers.ashadha, 2],
} as const;

/** Sodashkaran's, when an adhik month lies between its two fortnights. */
const LONGEST_RUN_TITHIS = 60;

/** Returns the function that lists a tradition's observances that touch a range, in date order. */
export function createSchedule(
  keeper: TithiKeeper,
  rules: readonly YearlyRule[],
  rows: readonly PublishedObservance[],
): (range: DayRange) => Observance[] {
  const { dayOf, tradition } = keeper;
  const rulesById = new Map(rules.map((rule) => [rule.id, rule]));
  const published = rows.map((row) => ({
    ...row,
    day: fromIsoDate(row.date),
    rule: rulesById.get(row.observanceId),
  }));

  const tithiOf = (date: LunarDate, year: number) =>
    countTithi(ordinaryLunation(year, amantaMonthOf(date.month, date.paksha)), date);

  const lunarYearAt = (tithi: TithiCount) => lunarMonth(lunationOf(tithi)).year;

  function samvatsariTithi(year: number): TithiCount {
    const [month, monthsAfter] = samvatsariMonths[tradition.samvatsari.month];
    const lunation = ordinaryLunation(year, month) + monthsAfter;
    return countTithi(lunation, { paksha: 'shukla', tithi: tradition.samvatsari.tithi });
  }

  function lastTithiOf(timing: Timing, year: number): TithiCount {
    if ('on' in timing) return tithiOf(timing.on, year);
    if ('to' in timing) return tithiOf(timing.to, year);
    return 'endingOn' in timing ? tithiOf(timing.endingOn, year) : samvatsariTithi(year);
  }

  /** A row for Samvatsari, or else for Paryushan, moves all eight days together. */
  function announcedSamvatsari(computed: CivilDay): CivilDay | undefined {
    let announced: CivilDay | undefined;
    for (const { rule, day } of published) {
      if (!rule?.great || !('daysBeforeSamvatsari' in rule.timing)) continue;
      if (!standsFor(day + rule.timing.daysBeforeSamvatsari, computed)) continue;
      if (rule.timing.daysBeforeSamvatsari === 0) return day;
      announced = day + rule.timing.daysBeforeSamvatsari;
    }
    return announced;
  }

  function occurrence(rule: YearlyRule, year: number): Observance {
    const { id, kind, title, great, timing } = rule;
    const standing = rule.announced ? 'expected' : 'computed';
    const turn = lastTithiOf(timing, year);
    const last = dayOf(turn);
    const base: Observance = { id, kind, title, great, from: last, to: last, standing, turn };
    if ('on' in timing) {
      const parv = published.find(
        ({ observanceId, day }) => kalyanakOfParv[observanceId] === id && standsFor(day, last),
      );
      return parv ? movedTo(parv.day, base) : base;
    }
    if ('endingOn' in timing) return { ...base, from: last - timing.days + 1 };
    if ('to' in timing) {
      const first = dayOf(tithiOf(timing.from, year));
      return { ...base, from: Math.min(first, last - (timing.atLeast ?? 1) + 1) };
    }
    const announced = announcedSamvatsari(last);
    const from = last - timing.daysBeforeSamvatsari;
    const computed = { ...base, from, to: from + (timing.days ?? 1) - 1 };
    return announced === undefined
      ? computed
      : movedTo(announced - timing.daysBeforeSamvatsari, computed);
  }

  function yearlyNear(first: TithiCount, last: TithiCount): Observance[] {
    const found: Observance[] = [];
    for (let year = lunarYearAt(first); year <= lunarYearAt(last + 30); year++) {
      for (const rule of rules) {
        // Counting tithis is cheap, and finding their days is not.
        const end = lastTithiOf(rule.timing, year);
        const reach = 'on' in rule.timing ? 0 : LONGEST_RUN_TITHIS;
        if (end >= first && end <= last + reach) found.push(occurrence(rule, year));
      }
    }
    return found;
  }

  function fortnightlyNear(first: TithiCount, last: TithiCount): Observance[] {
    const found: Observance[] = [];
    for (let fortnight = Math.floor(first / 15); fortnight * 15 <= last; fortnight++) {
      for (const { tithi, ...rule } of fortnightlyRules) {
        const turn = fortnight * 15 + tithi - 1;
        found.push({ ...rule, from: dayOf(turn), to: dayOf(turn), standing: 'computed', turn });
      }
    }
    return found;
  }

  const isMoved = ({ id, from }: Observance) =>
    published.some(({ observanceId, day }) => observanceId === id && standsFor(day, from));

  function asPublished({ rule, day, ...row }: (typeof published)[number]): Observance {
    // A row can carry an observance over the turn of the lunar year.
    const year = lunarYearAt(keeper.sunriseTithi(day));
    const computed =
      rule &&
      [year, year - 1, year + 1]
        .map((each) => occurrence(rule, each))
        .find(({ from }) => standsFor(day, from));
    const moved = computed && movedTo(day, computed);
    const to = row.days === null ? (moved?.to ?? day) : day + row.days - 1;
    const { observanceId: id, kind, title } = row;
    const turn = moved?.turn ?? dateParts(day).year;
    return { ...moved, id, kind, title, from: day, to, standing: 'published', turn };
  }

  return ({ from, to }) => {
    const first = keeper.sunriseTithi(from) - 4;
    const last = keeper.sunriseTithi(to) + 4;
    // An announced Samvatsari can bring the days tied to it from a month away.
    const slack = published.length > 0 ? FURTHEST_MOVE : 0;
    const computed = [...yearlyNear(first - slack, last + slack), ...fortnightlyNear(first, last)];
    const nearby = published.filter(({ day }) => day >= from - LONGEST_RUN_TITHIS && day <= to);
    return [...computed.filter((observance) => !isMoved(observance)), ...nearby.map(asPublished)]
      .filter((observance) => observance.to >= from && observance.from <= to)
      .sort((one, other) => one.from - other.from || byPrecedence(one, other));
  };
}
