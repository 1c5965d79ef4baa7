import { z } from 'zod';

import { pointSchema } from '@domain/geo/distance';
import { townSchema } from '@domain/geo/town';

import { createStoredState } from '@/services/storage/storedState';

/** What Explore searches around. Without a town, it is where the phone is. */
const originSchema = pointSchema.extend({
  town: townSchema
    .pick({ name: true, localNames: true, pincode: true, approximate: true })
    .nullable(),
});
export type Origin = z.infer<typeof originSchema>;

export const useExploreStore = createStoredState({
  name: 'explore',
  scope: 'device',
  schema: z.object({ lastAnswered: originSchema.nullable() }),
  initial: { lastAnswered: null },
});
