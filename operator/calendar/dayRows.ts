import { z } from 'zod';

import { fromIsoDate } from '@domain/panchang/civilDay';
import { amantaMonthOf, lunarMonth, monthIn, reckonings } from '@domain/panchang/lunarMonth';
import { fullTithiName } from '@domain/panchang/names';
import { tithiAt } from '@domain/panchang/panchang';
import { MUMBAI } from '@domain/panchang/place';
import type { PublishedDay } from '@domain/panchang/published';
import { dawnOn } from '@domain/panchang/sunTimes';
import { lunationOf, nameTithi, nearestTithi, type NamedTithi } from '@domain/panchang/tithi';

import { dateCell } from '../csv/cells';
import { readCsv } from '../csv/readCsv';
import {
  AMAVASYA,
  audienceCell,
  monthCell,
  nakshatraCell,
  pakshaCell,
  rowCheck,
  tithiCell,
  traditionsOf,
  type Fault,
} from './cells';

/** No almanac is further than this from the sky, so a row that is must be a slip of the hand. */
export const MOST_TITHIS_OFF = 2;

const skyTithiOn = (date: string) => tithiAt(dawnOn(fromIsoDate(date), MUMBAI));

const named = ({ paksha, tithi }: NamedTithi) => ({ paksha, tithi: Math.min(tithi, 15) });

const cells = z.object({
  date: dateCell,
  tradition: audienceCell,
  paksha: pakshaCell,
  tithi: tithiCell,
  nakshatra: nakshatraCell.optional(),
  jainMonth: monthCell.optional(),
});
type Row = z.output<typeof cells>;

function faultOf(row: Row): Fault | null {
  if (row.tithi === AMAVASYA && row.paksha === 'shukla')
    return ['tithi', 'is not in the shukla paksha'];
  const sky = skyTithiOn(row.date);
  if (Math.abs(nearestTithi(named(row), sky) - sky) <= MOST_TITHIS_OFF) return null;
  const atSunrise = fullTithiName(nameTithi(sky), 'en');
  return ['tithi', `of ${row.paksha} cannot fall on ${row.date}, whose sunrise has ${atSunrise}`];
}

/** A month that is the computed one in either reckoning changes nothing; another is purnimanta. */
function differingMonth(row: Row): number | null {
  const { jainMonth, paksha } = row;
  if (jainMonth === undefined) return null;
  const computed = lunarMonth(lunationOf(nearestTithi(named(row), skyTithiOn(row.date))));
  const agrees = reckonings.some((each) => monthIn(each, { ...computed, paksha }) === jainMonth);
  return agrees ? null : amantaMonthOf(jainMonth, paksha);
}

export async function readDayRows(file: string): Promise<PublishedDay[]> {
  const rows = await readCsv(file, cells.check(rowCheck(faultOf)), {
    keyOf: (row) => `${row.date} for ${row.tradition}`,
  });
  return rows.flatMap((row) =>
    traditionsOf(row.tradition).map((tradition) => ({
      id: `${tradition}-${row.date}`,
      date: row.date,
      tradition,
      ...named(row),
      nakshatra: row.nakshatra ?? null,
      jainMonth: differingMonth(row),
    })),
  );
}
