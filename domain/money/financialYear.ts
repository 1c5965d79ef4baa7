import { z } from 'zod';

import { MINUTE } from '../core/time';

// India keeps one offset all year, so no time zone data is needed.
const IST_OFFSET = 330 * MINUTE;
const APRIL = 3;

/** Such as `2026-27`. These sort by their text. */
export const financialYearSchema = z.string().regex(/^\d{4}-\d{2}$/);

/** The date in India, as `2027-03-31`. */
export const indiaDateOf = (instant: number): string =>
  new Date(instant + IST_OFFSET).toISOString().slice(0, 10);

export function financialYearOf(instant: number): string {
  const inIndia = new Date(instant + IST_OFFSET);
  const first = inIndia.getUTCFullYear() - (inIndia.getUTCMonth() < APRIL ? 1 : 0);
  return `${first}-${String(first + 1).slice(-2)}`;
}

/** The year's first instant, and the first instant of the next. */
export function financialYearSpan(financialYear: string): { from: number; until: number } {
  const first = Number(financialYear.slice(0, 4));
  return {
    from: Date.UTC(first, APRIL) - IST_OFFSET,
    until: Date.UTC(first + 1, APRIL) - IST_OFFSET,
  };
}
