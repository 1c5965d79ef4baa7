import committed from '../../firestore.indexes.json';
import { declaredQueries, fieldOverrides, indexFor } from '../../scripts/deriveIndexes';

const shape = (where, orderBy) => ({ from: { name: 'posts' }, where, orderBy });

test('a composite index is needed only where a query orders and uses two fields', () => {
  expect(
    indexFor(
      shape(
        [
          ['a', '=='],
          ['b', 'in'],
        ],
        [],
      ),
    ),
  ).toBeNull();
  expect(
    indexFor(
      shape(
        [
          ['a', '>='],
          ['a', '<'],
        ],
        [['a', 'desc']],
      ),
    ),
  ).toBeNull();
  expect(
    indexFor(
      shape(
        [
          ['at', '>'],
          ['tags', 'array-contains'],
          ['kind', '=='],
        ],
        [['at', 'desc']],
      ),
    ).fields,
  ).toEqual([
    { fieldPath: 'tags', arrayConfig: 'CONTAINS' },
    { fieldPath: 'kind', order: 'ASCENDING' },
    { fieldPath: 'at', order: 'DESCENDING' },
  ]);
});

test('firestore.indexes.json covers every query (`npm run indexes` writes it)', async () => {
  const needed = (await declaredQueries()).flatMap(([, query]) => indexFor(query) ?? []);
  expect(needed).not.toHaveLength(0);
  for (const index of needed) expect(committed.indexes).toContainEqual(index);
  expect(committed.fieldOverrides).toEqual(fieldOverrides);
});

test('every query orders by the fields that it compares by range, and uses only stored fields', async () => {
  const faulty = (await declaredQueries()).filter(([, { where, orderBy }]) => {
    const ordered = orderBy.map(([field]) => field);
    const unordered = where.some(([field, how]) => /[<>]/.test(how) && !ordered.includes(field));
    return unordered || [...where, ...orderBy].some(([field]) => field === 'id');
  });
  expect(faulty.map(([name]) => name)).toEqual([]);
});
