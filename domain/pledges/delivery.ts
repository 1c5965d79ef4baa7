import { z } from 'zod';

import { defineCollection, idSchema } from '../core/collections';

/** A pledge on its way to whoever has, or will have, the account of a number. No client reads it. */
const deliverySchema = z.object({ id: idSchema, pledgeId: idSchema, mobile: z.string() });
export type Delivery = z.infer<typeof deliverySchema>;
export const pledgeDeliveries = defineCollection('pledgeDeliveries', deliverySchema);
