import { useQuery, useQueryClient } from '@tanstack/react-query';

import { HOUR } from '@domain/core/time';
import type { Point } from '@domain/geo/distance';
import { postSchema, type Post, type PostKind } from '@domain/places/post';

import { pagesOf, type Pages } from '@/services/firebase/pages';
import {
  readEventsNear,
  readLatestNews,
  readPost,
  readPostsOfPlace,
} from '@/services/places/posts';
import { defineOfflineCopy, type OfflineCopy } from '@/services/storage/offlineCopy';

import { usePagedRows } from '../usePagedRows';

const LISTS = ['places', 'posts'];

/** An offline copy that leaves out the events that have ended since it was saved. */
function copyNamed(name: string): OfflineCopy<Pages<Post>> {
  const stored = defineOfflineCopy({
    name,
    scope: 'device',
    schema: pagesOf(postSchema),
    budget: 45_000,
  });
  return {
    write: stored.write,
    async read(key) {
      const saved = await stored.read(key);
      for (const page of saved?.data.pages ?? []) {
        page.rows = page.rows.filter(({ overAt }) => overAt === null || overAt >= Date.now());
      }
      return saved;
    },
  };
}

const trustCopy = copyNamed('trustPosts');
const eventsCopy = copyNamed('nearbyEvents');
const newsCopy = copyNamed('latestNews');

export const usePostsOfPlace = (placeId: string, kind: PostKind) =>
  usePagedRows({
    queryKey: [...LISTS, placeId, kind],
    readPage: (after) => readPostsOfPlace(placeId, kind, after),
    copy: trustCopy,
  });

export const useEventsNear = ({ lat, lon }: Point) =>
  usePagedRows({
    queryKey: [...LISTS, lat, lon],
    readPage: (after) => readEventsNear({ lat, lon }, after),
    copy: eventsCopy,
    staleTime: HOUR,
  });

export const useLatestNews = () =>
  usePagedRows({
    queryKey: [...LISTS, 'latest'],
    readPage: (after) => readLatestNews(after),
    copy: newsCopy,
    staleTime: HOUR,
  });

/** Opens at once, and offline, from the list in which it was tapped. Null once it is removed. */
export function usePost(postId: string) {
  const listed = useQueryClient()
    .getQueriesData<Pages<Post>>({ queryKey: LISTS })
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.rows) ?? [])
    .find((post) => post.id === postId);
  const {
    data = listed,
    error,
    refetch,
  } = useQuery({
    queryKey: ['places', 'post', postId],
    queryFn: () => readPost(postId),
  });
  return { data, error, refetch };
}
