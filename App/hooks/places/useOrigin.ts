import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import { Refusal } from '@domain/core/refusal';
import { distanceKm } from '@domain/geo/distance';
import type { Town } from '@domain/geo/town';
import type { HomePlace } from '@domain/panchang/place';

import { device } from '@/services/outside';
import { useCalendarStore } from '@/state/calendarStore';
import { useIsOnline } from '@/state/connectionStore';
import { useExploreStore, type Origin } from '@/state/exploreStore';

/** A fix wanders by about this much while the phone lies still, which is no reason to search anew. */
const DRIFT_KM = 0.1;

async function locate(ask: boolean): Promise<Origin> {
  const answer = await device().locator.locate({ ask });
  if (answer.status !== 'found') {
    throw answer.status === 'denied'
      ? new Refusal('permission-denied', 'places:error.locationDenied')
      : new Refusal('unavailable', 'places:error.locationUnavailable');
  }
  const last = useExploreStore.getState().lastAnswered;
  if (last && !last.town && distanceKm(last, answer) < DRIFT_KM) return last;
  return { lat: answer.lat, lon: answer.lon, town: null };
}

function originAtHome({ name, lat, lon, source }: HomePlace): Origin {
  const isTown = source === 'town' && name !== null;
  return {
    lat,
    lon,
    town: isTown ? { name, localNames: [], pincode: null, approximate: false } : null,
  };
}

/** Where Explore searches: what was just chosen, else the last search, else the user's own place. */
export function useOrigin() {
  const [chosen, setChosen] = useState<Origin | null>(null);
  const lastAnswered = useExploreStore((explore) => explore.lastAnswered);
  const home = useCalendarStore((calendar) => calendar.homePlace);
  const origin = chosen ?? lastAnswered ?? (home && originAtHome(home));
  const {
    mutate,
    reset,
    isPending,
    error,
    variables: wasAsked,
  } = useMutation({ mutationFn: locate });

  // Offline, following the phone would trade the saved results for an error.
  const followsPhone = useIsOnline() && !origin?.town;
  useFocusEffect(
    useCallback(() => {
      if (followsPhone) mutate(false, { onSuccess: setChosen });
    }, [followsPhone, mutate]),
  );

  function choose(next: Origin | null) {
    // So that a slow fix cannot arrive later and undo the choice.
    reset();
    setChosen(next);
  }

  return {
    origin,
    chooseTown: (town: Town) => choose({ lat: town.lat, lon: town.lon, town }),
    locate: () => mutate(true, { onSuccess: setChosen }),
    isLocating: isPending,
    locationError: wasAsked ? error : null,
    returnToLast: lastAnswered && lastAnswered !== origin ? () => choose(null) : undefined,
  };
}

export type OriginControls = ReturnType<typeof useOrigin>;
