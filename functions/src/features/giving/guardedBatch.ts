import { setTimeout as sleep } from 'node:timers/promises';

import {
  type DocumentData,
  type DocumentSnapshot,
  FieldValue,
  type Firestore,
  type Query,
} from 'firebase-admin/firestore';

import type { Collection } from '@domain/core/collections';

import { fieldsOf, type Identified, isConflict } from '../../core/documents';

export type Wanted = readonly [from: Collection, id: string];

const pathOf = (...[from, id]: Wanted): string => `${from.name}/${id}`;

// The SDK cannot state a precondition alone, and a write that changes nothing keeps the update time.
const NO_CHANGE = { noSuchField: FieldValue.delete() };

/**
 * Writes that commit only if no document read through this batch has changed since. Unlike a
 * transaction it takes no locks while it works, so a crowd at one counter cannot time out.
 */
export class GuardedBatch {
  private readonly read = new Map<string, DocumentSnapshot>();
  private changes = new Map<string, DocumentData>();

  constructor(private readonly db: Firestore) {}

  async load(wanted: readonly Wanted[]): Promise<void> {
    const paths = new Set(wanted.map((each) => pathOf(...each)));
    const refs = [...paths].filter((path) => !this.read.has(path)).map((path) => this.db.doc(path));
    if (refs.length > 0) this.remember(await this.db.getAll(...refs));
  }

  /** Loads what a query finds, and gives the ids. */
  async find(query: Query): Promise<string[]> {
    const { docs } = await query.get();
    this.remember(docs);
    return docs.map(({ id }) => id);
  }

  /** A loaded row, as this batch's writes so far would leave it. */
  row<Row extends Identified>(from: Collection<Row>, id: string): Row | null {
    const stored = this.read.get(pathOf(from, id))?.data();
    const changed = this.changes.get(pathOf(from, id));
    return stored || changed ? from.schema.parse({ ...stored, ...changed, id }) : null;
  }

  existing<Row extends Identified>(from: Collection<Row>, id: string): Row {
    const row = this.row(from, id);
    if (!row) throw new Error(`There is no ${pathOf(from, id)}.`);
    return row;
  }

  async get<Row extends Identified>(from: Collection<Row>, id: string): Promise<Row | null> {
    await this.load([[from, id]]);
    return this.row(from, id);
  }

  update<Row extends Identified>(
    from: Collection<Row>,
    id: string,
    changes: Partial<NoInfer<Row>>,
  ): void {
    this.changes.set(pathOf(from, id), { ...this.changes.get(pathOf(from, id)), ...changes });
  }

  /** Replaces a loaded row. Any other must not exist yet. */
  put<Row extends Identified>(into: Collection<Row>, row: NoInfer<Row>): void {
    this.changes.set(pathOf(into, row.id), fieldsOf(into, row));
  }

  /** Keeps all the writes of `work`, or none of them if it throws. */
  wholly(work: () => void): void {
    const before = new Map(this.changes);
    try {
      work();
    } catch (error) {
      this.changes = before;
      throw error;
    }
  }

  async commit(): Promise<void> {
    if (this.changes.size === 0) return;
    const batch = this.db.batch();
    for (const path of new Set([...this.read.keys(), ...this.changes.keys()])) {
      const lastUpdateTime = this.read.get(path)?.updateTime;
      const changes = this.changes.get(path);
      if (lastUpdateTime) batch.update(this.db.doc(path), changes ?? NO_CHANGE, { lastUpdateTime });
      else if (changes) batch.create(this.db.doc(path), changes);
    }
    await batch.commit();
  }

  private remember(snapshots: DocumentSnapshot[]): void {
    for (const snapshot of snapshots) this.read.set(snapshot.ref.path, snapshot);
  }
}

const TRIES = 30;
const BACKOFF_MS = 10;

/** Runs `work` and commits its batch. On a conflict it starts over, and so reads again. */
export async function commitGuarded<Result>(
  db: Firestore,
  work: (batch: GuardedBatch) => Promise<Result>,
): Promise<Result> {
  for (let tries = 1; ; tries++) {
    const batch = new GuardedBatch(db);
    const result = await work(batch);
    try {
      await batch.commit();
      return result;
    } catch (error) {
      if (!isConflict(error) || tries === TRIES) throw error;
      await sleep(Math.random() * tries * BACKOFF_MS);
    }
  }
}
