import type { z } from 'zod';

import { languages, type Language, type Translated } from '@domain/core/languages';
import { foldSpelling } from '@domain/core/phonetic';
import { fromIsoDate, isServed } from '@domain/panchang/civilDay';
import { monthName, nakshatraName, pakshaNames, tithiName } from '@domain/panchang/names';
import { nameTithi, pakshas, type Paksha } from '@domain/panchang/tithi';
import { shwetambarTraditions, traditionIds, type TraditionId } from '@domain/panchang/traditions';

import { cellOf, choiceCell, textCell, wholeNumberCell } from '../csv/cells';

export const NOT_SERVED = 'is not between 1950 and 2100';
export const isServedDate = (date: string): boolean => isServed(fromIsoDate(date));

/** Whom a row is for: one tradition, the four Shwetambar ones, or all. */
export const audienceCell = choiceCell([...traditionIds, 'shwetambar', 'all']);

export function traditionsOf(audience: z.output<typeof audienceCell>): readonly TraditionId[] {
  if (audience === 'all') return traditionIds;
  return audience === 'shwetambar' ? shwetambarTraditions : [audience];
}

/** Kartik, Kartika and कार्तिक are one name. */
const soundOf = (name: string) => foldSpelling(name).replace(/[a ]/g, '');

function namedCell<Value>(expected: string, namesOfValues: [Value, string[]][]) {
  const values = new Map(
    namesOfValues.flatMap(([value, names]) => names.map((name) => [soundOf(name), value] as const)),
  );
  return cellOf(expected, (typed) => {
    const number = wholeNumberCell.safeParse(typed).data;
    if (number === undefined && /\d/.test(typed)) return null;
    return values.get(number === undefined ? soundOf(typed) : String(number)) ?? null;
  });
}

const upTo = (length: number) => Array.from({ length }, (_, index) => index + 1);

/** One of the numbers, or its name in any of the six languages. */
const numberedCell = (
  expected: string,
  numbers: number[],
  nameOf: (number: number, language: Language) => string,
) =>
  namedCell(
    expected,
    numbers.map((number): [number, string[]] => [
      number,
      [`${number}`, ...languages.map((language) => nameOf(number, language))],
    ]),
  );

export const AMAVASYA = 30;

export const tithiCell = numberedCell(
  'a tithi: 1 to 15, 30, or its name',
  [...upTo(15), AMAVASYA],
  (number, language) => tithiName(nameTithi(number - 1), language),
);

export const pakshaCell = namedCell(
  'shukla (sud) or krishna (vad)',
  pakshas.map((paksha): [Paksha, string[]] => [paksha, Object.values(pakshaNames[paksha])]),
);

export const nakshatraCell = numberedCell(
  'a nakshatra: 1 to 27, or its name',
  upTo(27),
  nakshatraName,
);

export const monthCell = numberedCell(
  'a month: 1 (Chaitra) to 12, or its name',
  upTo(12),
  monthName,
);

export const textUpTo = (most: number) => textCell.max(most, `is longer than ${most} characters`);

/** Gathers the columns `PREFIX_en`, `PREFIX_hi` and so on, leaving out the empty ones. */
export function translatedOf<Prefix extends string>(
  row: Partial<Record<`${NoInfer<Prefix>}_${Language}`, string>>,
  prefix: Prefix,
): Partial<Translated> {
  const given = languages.map((language) => [language, row[`${prefix}_${language}`]]);
  return Object.fromEntries(given.filter(([, text]) => text));
}

export type Fault = [column: string, message: string];

/** A check of a whole row, which runs once its cells are sound and its date is one that is served. */
export const rowCheck =
  <Row extends { date: string }>(faultOf: (row: Row) => Fault | null) =>
  ({ value, issues }: z.core.ParsePayload<Row>): void => {
    if (issues.length > 0) return;
    const fault: Fault | null = isServedDate(value.date) ? faultOf(value) : ['date', NOT_SERVED];
    if (fault) issues.push({ code: 'custom', input: value, path: [fault[0]], message: fault[1] });
  };
