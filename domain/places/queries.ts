import { defineQuery } from '../core/queryShape';
import { donationCategories } from './donationCategory';
import { facilities } from './facility';
import { photos } from './photo';
import { places } from './place';
import { posts } from './post';

export const placesInBox = defineQuery(places, {
  where: [
    ['status', '=='],
    ['lat', '>='],
    ['lat', '<'],
    ['lon', '>='],
    ['lon', '<'],
  ],
  orderBy: [
    ['lat', 'asc'],
    ['lon', 'asc'],
  ],
});

export const postsOfPlace = defineQuery(posts, {
  where: [
    ['visible', '=='],
    ['placeId', '=='],
    ['kind', '=='],
  ],
  orderBy: [['publishedAt', 'desc']],
});

export const comingEventsOfPlace = defineQuery(posts, {
  where: [
    ['visible', '=='],
    ['placeId', '=='],
    ['overAt', '>='],
  ],
  orderBy: [['overAt', 'asc']],
});

/** Time leads the order, so that a limit keeps the soonest events and past ones are never scanned. */
export const comingEventsInBox = defineQuery(posts, {
  where: [
    ['visible', '=='],
    ['overAt', '>='],
    ['startsAt', '<='],
    ['lat', '>='],
    ['lat', '<'],
    ['lon', '>='],
    ['lon', '<'],
  ],
  orderBy: [
    ['overAt', 'asc'],
    ['startsAt', 'asc'],
    ['lat', 'asc'],
    ['lon', 'asc'],
  ],
});

export const latestPosts = defineQuery(posts, {
  where: [
    ['visible', '=='],
    ['kind', '=='],
  ],
  orderBy: [['publishedAt', 'desc']],
});

export const photosOfPlace = defineQuery(photos, {
  where: [
    ['visible', '=='],
    ['placeId', '=='],
  ],
  orderBy: [['createdAt', 'desc']],
});

export const facilitiesOfPlace = defineQuery(facilities, {
  where: [['placeId', '==']],
  orderBy: [['label', 'asc']],
});

/** Retired categories too, since old pledges and receipts still name them. */
export const categoriesOfPlace = defineQuery(donationCategories, {
  where: [['placeId', '==']],
  orderBy: [['name', 'asc']],
});
