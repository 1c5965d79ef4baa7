import { useQuery } from '@tanstack/react-query';

import { readOwnPhotos, readOwnPosts } from '@/services/admin/trustAdmin';
import { readPost } from '@/services/places/posts';
import { ACCOUNT } from '@/services/queryClient';
import { useUserId } from '@/state/sessionStore';

import { usePagedRows } from '../usePagedRows';

export const useOwnKey = () => [ACCOUNT, useUserId(), 'ownTrust'];

export const useOwnPosts = (placeId: string) =>
  usePagedRows({
    queryKey: [...useOwnKey(), 'posts', placeId],
    readPage: (after) => readOwnPosts(placeId, after),
  });

export const useOwnPhotos = (placeId: string) =>
  usePagedRows({
    queryKey: [...useOwnKey(), 'photos', placeId],
    readPage: (after) => readOwnPhotos(placeId, after),
  });

/** Read anew for each edit, and then left alone: an old copy would undo another admin's work. */
export const usePostToEdit = (postId: string) =>
  useQuery({
    queryKey: [ACCOUNT, useUserId(), 'postToEdit', postId],
    queryFn: () => readPost(postId),
    staleTime: Infinity,
    gcTime: 0,
  });
