import { z } from 'zod';

import { createStoredState } from '@/services/storage/storedState';

/** Kept here as well as by Firebase, which on a silent network takes a minute to say who it is. */
export const useSession = createStoredState({
  name: 'session',
  scope: 'account',
  schema: z.object({
    userId: z.string().nullable(),
    /** The language and sect that the profile was last given from this phone. */
    sharedSettings: z.string().nullable(),
  }),
  initial: { userId: null, sharedSettings: null },
});

export const useUserId = (): string | null => useSession((session) => session.userId);
