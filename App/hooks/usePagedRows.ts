import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Cursor, Pages, RowPage } from '@/services/firebase/pages';
import type { OfflineCopy } from '@/services/storage/offlineCopy';

import { useOfflineCopy } from './useOfflineCopy';

export interface PagedRows<Row> {
  /** Undefined until a first page, or its offline copy, is there. */
  data: Row[] | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
  more?: { load: () => void; isLoading: boolean; hasFailed: boolean };
}

export function usePagedRows<Row>(options: {
  queryKey: QueryKey;
  readPage: (after: Cursor | null) => Promise<RowPage<Row>>;
  copy?: OfflineCopy<Pages<Row>>;
  staleTime?: number;
  enabled?: boolean;
}): PagedRows<Row> {
  const { queryKey, readPage, copy, staleTime = 0, enabled = true } = options;
  const isRestored = useOfflineCopy(queryKey, enabled ? copy : undefined);
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage(pageParam),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page) => page.next,
    staleTime,
    enabled: enabled && isRestored,
  });
  const data = useMemo(() => query.data?.pages.flatMap((page) => page.rows), [query.data]);
  const more = {
    load: () => void query.fetchNextPage({ cancelRefetch: false }),
    isLoading: query.isFetching,
    hasFailed: query.isFetchNextPageError,
  };
  return {
    data,
    error: query.error,
    refetch: query.refetch,
    more: query.hasNextPage ? more : undefined,
  };
}
