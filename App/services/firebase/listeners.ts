import { collection, limit, onSnapshot, orderBy, query, where } from 'firebase/firestore';

import type { QueryShape, QueryValue } from '@domain/core/queryShape';

import { cloud } from '../outside';
import { rowsOf } from './rows';

/** Reports each answer that the server gave. Returns the way to stop listening. */
export function watchRows<Row extends { id: string }>(
  shape: QueryShape<Row>,
  values: readonly QueryValue[],
  size: number,
  onRows: (rows: Row[]) => void,
): () => void {
  return onSnapshot(
    query(
      collection(cloud().liveFirestore(), shape.from.name),
      ...shape.where.map((clause, index) => where(...clause, values[index])),
      ...shape.orderBy.map((order) => orderBy(...order)),
      limit(size),
    ),
    { includeMetadataChanges: true },
    ({ docs, metadata }) => {
      // Without a server the SDK reports an empty list, which is no news.
      if (!metadata.fromCache) onRows(rowsOf(shape.from, docs));
    },
    // A listener fails only for good, when the rules stop allowing it.
    () => onRows([]),
  );
}
