import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';

import { MINUTE } from '@domain/core/time';
import { trustAdminSchema } from '@domain/places/trustAdmin';

import { readLinks, watchLinks } from '@/services/admin/trustAdmin';
import { ACCOUNT } from '@/services/queryClient';
import { defineOfflineCopy } from '@/services/storage/offlineCopy';
import { useUserId } from '@/state/sessionStore';

import { useKeptQuery } from '../useKeptQuery';

const copy = defineOfflineCopy({
  name: 'adminLinks',
  scope: 'account',
  schema: z.array(trustAdminSchema),
  budget: 20_000,
});

const keyOf = (userId: string | null) => [ACCOUNT, userId, 'adminLinks'];

/** The trusts that the user looks after. It listens, so that a removed link goes at once. */
export function useAdminLinks() {
  const userId = useUserId();
  const client = useQueryClient();
  useEffect(() => {
    if (userId) return watchLinks(userId, (links) => client.setQueryData(keyOf(userId), links));
  }, [client, userId]);

  // A listener stays silent when the server is out of reach; this read says so.
  return useKeptQuery({
    queryKey: keyOf(userId),
    queryFn: async () => (userId ? readLinks(userId) : []),
    copy,
    staleTime: MINUTE,
    enabled: userId !== null,
  });
}
