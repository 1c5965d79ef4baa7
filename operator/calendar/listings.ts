import { InvalidArgumentError, Option, type Command } from 'commander';
import { unparse } from 'papaparse';
import type { z } from 'zod';

import { DAY, SECOND } from '@domain/core/time';
import { createAlmanac } from '@domain/panchang/almanac';
import { daysIn, fromIsoDate, toIsoDate, type DayRange } from '@domain/panchang/civilDay';
import { karanaAt, panchangOn, yogaAt } from '@domain/panchang/panchang';
import { MUMBAI, type Site } from '@domain/panchang/place';
import { traditionIds, type TraditionId } from '@domain/panchang/traditions';
import { zoneOffset } from '@domain/panchang/zone';

import type { Outside } from '../area';
import { cellOf, choiceCell, dateCell } from '../csv/cells';
import { OperatorError } from '../operatorError';
import { isServedDate, NOT_SERVED } from './cells';

/** Reads an argument as leniently as the same value in a file. */
export const parsedAs =
  <Value>(cell: z.ZodType<Value>) =>
  (typed: string): Value => {
    const parsed = cell.safeParse(typed.trim());
    if (parsed.success) return parsed.data;
    throw new InvalidArgumentError(`It ${parsed.error.issues[0]?.message}.`);
  };

const degrees = (most: number) =>
  cellOf(`a number of degrees from -${most} to ${most}`, (typed) =>
    typed !== '' && Math.abs(Number(typed)) <= most ? Number(typed) : null,
  );

const zone = cellOf('a time zone such as Asia/Kolkata', (typed) =>
  Number.isNaN(zoneOffset(typed, 0)) ? null : typed,
);

const day = dateCell.refine(isServedDate, NOT_SERVED).transform(fromIsoDate);

/** Kashgar and Nome keep clocks three hours from their sun, and nowhere keeps five. */
const MOST_HOURS_FROM_SUN = 5;

/** Catches a forgotten minus sign or zone. Anyone may ask for UTC, and Antarctica keeps any clock. */
function isFarFromZone({ lat, lon, zone }: Site, instant: number): boolean {
  const offset = zoneOffset(zone, instant);
  const days = offset / DAY - lon / 360;
  return offset !== 0 && lat > -60 && Math.abs(days - Math.round(days)) * 24 > MOST_HOURS_FROM_SUN;
}

function withSiteAndRange(command: Command, usual?: Site): Command {
  const option = (flags: string, meaning: string, cell: z.ZodType, value?: unknown) =>
    new Option(flags, meaning).argParser(parsedAs(cell)).default(value).makeOptionMandatory();
  return command
    .addOption(option('--lat <degrees>', 'north of the equator', degrees(90), usual?.lat))
    .addOption(option('--lon <degrees>', 'east; west is --lon=-74.4', degrees(180), usual?.lon))
    .addOption(option('--zone <name>', 'its time zone', zone, usual?.zone))
    .addOption(option('--from <date>', 'the first date', day))
    .addOption(option('--to <date>', 'the last date', day))
    .hook('preAction', () => {
      const { from, to, ...site } = command.opts<Site & DayRange>();
      if (to < from) throw new OperatorError('--to is before --from.');
      if (isFarFromZone(site, from * DAY)) {
        throw new OperatorError(
          `--lon ${site.lon} is far from --zone ${site.zone}. A western longitude is written --lon=-74.4.`,
        );
      }
    });
}

const toSecond = (instant: number | null) =>
  instant === null
    ? ''
    : new Date(Math.round(instant / SECOND) * SECOND).toISOString().replace('.000', '');

function panchangRows(options: Site & DayRange) {
  return daysIn(options).map((civil) => {
    const sky = panchangOn(civil, options);
    return {
      date: toIsoDate(civil),
      sunrise: toSecond(sky.sunrise),
      sunset: toSecond(sky.sunset),
      tithi: sky.tithi.number,
      tithi_ends: toSecond(sky.tithi.endsAt),
      nakshatra: sky.nakshatra.number,
      nakshatra_ends: toSecond(sky.nakshatra.endsAt),
      yoga: yogaAt(sky.dawn).number,
      karana: karanaAt(sky.dawn).number,
      month: sky.month,
      adhik: Number(sky.adhik),
    };
  });
}

/** The two commands for checking against a printed almanac. Neither needs a project. */
export function addListings(program: Command, { print }: Outside): void {
  withSiteAndRange(program.command('calendar'))
    .description("write the panchang at a place's sunrises as CSV, with instants in UTC")
    .action((options: Site & DayRange) => print(unparse(panchangRows(options), { newline: '\n' })));

  withSiteAndRange(program.command('observances'), MUMBAI)
    .description("write a tradition's computed observances as CSV, each on its first day")
    .requiredOption(
      '--tradition <name>',
      traditionIds.join(', '),
      parsedAs(choiceCell(traditionIds)),
    )
    .action((options: Site & DayRange & { tradition: TraditionId }) => {
      const data = createAlmanac(options.tradition, options)
        .observancesIn(options)
        .filter(({ from }) => from >= options.from)
        .map(({ from, id, title }) => [toIsoDate(from), id, title.en]);
      print(unparse([['date', 'id', 'title'], ...data], { newline: '\n' }));
    });
}
