import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { z } from 'zod';

import { MINUTE } from '@domain/core/time';
import {
  FIRST_ROWS,
  firstSpan,
  nearbyPlaces,
  readRing,
  ringSchema,
  spanSchema,
  type NearbyPlace,
  type PlaceFilter,
} from '@domain/places/nearby';
import type { Place } from '@domain/places/place';

import { readPlacesIn } from '@/services/places/trusts';
import { defineOfflineCopy, type OfflineCopy } from '@/services/storage/offlineCopy';
import { useExploreStore, type Origin } from '@/state/exploreStore';

import { useOfflineCopy } from '../useOfflineCopy';
import type { PagedRows } from '../usePagedRows';

const SEARCHES = ['places', 'nearby'];
const MAX_KEPT_PLACES = 500;

const searchSchema = z.object({ pages: z.array(ringSchema), pageParams: z.array(spanSchema) });
type Search = z.infer<typeof searchSchema>;

/** The nearest rings that fit the phone's store, without what a row does not show. */
function slimmed({ pages, pageParams }: Search): Search {
  let places = 0;
  const rings = pages.filter(
    (ring, index) => (places += ring.places.length) <= MAX_KEPT_PLACES || index === 0,
  );
  return {
    pageParams: pageParams.slice(0, rings.length),
    pages: rings.map((ring) => ({
      ...ring,
      places: ring.places.map((place) => ({ ...place, description: null, headerPhoto: null })),
    })),
  };
}

const stored = defineOfflineCopy({
  name: 'explore',
  scope: 'device',
  schema: searchSchema,
  budget: 350_000,
});
const copy: OfflineCopy<Search> = {
  read: stored.read,
  // Dated long ago, so that each launch shows it at once and still asks the server.
  write: (key, { data }) => stored.write(key, { savedAt: 1, data: slimmed(data) }),
};

export interface NearbyList extends PagedRows<NearbyPlace> {
  radiusKm: number;
  widened: boolean;
}

/** Reads outwards ring by ring. Filters work on what is read, so changing one costs no new search. */
export function useNearbyPlaces(origin: Origin, filter: PlaceFilter): NearbyList {
  const { lat, lon } = origin;
  const queryKey = [...SEARCHES, lat, lon];
  const { data, error, isFetching, isFetchNextPageError, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey,
      queryFn: ({ pageParam }) => readRing({ lat, lon }, pageParam, readPlacesIn),
      initialPageParam: firstSpan,
      getNextPageParam: (_last, rings) => nearbyPlaces(origin, rings, filter).next,
      staleTime: 10 * MINUTE,
      enabled: useOfflineCopy(queryKey, copy),
    });
  const { rows, radiusKm, widened, next } = useMemo(
    () => nearbyPlaces({ lat, lon }, data?.pages ?? [], filter),
    [lat, lon, data, filter],
  );

  const shouldReadOn = Boolean(data && next) && rows.length < FIRST_ROWS && !isFetching && !error;
  useEffect(() => {
    if (shouldReadOn) void fetchNextPage({ cancelRefetch: false });
  }, [shouldReadOn, radiusKm, fetchNextPage]);

  const hasRows = rows.length > 0;
  useEffect(() => {
    if (hasRows) useExploreStore.setState({ lastAnswered: origin });
  }, [hasRows, origin]);

  const more = {
    load: () => void fetchNextPage({ cancelRefetch: false }),
    isLoading: isFetching,
    hasFailed: isFetchNextPageError,
  };
  return {
    data: hasRows || !next ? rows : undefined,
    more: hasRows && next ? more : undefined,
    error,
    refetch,
    radiusKm,
    widened,
  };
}

/** A trust as Explore last listed it, so that its page opens at once and also offline. */
export const useListedPlace = (placeId: string): Place | undefined =>
  useQueryClient()
    .getQueriesData<Search>({ queryKey: SEARCHES })
    .flatMap(([, search]) => search?.pages.flatMap((ring) => ring.places) ?? [])
    .find((place) => place.id === placeId);
