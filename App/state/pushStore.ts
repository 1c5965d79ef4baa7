import { z } from 'zod';

import { createStoredState } from '@/services/storage/storedState';

/** The token that the server may hold. It outlasts sign-out, until the server has let go of it. */
export const useSharedToken = createStoredState({
  name: 'pushToken',
  scope: 'device',
  schema: z.object({ token: z.string().nullable() }),
  initial: { token: null },
});

export const usePushState = createStoredState({
  name: 'push',
  scope: 'account',
  schema: z.object({ registeredAt: z.number(), isOfferAnswered: z.boolean() }),
  initial: { registeredAt: 0, isOfferAnswered: false },
});
