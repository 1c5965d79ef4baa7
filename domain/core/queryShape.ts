import type { Collection } from './collections';

export type Comparison = '==' | 'in' | 'array-contains' | '<' | '<=' | '>' | '>=';
export type Direction = 'asc' | 'desc';
export type QueryValue = string | number | boolean | null | readonly string[];

/**
 * A query without its values, which callers pass in the order of `where`. The emulator needs no
 * index, so queries are data from which `firestore.indexes.json` is derived.
 */
export interface QueryShape<Row extends { id: string } = { id: string }> {
  from: Collection<Row>;
  where: readonly (readonly [field: string, comparison: Comparison])[];
  /** Must name each field that `where` compares by range. */
  orderBy: readonly (readonly [field: string, direction: Direction])[];
}

export function defineQuery<Row extends { id: string }>(
  from: Collection<Row>,
  clauses: {
    where?: readonly (readonly [keyof Row & string, Comparison])[];
    orderBy?: readonly (readonly [keyof Row & string, Direction])[];
  },
): QueryShape<Row> {
  return { from, where: clauses.where ?? [], orderBy: clauses.orderBy ?? [] };
}
