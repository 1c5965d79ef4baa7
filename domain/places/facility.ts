import { z } from 'zod';

import { defineCollection, idSchema } from '../core/collections';

export const MAX_FACILITIES = 40;

export const facilitySchema = z.object({ id: idSchema, placeId: idSchema, label: z.string() });
export type Facility = z.infer<typeof facilitySchema>;
export const facilities = defineCollection('facilities', facilitySchema);
