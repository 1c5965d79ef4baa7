import { hashKey, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { OfflineCopy } from '@/services/storage/offlineCopy';

/**
 * Ties a query to its offline copy: the copy fills an empty cache, with its real age, and each
 * good answer replaces the copy. Returns false until the copy has been looked at.
 */
export function useOfflineCopy<Data>(
  queryKey: QueryKey,
  copy: OfflineCopy<Data> | undefined,
): boolean {
  const client = useQueryClient();
  const hash = hashKey(queryKey);
  // A filled cache has nothing to wait for, and waiting would render the whole screen again.
  const [restoredHash, setRestoredHash] = useState(() =>
    client.getQueryData(queryKey) === undefined ? undefined : hash,
  );

  useEffect(() => {
    if (!copy) return;
    const key: QueryKey = JSON.parse(hash);
    const isEmpty = () => client.getQueryData(key) === undefined;
    let isCurrent = true;

    void (isEmpty() ? copy.read(hash) : Promise.resolve(undefined)).then((saved) => {
      if (!isCurrent) return;
      if (saved && isEmpty()) {
        // A copy from the future was saved under a wrong clock, and would never grow stale.
        const updatedAt = saved.savedAt <= Date.now() ? saved.savedAt : 1;
        client.setQueryData(key, saved.data, { updatedAt });
      }
      setRestoredHash(hash);
    });

    const unsubscribe = client.getQueryCache().subscribe((event) => {
      if (event.query.queryHash !== hash || event.type !== 'updated') return;
      if (event.action.type !== 'success' || event.action.dataUpdatedAt !== undefined) return;
      const data = client.getQueryData<Data>(key);
      if (data !== undefined) void copy.write(hash, { savedAt: Date.now(), data });
    });

    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [client, copy, hash]);

  return !copy || restoredHash === hash;
}
