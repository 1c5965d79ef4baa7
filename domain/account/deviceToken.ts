import { z } from 'zod';

import { defineCollection, idSchema } from '../core/collections';
import { instantSchema } from '../core/time';

export const deviceTokenSchema = z.object({
  /** A hash of the token, so that a token has one user. */
  id: idSchema,
  userId: idSchema,
  token: z.string().min(1).max(4096),
  platform: z.string().min(1).max(20),
  registeredAt: instantSchema,
});
export const deviceTokens = defineCollection('deviceTokens', deviceTokenSchema);
