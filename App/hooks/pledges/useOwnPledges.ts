import { useQuery, useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { pledgeSchema, type Pledge } from '@domain/pledges/pledge';

import { pagesOf } from '@/services/firebase/pages';
import {
  readAllocations,
  readClosedPledges,
  readDuePledges,
  readPledge,
} from '@/services/pledges/ownPledges';
import { defineOfflineCopy } from '@/services/storage/offlineCopy';
import { useUserId } from '@/state/sessionStore';

import { useKeptQuery } from '../useKeptQuery';
import { useOfflineCopy } from '../useOfflineCopy';
import { usePagedRows } from '../usePagedRows';
import { usePledgesKey } from './usePledgesKey';

const dueCopy = defineOfflineCopy({
  name: 'duePledges',
  scope: 'account',
  schema: z.array(pledgeSchema),
  budget: 70_000,
});
const closedCopy = defineOfflineCopy({
  name: 'closedPledges',
  scope: 'account',
  schema: pagesOf(pledgeSchema),
  budget: 20_000,
});

/** Those with something outstanding, oldest first. */
export function useDuePledges() {
  const userId = useUserId() ?? '';
  return useKeptQuery({
    queryKey: usePledgesKey('due'),
    queryFn: () => readDuePledges(userId),
    copy: dueCopy,
    enabled: userId !== '',
  });
}

export function useClosedPledges() {
  const userId = useUserId() ?? '';
  return usePagedRows({
    queryKey: usePledgesKey('closed'),
    readPage: (after) => readClosedPledges(userId, after),
    copy: closedCopy,
    enabled: userId !== '',
  });
}

/** Until the server answers, and so also offline, it is as the list of due pledges has it. */
export function usePledge(pledgeId: string) {
  const dueKey = usePledgesKey('due');
  useOfflineCopy(dueKey, dueCopy);
  const due = useQueryClient().getQueryData<Pledge[]>(dueKey);
  const listed = due?.find(({ id }) => id === pledgeId);
  const {
    data = listed,
    error,
    refetch,
  } = useQuery({
    queryKey: [...usePledgesKey('one'), pledgeId],
    queryFn: () => readPledge(pledgeId),
    enabled: useUserId() !== null,
  });
  return { data, error, refetch };
}

export function useAllocations(pledgeId: string) {
  const userId = useUserId() ?? '';
  return usePagedRows({
    queryKey: [...usePledgesKey('allocations'), pledgeId],
    readPage: (after) => readAllocations(userId, pledgeId, after),
  });
}
