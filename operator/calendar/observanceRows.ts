import { z } from 'zod';

import { createAlmanac } from '@domain/panchang/almanac';
import { fromIsoDate, toIsoDate } from '@domain/panchang/civilDay';
import { fortnightlyRules, yearlyRulesOf } from '@domain/panchang/observances/schedule';
import {
  FURTHEST_MOVE,
  LONGEST_OBSERVANCE_DAYS,
  observanceKinds,
  type PublishedObservance,
} from '@domain/panchang/published';
import { traditionIds, type TraditionId } from '@domain/panchang/traditions';

import { cellOf, choiceCell, dateCell, wholeNumberCell } from '../csv/cells';
import { readCsv } from '../csv/readCsv';
import { audienceCell, rowCheck, textUpTo, traditionsOf, translatedOf, type Fault } from './cells';
import { MOST_TITHIS_OFF } from './dayRows';

const title = textUpTo(120).optional();

const cells = z.object({
  date: dateCell,
  tradition: audienceCell,
  id: cellOf('an id of letters, digits and hyphens', (typed) =>
    /^[a-z][\w -]{0,79}$/i.test(typed) ? typed.toLowerCase().replace(/[ _]+/g, '-') : null,
  ),
  kind: choiceCell(observanceKinds).optional(),
  days: wholeNumberCell
    .refine((days) => days >= 1 && days <= LONGEST_OBSERVANCE_DAYS, {
      error: `is not between 1 and ${LONGEST_OBSERVANCE_DAYS}`,
    })
    .optional(),
  title_en: title,
  title_hi: title,
  title_gu: title,
  title_mr: title,
  title_kn: title,
  title_ta: title,
});
type Row = z.output<typeof cells>;

function createLookUp() {
  const tables = traditionIds.map((tradition) => ({
    almanac: createAlmanac(tradition),
    rules: [...yearlyRulesOf(tradition), ...fortnightlyRules],
  }));

  /** For each of a row's traditions that keeps its id, the computed occurrence that it moves. */
  return (row: Row) =>
    tables.flatMap(({ almanac, rules }) => {
      // Those who keep Samvatsari on Panchami call it plain Samvatsari too.
      const rule = rules.find(({ id }) => id === row.id || id === `${row.id}-panchami`);
      if (!rule || !traditionsOf(row.tradition).includes(almanac.tradition)) return [];
      const day = fromIsoDate(row.date);
      const reach = rule.kind === 'parva_tithi' ? MOST_TITHIS_OFF : FURTHEST_MOVE;
      const moved = almanac
        .observancesIn({ from: day - reach, to: day + reach })
        .find(({ id, from }) => id === rule.id && from >= day - reach);
      return [{ tradition: almanac.tradition, reach, moved }];
    });
}

export async function readObservanceRows(file: string): Promise<PublishedObservance[]> {
  const lookUp = createLookUp();

  function faultOf(row: Row): Fault | null {
    const keepers = lookUp(row);
    const far = keepers.find(({ moved }) => !moved);
    if (far) return ['date', `is more than ${far.reach} days from the computed ${row.id}`];
    if (keepers.length > 0 || row.title_en) return null;
    return ['id', `is not an observance of ${row.tradition}; to add a new one, give its title_en`];
  }

  function published(row: Row): PublishedObservance[] {
    const keepers = lookUp(row);
    const audience: { tradition: TraditionId; moved?: (typeof keepers)[number]['moved'] }[] =
      keepers.length > 0
        ? keepers
        : traditionsOf(row.tradition).map((tradition) => ({ tradition }));
    return audience.map(({ tradition, moved }) => {
      const observanceId = moved?.id ?? row.id;
      // The id names the occurrence and not its new date, so that a corrected row replaces the old.
      const occurrence = moved ? toIsoDate(moved.from) : row.date.slice(0, 4);
      return {
        id: `${tradition}-${observanceId}-${occurrence}`,
        observanceId,
        date: row.date,
        tradition,
        kind: moved?.kind ?? row.kind ?? 'parv',
        title: { en: row.id, ...moved?.title, ...translatedOf(row, 'title') },
        days: row.days ?? null,
      };
    });
  }

  const rows = await readCsv(file, cells.check(rowCheck(faultOf)), {
    keyOf: (row) => published(row)[0]?.id ?? row.id,
  });
  return rows.flatMap(published);
}
