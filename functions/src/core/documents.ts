import { randomUUID } from 'node:crypto';

import type {
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  Firestore,
} from 'firebase-admin/firestore';

import type { Collection } from '@domain/core/collections';
import { Refusal } from '@domain/core/refusal';

export interface Identified {
  id: string;
}

export const newId = (): string => randomUUID();

export const docRef = (db: Firestore, from: Collection, id: string): DocumentReference =>
  db.collection(from.name).doc(id);

/** The row in a snapshot that exists. */
export const rowOf = <Row extends Identified>(
  from: Collection<Row>,
  snapshot: DocumentSnapshot,
): Row => from.schema.parse({ ...snapshot.data(), id: snapshot.id });

export const rowOrNull = <Row extends Identified>(
  from: Collection<Row>,
  snapshot: DocumentSnapshot,
): Row | null => (snapshot.exists ? rowOf(from, snapshot) : null);

/** What is stored of a row: its checked fields, without the id. */
export function fieldsOf<Row extends Identified>(
  into: Collection<Row>,
  row: NoInfer<Row>,
): DocumentData {
  const { id: _id, ...fields } = into.schema.parse(row);
  return fields;
}

export async function getRow<Row extends Identified>(
  db: Firestore,
  from: Collection<Row>,
  id: string,
): Promise<Row | null> {
  // An id may come as someone typed it, where a slash would name another document.
  if (!id || id.includes('/')) return null;
  return rowOrNull(from, await docRef(db, from, id).get());
}

export async function requireRow<Row extends Identified>(
  db: Firestore,
  from: Collection<Row>,
  id: string,
): Promise<Row> {
  const row = await getRow(db, from, id);
  if (!row) throw new Refusal('not-found', 'common:error.notFound');
  return row;
}

/** Those of the ids that exist, in the same order, read in one round trip. */
export async function getRows<Row extends Identified>(
  db: Firestore,
  from: Collection<Row>,
  ids: readonly string[],
): Promise<Row[]> {
  if (ids.length === 0) return [];
  const snapshots = await db.getAll(...ids.map((id) => docRef(db, from, id)));
  return snapshots.flatMap((snapshot) => rowOrNull(from, snapshot) ?? []);
}

export async function setRow<Row extends Identified>(
  db: Firestore,
  into: Collection<Row>,
  row: NoInfer<Row>,
): Promise<void> {
  await docRef(db, into, row.id).set(fieldsOf(into, row));
}

export async function updateRow<Row extends Identified>(
  db: Firestore,
  within: Collection<Row>,
  id: string,
  changes: Partial<Omit<NoInfer<Row>, 'id'>>,
): Promise<void> {
  await docRef(db, within, id).update(changes);
}

/** Writes any number of rows, not atomically. All are checked before the first is written. */
export async function setRows<Row extends Identified>(
  db: Firestore,
  into: Collection<Row>,
  rows: readonly NoInfer<Row>[],
): Promise<void> {
  const checked = rows.map((row) => [docRef(db, into, row.id), fieldsOf(into, row)] as const);
  const writer = db.bulkWriter({ throttling: false });
  await Promise.all([...checked.map(([ref, fields]) => writer.set(ref, fields)), writer.close()]);
}

/** Deletes any number of documents, not atomically. A missing one is no error. */
export async function deleteRows(
  db: Firestore,
  from: Collection,
  ids: readonly string[],
): Promise<void> {
  const writer = db.bulkWriter({ throttling: false });
  await Promise.all([...ids.map((id) => writer.delete(docRef(db, from, id))), writer.close()]);
}

const CONFLICT_STATUSES = { notFound: 5, alreadyExists: 6, failedPrecondition: 9, aborted: 10 };

/** Whether a write lost to another: its document was created, changed or deleted meanwhile. */
export const isConflict = (error: unknown): boolean =>
  Object.values(CONFLICT_STATUSES).includes(Object(error).code);
