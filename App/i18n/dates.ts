import { toLatinDigits } from '@domain/core/digits';
import type { Language } from '@domain/core/languages';
import { INDIA_ZONE } from '@domain/core/time';
import { zoneOffset } from '@domain/panchang/zone';

// Making a formatter takes milliseconds under Hermes, which a list would pay for every row.
const formatters = new Map<string, Intl.DateTimeFormat>();

export function formatInstant(
  instant: number,
  language: Language,
  style: Intl.DateTimeFormatOptions,
): string {
  const key = JSON.stringify([language, style]);
  const formatter =
    formatters.get(key) ??
    // Amounts are in Latin digits in every language, so dates are too.
    new Intl.DateTimeFormat(`${language}-IN-u-nu-latn`, { ...style, timeZone: 'UTC' });
  formatters.set(key, formatter);
  // Hermes on iOS ignores the locale's `nu`.
  return toLatinDigits(formatter.format(instant + zoneOffset(INDIA_ZONE, instant)));
}
