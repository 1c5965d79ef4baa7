import { z } from 'zod';

import { readPage } from '@/services/firebase/queries';
import { defineOfflineCopy } from '@/services/storage/offlineCopy';
import { dateParts, toIsoDate, type CivilDay, type DayRange } from '@domain/panchang/civilDay';
import { almanacYearSchema, type PublishedRows } from '@domain/panchang/published';
import { almanacYearsBetween, thoughtsFrom } from '@domain/panchang/queries';
import { thoughtSchema, type Thought } from '@domain/panchang/thoughts/thought';
import type { TraditionId } from '@domain/panchang/traditions';

const THOUGHTS_AHEAD = 3;

export const publishedRowsCopy = defineOfflineCopy<PublishedRows>({
  name: 'almanac',
  scope: 'device',
  schema: almanacYearSchema.pick({ days: true, observances: true }),
  // Room for an operator who publishes every day and observance; corrections alone take a few KB.
  budget: 200_000,
});

export const thoughtsCopy = defineOfflineCopy({
  name: 'thoughts',
  scope: 'device',
  schema: z.array(thoughtSchema),
});

export async function readPublishedRows(
  tradition: TraditionId,
  range: DayRange,
): Promise<PublishedRows> {
  const [first, last] = [dateParts(range.from).year, dateParts(range.to).year];
  const { rows } = await readPage(almanacYearsBetween, [tradition, first, last], last - first + 1);
  const [from, to] = [toIsoDate(range.from), toIsoDate(range.to)];
  const isInRange = ({ date }: { date: string }) => date >= from && date <= to;
  return {
    days: rows.flatMap((year) => year.days).filter(isInRange),
    observances: rows.flatMap((year) => year.observances).filter(isInRange),
  };
}

export async function readThoughts(today: CivilDay): Promise<Thought[]> {
  return (await readPage(thoughtsFrom, [toIsoDate(today)], THOUGHTS_AHEAD)).rows;
}
