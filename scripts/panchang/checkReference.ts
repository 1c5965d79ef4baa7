// Usage: tsx scripts/panchang/checkReference.ts <folder with days.csv and published-dates.csv>
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { program } from 'commander';
import { parse } from 'papaparse';
import { z } from 'zod';

import { SECOND } from '@domain/core/time';
import { createAlmanac } from '@domain/panchang/almanac';
import { fromIsoDate, toIsoDate } from '@domain/panchang/civilDay';
import { karanaAt, panchangOn, yogaAt } from '@domain/panchang/panchang';
import { traditionIdSchema } from '@domain/panchang/published';

const MOST_SECONDS_OFF = { sunrise: 10, sunset: 10, tithiEnd: 30, nakshatraEnd: 30 };
/** A limb that changes this near sunrise may fairly be given either way. */
const TOO_CLOSE_SECONDS = 60;
const LEAST_KALYANAKS_RIGHT = 0.98;

const [folder = ''] = program.argument('<folder>').parse().args;

function readTable<Row>(name: string, row: z.ZodType<Row>): Row[] {
  const text = readFileSync(path.join(folder, name), 'utf8');
  return z
    .array(row)
    .min(1)
    .parse(parse(text, { header: true, skipEmptyLines: true }).data);
}

const number = z.coerce.number();
const instant = z.iso.datetime().transform((text) => Date.parse(text));

const referenceDay = z.object({
  city: z.string(),
  lat: number,
  lon: number,
  zone: z.string(),
  date: z.iso.date(),
  sunrise: instant,
  sunset: instant,
  tithi: number,
  tithi_ends: instant,
  nakshatra: number,
  nakshatra_ends: instant,
  yoga: number,
  karana: number,
  month: number,
  adhik: number,
  tithi_margin_s: number,
  nakshatra_margin_s: number,
});

const publishedDate = z.object({
  tradition: traditionIdSchema,
  observance: z.string(),
  date: z.iso.date(),
  source: z.string(),
});

function checkDays(): string[] {
  const rows = readTable('days.csv', referenceDay);
  const worst = { sunrise: 0, sunset: 0, tithiEnd: 0, nakshatraEnd: 0 };
  const faults: string[] = [];
  let otherYogaOrKarana = 0;

  for (const row of rows) {
    const ours = panchangOn(fromIsoDate(row.date), row);
    const fail = (what: string) => faults.push(`${row.city} ${row.date}: ${what}`);
    const compare = (name: keyof typeof worst, computed: number | null, expected: number) => {
      const off = Math.abs((computed ?? Infinity) - expected) / SECOND;
      worst[name] = Math.max(worst[name], off);
      if (off > MOST_SECONDS_OFF[name]) fail(`${name} is ${off} s off`);
    };

    compare('sunrise', ours.sunrise, row.sunrise);
    compare('sunset', ours.sunset, row.sunset);
    for (const limb of ['tithi', 'nakshatra'] as const) {
      if (ours[limb].number === row[limb])
        compare(`${limb}End`, ours[limb].endsAt, row[`${limb}_ends`]);
      else if (row[`${limb}_margin_s`] > TOO_CLOSE_SECONDS) fail(`wrong ${limb}`);
    }
    const isSameMonth = ours.month === row.month && Number(ours.adhik) === row.adhik;
    if (!isSameMonth && row.tithi_margin_s > TOO_CLOSE_SECONDS) fail('wrong month');
    if (yogaAt(ours.dawn).number !== row.yoga || karanaAt(ours.dawn).number !== row.karana)
      otherYogaOrKarana++;
  }

  // The table has no margins for these two. A boundary is within 30 s of 1 sunrise in 500.
  if (otherYogaOrKarana > rows.length / 500) faults.push('too many wrong yogas or karanas');
  console.log(`${rows.length} days; another yoga or karana on ${otherYogaOrKarana}`);
  console.log('most seconds off:', worst);
  return faults;
}

function checkPublishedDates(): string[] {
  const rows = readTable('published-dates.csv', publishedDate)
    .filter(({ source }) => !source.includes('variant'))
    .map((row) => {
      const day = fromIsoDate(row.date);
      const found = createAlmanac(row.tradition)
        .observancesIn({ from: day - 60, to: day + 60 })
        .find(({ id }) => id === row.observance);
      const report = `${row.observance}: published ${row.date}, computed ${found && toIsoDate(found.from)}`;
      return {
        isKalyanak: row.observance.startsWith('tirthankar-'),
        isRight: found?.from === day,
        report,
      };
    });

  const faults: string[] = [];
  for (const [name, leastRight] of [
    ['parvs', 1],
    ['kalyanaks', LEAST_KALYANAKS_RIGHT],
  ] as const) {
    const all = rows.filter(({ isKalyanak }) => isKalyanak === (name === 'kalyanaks'));
    const wrong = all.filter(({ isRight }) => !isRight);
    console.log(`${all.length - wrong.length} of ${all.length} published ${name} are on their day`);
    for (const { report } of wrong) console.log(`  ${report}`);
    if (1 - wrong.length / all.length < leastRight) faults.push(`too many wrong ${name}`);
  }
  return faults;
}

const faults = [...checkDays(), ...checkPublishedDates()];
for (const fault of faults.slice(0, 50)) console.error(fault);
process.exitCode = faults.length > 0 ? 1 : 0;
