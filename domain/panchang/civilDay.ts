import { DAY } from '../core/clock';

/** A date of the civil calendar, counted in days from 1970-01-01. It has no time zone. */
export type CivilDay = number;

/** A month of the civil calendar, counted from January of year 0. */
export type CivilMonth = number;

export interface DayRange {
  from: CivilDay;
  /** Inclusive. */
  to: CivilDay;
}

/** The remainder that is never negative, for cycles that also run before their epoch. */
export const cyclic = (count: number, period: number): number =>
  ((count % period) + period) % period;

export const civilDay = (year: number, month: number, date: number): CivilDay =>
  Date.UTC(year, month - 1, date) / DAY;

export const fromIsoDate = (date: string): CivilDay => Date.parse(`${date}T00:00:00Z`) / DAY;

export const toIsoDate = (day: CivilDay): string => new Date(day * DAY).toISOString().slice(0, 10);

export function dateParts(day: CivilDay): { year: number; month: number; date: number } {
  const date = new Date(day * DAY);
  return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, date: date.getUTCDate() };
}

/** Sunday is 0. */
export const weekdayOf = (day: CivilDay): number => cyclic(day + 4, 7);

export function civilMonthOf(day: CivilDay): CivilMonth {
  const { year, month } = dateParts(day);
  return year * 12 + month - 1;
}

const firstDayOf = (month: CivilMonth) => civilDay(Math.floor(month / 12), (month % 12) + 1, 1);

export const rangeOfMonth = (month: CivilMonth): DayRange => ({
  from: firstDayOf(month),
  to: firstDayOf(month + 1) - 1,
});

export const daysIn = ({ from, to }: DayRange): CivilDay[] =>
  Array.from({ length: to - from + 1 }, (_, index) => from + index);

/** The dates that the calendar serves. */
export const SERVED: DayRange = { from: civilDay(1950, 1, 1), to: civilDay(2100, 12, 31) };

export const isServed = (day: CivilDay): boolean => day >= SERVED.from && day <= SERVED.to;
