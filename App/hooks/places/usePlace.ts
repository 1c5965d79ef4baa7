import { z } from 'zod';

import { donationCategorySchema } from '@domain/places/donationCategory';
import { facilitySchema } from '@domain/places/facility';
import { placeSchema } from '@domain/places/place';

import { readCategories, readFacilities, readPlace } from '@/services/places/trusts';
import { defineOfflineCopy } from '@/services/storage/offlineCopy';

import { useKeptQuery } from '../useKeptQuery';

function keptByPlace<Data>(
  name: string,
  schema: z.ZodType<Data>,
  read: (placeId: string) => Promise<Data>,
) {
  const copy = defineOfflineCopy({ name, scope: 'device', schema, budget: 30_000 });
  return function useKeptByPlace(placeId: string) {
    return useKeptQuery({
      queryKey: ['places', name, placeId],
      queryFn: () => read(placeId),
      copy,
    });
  };
}

/** Its data is null for a trust that is unknown or not yet approved. */
export const usePlace = keptByPlace('place', placeSchema.nullable(), (id) => readPlace(id));

/** By name, and retired ones too: offer only those that are `active`. */
export const useCategories = keptByPlace('categories', z.array(donationCategorySchema), (id) =>
  readCategories(id),
);

export const useFacilities = keptByPlace('facilities', z.array(facilitySchema), (id) =>
  readFacilities(id),
);
