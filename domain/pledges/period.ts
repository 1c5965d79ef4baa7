import { z } from 'zod';

import { DAY } from '../core/time';
import { financialYearOf, financialYearSpan, indiaDateOf } from '../money/financialYear';

/** Whole days in India, both ends included. */
export const periodSchema = z
  .strictObject({ firstDay: z.iso.date(), lastDay: z.iso.date() })
  .refine(({ firstDay, lastDay }) => firstDay <= lastDay);
export type Period = z.infer<typeof periodSchema>;

export interface Span {
  from: number;
  until: number;
}

export const startOfIndiaDay = (date: string): number => Date.parse(`${date}T00:00:00+05:30`);

/** No period is all time. */
export const spanOf = (period: Period | null): Span =>
  period
    ? { from: startOfIndiaDay(period.firstDay), until: startOfIndiaDay(period.lastDay) + DAY }
    : { from: 0, until: Number.MAX_SAFE_INTEGER };

export const periodOf = ({ from, until }: Span): Period => ({
  firstDay: indiaDateOf(from),
  lastDay: indiaDateOf(until - 1),
});

export function usualPeriods(now: number) {
  const today = indiaDateOf(now);
  const thisYear = financialYearSpan(financialYearOf(now));
  return {
    always: null,
    today: { firstDay: today, lastDay: today },
    thisMonth: { firstDay: `${today.slice(0, -2)}01`, lastDay: today },
    thisYear: periodOf(thisYear),
    lastYear: periodOf(financialYearSpan(financialYearOf(thisYear.from - 1))),
  } satisfies Record<string, Period | null>;
}
export type UsualPeriod = keyof ReturnType<typeof usualPeriods>;
