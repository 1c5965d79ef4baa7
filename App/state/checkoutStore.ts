import { z } from 'zod';

import { createStoredState } from '@/services/storage/storedState';

/** The payment whose result the donor is waiting for. A small phone often ends the app meanwhile. */
export const useAwaitedPayment = createStoredState({
  name: 'awaitedPayment',
  scope: 'account',
  schema: z.object({ paymentId: z.string().nullable() }),
  initial: { paymentId: null },
});
