import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import type { OfflineCopy } from '@/services/storage/offlineCopy';

import { useOfflineCopy } from './useOfflineCopy';

/** A query whose last answer stays readable offline. `staleTime` holds across restarts. */
export function useKeptQuery<Data>(options: {
  queryKey: QueryKey;
  queryFn: () => Promise<Data>;
  copy: OfflineCopy<Data>;
  staleTime?: number;
  enabled?: boolean;
}): UseQueryResult<Data> {
  const { copy, enabled = true, ...query } = options;
  const isRestored = useOfflineCopy(query.queryKey, enabled ? copy : undefined);
  return useQuery({ ...query, enabled: enabled && isRestored });
}
