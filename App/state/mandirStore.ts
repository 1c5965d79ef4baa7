import { z } from 'zod';

import { layoutSchema } from '@domain/mandir/layout';

import { createStoredState } from '@/services/storage/storedState';

/** An arrangement that is not saved yet. It outlasts a sign-in and a restart. */
export const useMandirDraft = createStoredState({
  name: 'mandirDraft',
  scope: 'account',
  schema: z.object({
    draft: layoutSchema.nullable(),
    /** False when it was begun without sight of the account's mandir, which saving would replace. */
    isFromSaved: z.boolean(),
  }),
  initial: { draft: null, isFromSaved: false },
});
