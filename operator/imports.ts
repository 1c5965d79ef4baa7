import { isDeepStrictEqual } from 'node:util';

import { Argument, type Command } from 'commander';
import type { Firestore } from 'firebase-admin/firestore';

import type { Collection } from '@domain/core/collections';

import type { Context } from '../functions/src/core/context';
import { docRef, fieldsOf, setRows, type Identified } from '../functions/src/core/documents';
import type { Outside } from './area';
import { formatTable } from './table';

const READ_BATCH = 500;

export interface ImportTally {
  added: number;
  changed: number;
  unchanged: number;
  notes?: string[];
}

export interface Importer<Item = unknown> {
  kind: string;
  description: string;
  /** Checks a whole file, or throws an OperatorError. Every file is read before any is written. */
  read(file: string): Promise<Item[]>;
  write(context: Context, items: Item[], print: Outside['print']): Promise<ImportTally>;
}

export const defineImport = <Item>(importer: Importer<Item>): Importer => importer;

const asStored = (fields: unknown): unknown => JSON.parse(JSON.stringify(fields));

/** Writes only the rows that differ from what is stored, so a second import changes nothing. */
export async function upsertRows<Row extends Identified>(
  db: Firestore,
  into: Collection<Row>,
  rows: readonly NoInfer<Row>[],
): Promise<ImportTally> {
  const added: Row[] = [];
  const changed: Row[] = [];
  for (let start = 0; start < rows.length; start += READ_BATCH) {
    const batch = rows.slice(start, start + READ_BATCH);
    const snapshots = await db.getAll(...batch.map((row) => docRef(db, into, row.id)));
    batch.forEach((row, index) => {
      const stored = snapshots[index]?.data();
      if (!stored) added.push(row);
      else if (!isDeepStrictEqual(asStored(stored), asStored(fieldsOf(into, row))))
        changed.push(row);
    });
  }
  await setRows(db, into, [...added, ...changed]);
  const unchanged = rows.length - added.length - changed.length;
  return { added: added.length, changed: changed.length, unchanged };
}

export function addImportCommand(
  program: Command,
  outside: Outside,
  importers: readonly Importer[],
) {
  const kinds = importers.map(({ kind, description }) => ({ kind, description }));
  program
    .command('import')
    .description('publish files; if any row is bad, nothing is written')
    .addArgument(new Argument('<kind>').choices(kinds.map(({ kind }) => kind)))
    .argument('<files...>')
    .addHelpText('after', `\n${formatTable(kinds)}`)
    .action(async (kind: string, files: string[]) => {
      for (const importer of importers.filter((each) => each.kind === kind)) {
        const items = (await Promise.all(files.map((file) => importer.read(file)))).flat();
        const tally = await importer.write(await outside.connect(), items, outside.print);
        const { added, changed, unchanged, notes = [] } = tally;
        outside.print(`${kind}: ${added} added, ${changed} changed, ${unchanged} unchanged`);
        for (const note of notes) outside.print(note);
      }
    });
}
