import type { Transaction } from 'firebase-admin/firestore';

import type { Collection } from '@domain/core/collections';
import type { QueryShape } from '@domain/core/queryShape';
import { Refusal } from '@domain/core/refusal';
import { places, type Place } from '@domain/places/place';

import type { Context } from '../../core/context';
import { docRef, fieldsOf, rowOf, rowOrNull, type Identified } from '../../core/documents';
import { buildQuery } from '../../core/queries';
import { notAllowed } from '../../core/refusals';

type OfPlace = Identified & { placeId: string };

export const gone = (): Refusal => new Refusal('not-found', 'common:error.notFound');

const holding = ({ db }: Context, transaction: Transaction, place: Place) => ({
  transaction,
  place,

  /** Null if there is no such row. Another trust's row is refused. */
  async readOwn<Row extends OfPlace>(from: Collection<Row>, id: string): Promise<Row | null> {
    const row = rowOrNull(from, await transaction.get(docRef(db, from, id)));
    if (row && row.placeId !== place.id) throw notAllowed();
    return row;
  },

  async replaceOwn<Row extends OfPlace>(into: Collection<Row>, row: NoInfer<Row>): Promise<void> {
    await this.readOwn(into, row.id);
    this.write(into, row);
  },

  async removeOwn(from: Collection<OfPlace>, id: string): Promise<void> {
    if (await this.readOwn(from, id)) this.remove(from, id);
  },

  /** For a query whose one value is the trust's id. */
  async list<Row extends OfPlace>(shape: QueryShape<Row>, limit?: number): Promise<Row[]> {
    const query = buildQuery(db, shape, [place.id]);
    const { docs } = await transaction.get(limit ? query.limit(limit) : query);
    return docs.map((snapshot) => rowOf(shape.from, snapshot));
  },

  write<Row extends Identified>(into: Collection<Row>, row: NoInfer<Row>): void {
    transaction.set(docRef(db, into, row.id), fieldsOf(into, row));
  },

  remove(from: Collection, id: string): void {
    transaction.delete(docRef(db, from, id));
  },

  change(changes: Partial<Omit<Place, 'id'>>): void {
    transaction.update(docRef(db, places, place.id), changes);
  },
});

export type HeldTrust = ReturnType<typeof holding>;

/**
 * A transaction that begins by reading the trust. Whatever it writes therefore lands wholly before
 * a change of the trust's status, or sees that change.
 */
export const withTrust = <Result>(
  context: Context,
  placeId: string,
  work: (trust: HeldTrust) => Result | Promise<Result>,
): Promise<Result> =>
  context.db.runTransaction(async (transaction) => {
    const place = rowOrNull(places, await transaction.get(docRef(context.db, places, placeId)));
    if (!place) throw gone();
    return work(holding(context, transaction, place));
  });
