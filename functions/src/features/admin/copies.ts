import { ownPhotos, ownPosts, photosUpToDate, postsUpToDate } from '@domain/admin/queries';
import type { QueryShape, QueryValue } from '@domain/core/queryShape';
import type { Place } from '@domain/places/place';
import { copiedFromPlace } from '@domain/places/post';

import type { Context } from '../../core/context';
import { buildQuery } from '../../core/queries';
import { withTrust } from './withTrust';

const PAGE_SIZE = 200;

interface Copies {
  all: QueryShape;
  upToDate: QueryShape;
  copyOf(place: Place): Record<string, QueryValue>;
}

const everyKind: Copies[] = [
  { all: ownPosts, upToDate: postsUpToDate, copyOf: copiedFromPlace },
  {
    all: ownPhotos,
    upToDate: photosUpToDate,
    copyOf: (place) => ({ visible: copiedFromPlace(place).visible }),
  },
];

/** Counting costs a read for each thousand rows, and most edits change nothing that is repeated. */
const isAnyStale = (context: Context, placeId: string, { all, upToDate, copyOf }: Copies) =>
  withTrust(context, placeId, async ({ transaction, place }) => {
    const wanted: Record<string, QueryValue> = { ...copyOf(place), placeId };
    async function count(shape: QueryShape) {
      const values = shape.where.map(([field]) => wanted[field] ?? null);
      return (await transaction.get(buildQuery(context.db, shape, values).count())).data().count;
    }
    const [rows, current] = await Promise.all([count(all), count(upToDate)]);
    return current < rows;
  });

async function refresh(context: Context, placeId: string, { all, copyOf }: Copies): Promise<void> {
  const firstPage = buildQuery(context.db, all, [placeId]).limit(PAGE_SIZE);
  for (let page = firstPage; ;) {
    // Each page reads the trust anew, so of two changes that cross, the later one stands.
    const last = await withTrust(context, placeId, async ({ transaction, place }) => {
      const { docs } = await transaction.get(page);
      const copy = copyOf(place);
      for (const row of docs) {
        const isStale = Object.entries(copy).some(([field, value]) => row.get(field) !== value);
        if (isStale) transaction.update(row.ref, copy);
      }
      return docs[PAGE_SIZE - 1];
    });
    if (!last) return;
    page = firstPage.startAfter(last);
  }
}

/** Brings what posts and photos repeat of their trust up to date. It can be run again at any time. */
export async function refreshCopies(context: Context, placeId: string): Promise<void> {
  for (const copies of everyKind) {
    if (await isAnyStale(context, placeId, copies)) await refresh(context, placeId, copies);
  }
}
