import { ownPhotos, ownPosts } from '@domain/admin/queries';
import type { QueryShape } from '@domain/core/queryShape';
import type { Place } from '@domain/places/place';
import { copiedFromPlace } from '@domain/places/post';

import type { Context } from '../../core/context';
import { buildQuery } from '../../core/queries';
import { withTrust } from './withTrust';

const PAGE_SIZE = 200;

async function refresh(
  context: Context,
  placeId: string,
  shape: QueryShape,
  copyOf: (place: Place) => object,
): Promise<void> {
  const firstPage = buildQuery(context.db, shape, [placeId]).limit(PAGE_SIZE);
  for (let page = firstPage; ;) {
    // Each page reads the trust anew, so of two changes that cross, the later one stands.
    const last = await withTrust(context, placeId, async ({ transaction, place }) => {
      const { docs } = await transaction.get(page);
      const copy = copyOf(place);
      for (const row of docs) {
        const isStale = Object.entries(copy).some(([field, value]) => row.get(field) !== value);
        if (isStale) transaction.update(row.ref, { ...copy });
      }
      return docs[PAGE_SIZE - 1];
    });
    if (!last) return;
    page = firstPage.startAfter(last);
  }
}

/** Brings what posts and photos repeat of their trust up to date. It can be run again at any time. */
export async function refreshCopies(context: Context, placeId: string): Promise<void> {
  await refresh(context, placeId, ownPosts, copiedFromPlace);
  await refresh(context, placeId, ownPhotos, (place) => ({
    visible: copiedFromPlace(place).visible,
  }));
}
