import type { Almanac } from '@domain/panchang/almanac';
import { fromIsoDate, toIsoDate, type DayRange } from '@domain/panchang/civilDay';

export const range = (from: string, to: string): DayRange => ({
  from: fromIsoDate(from),
  to: fromIsoDate(to),
});

export const wholeYear = (year: number) => range(`${year}-01-01`, `${year}-12-31`);

export const datesOf = (almanac: Almanac, id: string, within: DayRange) =>
  almanac.observancesIn(within).flatMap((one) => (one.id === id ? toIsoDate(one.from) : []));
