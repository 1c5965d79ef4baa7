import { z } from 'zod';

import { defineCollection, idSchema } from '../core/collections';

export const adminRoles = ['owner', 'editor'] as const;
export type AdminRole = (typeof adminRoles)[number];

export const trustAdminSchema = z.object({
  id: idSchema,
  placeId: idSchema,
  userId: idSchema,
  role: z.enum(adminRoles),
});
export type TrustAdmin = z.infer<typeof trustAdminSchema>;
export const trustAdmins = defineCollection('trustAdmins', trustAdminSchema);

/** The rules build the same id, so that they can check a link without a query. */
export const trustAdminId = (placeId: string, userId: string): string => `${placeId}_${userId}`;
