import { useQuery } from '@tanstack/react-query';

import { MINUTE } from '@domain/core/time';
import type { MediaKind } from '@domain/media/mediaItem';

import { readMediaItem, readMediaPage } from '@/services/media/catalogue';

import { usePagedRows } from '../usePagedRows';

const staleTime = 10 * MINUTE;

export const useMediaList = (kind: MediaKind) =>
  usePagedRows({
    queryKey: ['media', kind],
    readPage: (after) => readMediaPage(kind, after),
    staleTime,
  });

export const useMediaItem = (id: string) =>
  useQuery({ queryKey: ['mediaItem', id], queryFn: () => readMediaItem(id), staleTime });
