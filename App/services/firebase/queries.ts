import {
  collection,
  documentId,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  where,
  type QuerySnapshot,
} from 'firebase/firestore';

import type { QueryShape, QueryValue } from '@domain/core/queryShape';

import { cloud } from '../outside';
import { rowOf } from './documents';
import { cursorSchema, type Cursor, type RowPage } from './pages';
import { reach } from './reach';

type Identified = { id: string };

function build(shape: QueryShape, values: readonly QueryValue[], size: number) {
  return query(
    collection(cloud().firestore, shape.from.name),
    ...shape.where.map(([field, comparison], index) => where(field, comparison, values[index])),
    ...shape.orderBy.map(([field, direction]) => orderBy(field, direction)),
    // Every index ends this way already; naming it lets a cursor tell equal rows apart.
    orderBy(documentId(), shape.orderBy.at(-1)?.[1]),
    limit(size),
  );
}

const rowsOf = <Row extends Identified>(shape: QueryShape<Row>, snapshot: QuerySnapshot): Row[] =>
  snapshot.docs.flatMap((document) => rowOf(shape.from, document) ?? []);

export async function readPage<Row extends Identified>(
  shape: QueryShape<Row>,
  values: readonly QueryValue[],
  size: number,
  after: Cursor | null = null,
): Promise<RowPage<Row>> {
  const snapshot = await reach(() => {
    const firstPage = build(shape, values, size);
    return getDocsFromServer(after ? query(firstPage, startAfter(...after)) : firstPage);
  });
  const last = snapshot.docs[size - 1];
  const next = last && [...shape.orderBy.map(([field]): unknown => last.get(field)), last.id];
  return { rows: rowsOf(shape, snapshot), next: cursorSchema.safeParse(next).data ?? null };
}

/** Reports each answer that the server gave. Returns the way to stop listening. */
export function watchRows<Row extends Identified>(
  shape: QueryShape<Row>,
  values: readonly QueryValue[],
  size: number,
  onRows: (rows: Row[]) => void,
): () => void {
  return onSnapshot(
    build(shape, values, size),
    { includeMetadataChanges: true },
    (snapshot) => {
      // Without a server the SDK reports an empty list, which is no news.
      if (!snapshot.metadata.fromCache) onRows(rowsOf(shape, snapshot));
    },
    // A listener fails only for good, when the rules stop allowing it.
    () => onRows([]),
  );
}
