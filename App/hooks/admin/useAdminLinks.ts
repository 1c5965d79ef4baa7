import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';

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

/** The trusts that the user looks after, read whenever the screen comes to the front. */
export function useAdminLinks() {
  const userId = useUserId();
  const client = useQueryClient();
  const links = useKeptQuery({
    queryKey: keyOf(userId),
    queryFn: async () => (userId ? readLinks(userId) : []),
    copy,
    enabled: useIsFocused() && userId !== null,
  });

  // An admin's links are also listened to, so that a removed one goes at once.
  const isAdmin = Boolean(links.data?.length);
  useEffect(() => {
    if (!userId || !isAdmin) return;
    return watchLinks(userId, (latest) => client.setQueryData(keyOf(userId), latest));
  }, [client, userId, isAdmin]);

  return links;
}
