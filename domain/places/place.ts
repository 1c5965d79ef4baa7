import { z } from 'zod';

import { defineCollection, idSchema } from '../core/collections';
import { sectSchema } from '../core/sects';
import { pictureSchema } from './photo';

export const placeTypes = ['mandir', 'gaushala', 'aushadhalaya', 'dharmshala', 'ngo'] as const;
export type PlaceType = (typeof placeTypes)[number];

export const placeSchema = z.object({
  id: idSchema,
  name: z.string(),
  type: z.enum(placeTypes),
  sect: sectSchema.nullable(),
  lat: z.number(),
  lon: z.number(),
  addressText: z.string(),
  city: z.string(),
  pincode: z.string(),
  acceptsDonations: z.boolean(),
  is80G: z.boolean(),
  reg80GText: z.string().nullable(),
  status: z.enum(['pending', 'approved', 'suspended']),
  description: z.string().nullable().default(null),
  headerPhoto: pictureSchema.nullable().default(null),
});
export type Place = z.infer<typeof placeSchema>;
export const places = defineCollection('places', placeSchema);

export const takesDonations = (place: Place): boolean =>
  place.status === 'approved' && place.acceptsDonations;

/** Rules cannot hide a field, so what no client may read lives here, under the place's id. */
export const placeSecretSchema = z.object({ id: idSchema, gatewayVendorId: z.string().nullable() });
export const placeSecrets = defineCollection('placeSecrets', placeSecretSchema);
