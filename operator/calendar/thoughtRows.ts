import { z } from 'zod';

import type { Thought } from '@domain/panchang/thoughts/thought';

import { dateCell } from '../csv/cells';
import { readCsv } from '../csv/readCsv';
import { textUpTo, translatedOf } from './cells';

const text = textUpTo(600);

const columns = z.object({
  date: dateCell,
  attribution: textUpTo(200),
  text_en: text,
  text_hi: text.optional(),
  text_gu: text.optional(),
  text_mr: text.optional(),
  text_kn: text.optional(),
  text_ta: text.optional(),
});

export async function readThoughtRows(file: string): Promise<Thought[]> {
  const rows = await readCsv(file, columns, { keyOf: (row) => row.date });
  return rows.map((row) => ({
    id: row.date,
    date: row.date,
    text: { ...translatedOf(row, 'text'), en: row.text_en },
    attribution: row.attribution,
  }));
}
