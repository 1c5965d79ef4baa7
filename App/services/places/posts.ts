import { DAY } from '@domain/core/time';
import { boxAround, edgesOf } from '@domain/geo/box';
import { distanceKm, type Point } from '@domain/geo/distance';
import { NEAR_KM } from '@domain/places/nearby';
import { posts, type Post, type PostKind } from '@domain/places/post';
import {
  comingEventsInBox,
  comingEventsOfPlace,
  latestPosts,
  postsOfPlace,
} from '@domain/places/queries';

import { readDocument } from '../firebase/documents';
import type { Cursor, RowPage } from '../firebase/pages';
import { readPage } from '../firebase/queries';
import { hiddenAsMissing } from './trusts';

const POSTS_PER_PAGE = 10;
const HOME_EVENTS = 4;
const HOME_NEWS = 3;
const HOME_HORIZON = 30 * DAY;
const MAX_PAGES_SKIPPED = 3;

export const readPost = (postId: string): Promise<Post | null> =>
  readDocument(posts, postId).catch(hiddenAsMissing);

/** Notices and news come newest first. Events come soonest first, and leave once they are over. */
export const readPostsOfPlace = (
  placeId: string,
  kind: PostKind,
  after: Cursor | null,
): Promise<RowPage<Post>> =>
  kind === 'event'
    ? readPage(comingEventsOfPlace, [true, placeId, Date.now()], POSTS_PER_PAGE, after)
    : readPage(postsOfPlace, [true, placeId, kind], POSTS_PER_PAGE, after);

export const readLatestNews = (after: Cursor | null): Promise<RowPage<Post>> =>
  readPage(latestPosts, [true, 'news'], HOME_NEWS, after);

export async function readEventsNear(
  centre: Point,
  after: Cursor | null,
  skipped = 0,
): Promise<RowPage<Post>> {
  const now = Date.now();
  const values = [true, now, now + HOME_HORIZON, ...edgesOf(boxAround(centre, NEAR_KM))];
  const { rows: inBox, next } = await readPage(comingEventsInBox, values, HOME_EVENTS, after);
  const rows = inBox.filter((event) => distanceKm(centre, event) <= NEAR_KM);
  // A whole page can lie in the corners of the box, outside the circle.
  return rows.length === 0 && next && skipped < MAX_PAGES_SKIPPED
    ? readEventsNear(centre, next, skipped + 1)
    : { rows, next };
}
