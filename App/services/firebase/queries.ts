import {
  collection,
  documentId,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore/lite';

import type { QueryShape, QueryValue } from '@domain/core/queryShape';

import { cloud } from '../outside';
import { cursorSchema, type Cursor, type RowPage } from './pages';
import { reach } from './reach';
import { rowsOf } from './rows';

export async function readPage<Row extends { id: string }>(
  shape: QueryShape<Row>,
  values: readonly QueryValue[],
  size: number,
  after: Cursor | null = null,
): Promise<RowPage<Row>> {
  const page = query(
    collection(cloud().firestore, shape.from.name),
    ...shape.where.map(([field, comparison], index) => where(field, comparison, values[index])),
    ...shape.orderBy.map(([field, direction]) => orderBy(field, direction)),
    // Every index ends this way already; naming it lets a cursor tell equal rows apart.
    orderBy(documentId(), shape.orderBy.at(-1)?.[1]),
    ...(after ? [startAfter(...after)] : []),
    limit(size),
  );
  const { docs } = await reach(() => getDocs(page));
  const last = docs[size - 1];
  const next = last && [...shape.orderBy.map(([field]): unknown => last.get(field)), last.id];
  return { rows: rowsOf(shape.from, docs), next: cursorSchema.safeParse(next).data ?? null };
}
