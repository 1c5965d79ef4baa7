import { z } from 'zod';

import { toLatinDigits } from '@domain/core/digits';

import { readingsOfDate } from './dates';

/** A heading or a choice, whatever its case, spacing and punctuation. */
export const looseName = (typed: string): string =>
  typed.toLowerCase().replace(/[^\p{L}\p{M}\p{N}]/gu, '');

/** A cell that `read` understands. Where it gives null, the cell "is not `expected`". */
export const cellOf = <Value>(expected: string, read: (typed: string) => Value | null) =>
  z.string().transform((typed, context) => {
    const value = read(toLatinDigits(typed));
    if (value === null) context.addIssue(`is not ${expected}`);
    return value ?? z.NEVER;
  });

export const textCell = z.string();

/** Gives YYYY-MM-DD. */
export const dateCell = z.string().transform((typed, context) => {
  const [date, other] = readingsOfDate(toLatinDigits(typed));
  if (!date) context.addIssue('is not a date such as 2027-04-19');
  if (other) context.addIssue(`could be ${date} or ${other}; write it in that form`);
  return date ?? z.NEVER;
});

/** Gives HH:mm, on the 24-hour clock. */
export const timeCell = cellOf('a time such as 06:45 or 6:45 pm', (typed) => {
  const [, hour, minute, half] =
    /^(\d{1,2})[:.]([0-5]\d)(?::[0-5]\d)?\s*(?:([ap])\.?m\.?)?$/.exec(typed.toLowerCase()) ?? [];
  if (!hour || Number(hour) > (half ? 12 : 23)) return null;
  const hours = half ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : Number(hour);
  return `${String(hours).padStart(2, '0')}:${minute}`;
});

export const wholeNumberCell = cellOf('a whole number', (typed) =>
  /^(\d+|\d{1,3}(,\d{2,3})*,\d{3})(\.0{1,2})?$/.test(typed)
    ? Number(typed.replaceAll(',', ''))
    : null,
);

export const choiceCell = <const Choice extends string>(choices: readonly Choice[]) =>
  cellOf(
    `one of ${choices.join(', ')}`,
    (typed) => choices.find((choice) => looseName(choice) === looseName(typed)) ?? null,
  );
