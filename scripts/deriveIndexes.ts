import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import type { QueryShape } from '@domain/core/queryShape';

import { PURGE_FIELD, purgedCollections } from '../functions/src/core/purging';

const DOMAIN = path.join(__dirname, '..', 'domain');

export interface CompositeIndex {
  collectionGroup: string;
  queryScope: 'COLLECTION';
  fields: { fieldPath: string; order?: string; arrayConfig?: string }[];
}

const isQueryShape = (value: unknown): value is QueryShape =>
  typeof value === 'object' && value !== null && 'from' in value && 'where' in value;

/** Every query of every domain/AREA/queries.ts, by its name. */
export async function declaredQueries(): Promise<[name: string, shape: QueryShape][]> {
  const files = readdirSync(DOMAIN).map((area) => path.join(DOMAIN, area, 'queries.ts'));
  const modules = await Promise.all(files.filter(existsSync).map((file) => import(file)));
  return modules
    .flatMap((exported) => Object.entries(exported))
    .filter((entry): entry is [string, QueryShape] => isQueryShape(entry[1]));
}

/** Null where Firestore's own single-field indexes serve: for one field, or equalities alone. */
export function indexFor({ from, where, orderBy }: QueryShape): CompositeIndex | null {
  const matched = where
    .filter(([field]) => !orderBy.some(([ordered]) => ordered === field))
    .map(([fieldPath, comparison]) =>
      comparison === 'array-contains'
        ? { fieldPath, arrayConfig: 'CONTAINS' }
        : { fieldPath, order: 'ASCENDING' },
    );
  const ordered = orderBy.map(([fieldPath, direction]) => ({
    fieldPath,
    order: direction === 'asc' ? 'ASCENDING' : 'DESCENDING',
  }));
  const fields = [...matched, ...ordered];
  if (ordered.length === 0 || fields.length === 1) return null;
  return { collectionGroup: from.name, queryScope: 'COLLECTION', fields };
}

/** Firestore would index each entry of these lists and maps, though no query looks into them. */
const unindexed = [
  [purgedCollections.rateLimits, 'uses'],
  ['givingSummaries', 'years'],
  ['givingSummaries', 'placeNames'],
  ['trustTotals', 'categories'],
];

export const fieldOverrides = [
  ...Object.values(purgedCollections).map((collectionGroup) => ({
    collectionGroup,
    fieldPath: PURGE_FIELD,
    ttl: true,
    indexes: [],
  })),
  ...unindexed.map(([collectionGroup, fieldPath]) => ({ collectionGroup, fieldPath, indexes: [] })),
];

export async function deriveIndexes(): Promise<CompositeIndex[]> {
  const needed = (await declaredQueries()).flatMap(([, shape]) => indexFor(shape) ?? []);
  const distinct = [...new Set(needed.map((index) => JSON.stringify(index)))];
  return distinct.sort().map((index) => JSON.parse(index));
}
