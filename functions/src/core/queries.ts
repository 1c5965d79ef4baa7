import type { Firestore, Query } from 'firebase-admin/firestore';

import type { QueryShape, QueryValue } from '@domain/core/queryShape';

import { rowOf, type Identified } from './documents';

const PAGE_SIZE = 500;

export function buildQuery(db: Firestore, shape: QueryShape, values: readonly QueryValue[]): Query {
  if (values.length !== shape.where.length) {
    throw new Error(`This query on ${shape.from.name} takes ${shape.where.length} values.`);
  }
  const filtered = shape.where.reduce<Query>(
    (query, [field, comparison], index) => query.where(field, comparison, values[index]),
    db.collection(shape.from.name),
  );
  return shape.orderBy.reduce((query, order) => query.orderBy(...order), filtered);
}

export async function findRows<Row extends Identified>(
  db: Firestore,
  shape: QueryShape<Row>,
  values: readonly QueryValue[],
  limit: number,
): Promise<Row[]> {
  const { docs } = await buildQuery(db, shape, values).limit(limit).get();
  return docs.map((snapshot) => rowOf(shape.from, snapshot));
}

/** Every match, a page at a time. A page's rows may be changed or deleted before the next. */
export async function* eachPage<Row extends Identified>(
  db: Firestore,
  shape: QueryShape<Row>,
  values: readonly QueryValue[],
  pageSize = PAGE_SIZE,
): AsyncGenerator<Row[]> {
  const firstPage = buildQuery(db, shape, values).limit(pageSize);
  let page: Query | null = firstPage;
  while (page) {
    const { docs }: Awaited<ReturnType<Query['get']>> = await page.get();
    if (docs.length > 0) yield docs.map((snapshot) => rowOf(shape.from, snapshot));
    page = docs.length === pageSize ? firstPage.startAfter(docs.at(-1)) : null;
  }
}

/** Every match at once, for results that are known to fit in memory. */
export async function allRows<Row extends Identified>(
  db: Firestore,
  shape: QueryShape<Row>,
  values: readonly QueryValue[],
): Promise<Row[]> {
  const rows: Row[] = [];
  for await (const page of eachPage(db, shape, values)) rows.push(...page);
  return rows;
}
