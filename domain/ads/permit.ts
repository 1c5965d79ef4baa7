import { z } from 'zod';

import { defineCollection, idSchema } from '../core/collections';

/** By user: the one ad that they may now create. Rules cannot count, so the server gives these. */
export const adPermits = defineCollection('adPermits', z.object({ id: idSchema, adId: idSchema }));
