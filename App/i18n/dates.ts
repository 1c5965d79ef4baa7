import type { Language } from '@domain/core/languages';
import { INDIA_ZONE } from '@domain/core/time';

// Making a formatter takes milliseconds under Hermes, which a list would pay for every row.
const formatters = new Map<string, Intl.DateTimeFormat>();

export function formatInstant(
  instant: number,
  language: Language,
  style: Intl.DateTimeFormatOptions,
  timeZone = INDIA_ZONE,
): string {
  const key = JSON.stringify([language, style, timeZone]);
  const formatter =
    formatters.get(key) ??
    // Amounts are in Latin digits in every language, so dates are too.
    new Intl.DateTimeFormat(`${language}-IN-u-nu-latn`, { ...style, timeZone });
  formatters.set(key, formatter);
  return formatter.format(instant);
}
