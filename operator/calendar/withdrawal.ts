import { Argument, type Command } from 'commander';
import type { Firestore } from 'firebase-admin/firestore';

import { calendarDays, observances } from '@domain/panchang/published';
import { calendarDaysBetween, observancesBetween } from '@domain/panchang/queries';
import { thoughts } from '@domain/panchang/thoughts/thought';
import { traditionIds, type TraditionId } from '@domain/panchang/traditions';

import { deleteRows, getRows } from '../../functions/src/core/documents';
import { allRows } from '../../functions/src/core/queries';
import type { Outside } from '../area';
import { dateCell } from '../csv/cells';
import { OperatorError } from '../operatorError';
import { rebuildYearsOf } from './almanacYears';
import { audienceCell, traditionsOf } from './cells';
import { parsedAs } from './listings';

interface Narrowing {
  tradition?: readonly TraditionId[];
  id?: string;
}

async function withdraw(db: Firestore, kind: string, date: string, { tradition, id }: Narrowing) {
  if (kind === 'thoughts') {
    const found = await getRows(db, thoughts, [date]);
    await deleteRows(db, thoughts, [date]);
    return found;
  }
  const find = async (values: string[]) =>
    kind === 'calendar'
      ? allRows(db, calendarDaysBetween, values)
      : (await allRows(db, observancesBetween, values)).filter(
          (row) => !id || row.observanceId === id,
        );
  const rows = (
    await Promise.all((tradition ?? traditionIds).map((each) => find([each, date, date])))
  ).flat();
  await deleteRows(
    db,
    kind === 'calendar' ? calendarDays : observances,
    rows.map((row) => row.id),
  );
  await rebuildYearsOf(
    db,
    (tradition ?? traditionIds).map((each) => ({ tradition: each, date })),
  );
  return rows;
}

export function addWithdrawal(program: Command, { connect, print }: Outside): void {
  program
    .command('withdraw')
    .description("take back what was published for a date, so that the app's own shows again")
    .addArgument(new Argument('<kind>').choices(['calendar', 'observances', 'thoughts']))
    .argument('<date>', 'the date of the published row', parsedAs(dateCell))
    .option(
      '--tradition <name>',
      'only for this one',
      parsedAs(audienceCell.transform(traditionsOf)),
    )
    .option('--id <id>', 'only this observance')
    .action(async (kind: string, date: string, narrowing: Narrowing) => {
      const rows = await withdraw((await connect()).db, kind, date, narrowing);
      if (rows.length === 0) throw new OperatorError(`No such row is published for ${date}.`);
      print(`${kind}: ${rows.length} withdrawn`);
    });
}
