import { donationCategories } from '@domain/places/donationCategory';
import { facilities } from '@domain/places/facility';
import { photos } from '@domain/places/photo';
import { places, placeSecrets } from '@domain/places/place';
import { posts } from '@domain/places/post';

import { setRows } from '../../functions/src/core/documents';
import type { DevContext } from '../context';
import { knownTrusts } from './knownTrusts';
import { uploadPhotos } from './places/photos';
import { postsOf } from './places/posts';
import { descriptionsByType, facilitiesByType, seededTrusts } from './places/trusts';

export async function seedPlaces(context: DevContext): Promise<void> {
  const { db, clock } = context;
  const trusts = await Promise.all(
    seededTrusts.map(async ({ place, categories }, serial) => {
      const { id, type } = place;
      const inFull = serial < Object.keys(knownTrusts).length;
      const album = await uploadPhotos(context, place, serial, inFull ? 3 : Number(serial % 7 > 0));
      return {
        place: { ...place, description: descriptionsByType[type], headerPhoto: album[0] ?? null },
        secret: { id, gatewayVendorId: place.acceptsDonations ? `vendor-${id}` : null },
        categories: Object.values(categories),
        facilities: facilitiesByType[type].map((label, index) => ({
          id: `${id}-facility-${index}`,
          placeId: id,
          label,
        })),
        posts: postsOf(place, serial, clock.now(), inFull),
        album,
      };
    }),
  );
  await Promise.all([
    setRows(
      db,
      places,
      trusts.map((trust) => trust.place),
    ),
    setRows(
      db,
      placeSecrets,
      trusts.map((trust) => trust.secret),
    ),
    setRows(
      db,
      donationCategories,
      trusts.flatMap((trust) => trust.categories),
    ),
    setRows(
      db,
      facilities,
      trusts.flatMap((trust) => trust.facilities),
    ),
    setRows(
      db,
      posts,
      trusts.flatMap((trust) => trust.posts),
    ),
    setRows(
      db,
      photos,
      trusts.flatMap((trust) => trust.album),
    ),
  ]);
}
