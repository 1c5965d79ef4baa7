import { useQueryClient } from '@tanstack/react-query';

import { useListedPlace } from './useNearbyPlaces';
import { usePlace } from './usePlace';

/** The trust, and a `refetch` that also renews its facilities, posts and photos. */
export function useTrustPage(placeId: string) {
  const client = useQueryClient();
  const listed = useListedPlace(placeId);
  const { data = listed, error } = usePlace(placeId);
  const refetch = () =>
    client.invalidateQueries({
      queryKey: ['places'],
      predicate: ({ queryKey }) => queryKey.includes(placeId),
    });
  return { data, error, refetch };
}
