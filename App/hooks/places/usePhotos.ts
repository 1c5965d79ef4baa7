import { MINUTE } from '@domain/core/time';
import { photoSchema } from '@domain/places/photo';

import { pagesOf } from '@/services/firebase/pages';
import { readPhotos } from '@/services/places/trusts';
import { defineOfflineCopy } from '@/services/storage/offlineCopy';

import { usePagedRows } from '../usePagedRows';

const copy = defineOfflineCopy({
  name: 'photos',
  scope: 'device',
  schema: pagesOf(photoSchema),
  budget: 20_000,
});

export const usePhotos = (placeId: string) =>
  usePagedRows({
    queryKey: ['places', 'photos', placeId],
    readPage: (after) => readPhotos(placeId, after),
    staleTime: MINUTE,
    copy,
  });
