import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { cityOf, statusAt } from '@domain/ads/ad';
import type { ReportCause } from '@domain/ads/report';
import { nearestTown } from '@domain/geo/nearestTown';

import {
  openContact,
  readAd,
  readCityAds,
  readOwnAds,
  removeAd,
  reportAd,
  submitAd,
} from '@/services/ads';
import { ACCOUNT } from '@/services/queryClient';
import { useAdChoices } from '@/state/adsStore';
import { useCalendarStore } from '@/state/calendarStore';
import { useUserId } from '@/state/sessionStore';

import { useNow } from './useNow';
import { usePagedRows } from './usePagedRows';

/** The city last browsed, or else the user's own. Empty while neither is known. */
export function useAdCity(): string {
  const chosen = useAdChoices((choices) => choices.city);
  const home = useCalendarStore((calendar) => calendar.homePlace);
  return useMemo(() => chosen ?? (home ? cityOf(nearestTown(home)) : ''), [chosen, home]);
}

export function useCityAds(city: string) {
  const now = useNow();
  const hiddenPosters = useAdChoices((choices) => choices.hiddenPosters);
  const list = usePagedRows({
    queryKey: ['ads', city],
    readPage: (after) => readCityAds(city, after),
    enabled: city !== '',
  });
  const shown = list.data?.filter(
    (ad) => statusAt(ad, now) === 'approved' && !hiddenPosters.includes(ad.userId),
  );
  return { ...list, data: city ? shown : [] };
}

export const useOwnAds = (userId: string) =>
  usePagedRows({
    queryKey: [ACCOUNT, userId, 'ads'],
    readPage: (after) => readOwnAds(userId, after),
  });

export function useOwnAd(adId: string) {
  return useQuery({
    queryKey: [ACCOUNT, useUserId(), 'ad', adId],
    queryFn: () => readAd(adId),
    gcTime: 0,
  });
}

function useAdChange<Input>(change: (input: Input) => Promise<unknown>) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: change,
    onSuccess: () =>
      void client.invalidateQueries({ predicate: ({ queryKey }) => queryKey.includes('ads') }),
  });
}

export const useAdSubmission = () => useAdChange(submitAd);
export const useAdRemoval = () => useAdChange(removeAd);
export const useContactOpening = () => useMutation({ mutationFn: openContact });
export const useAdReport = (adId: string) =>
  useMutation({ mutationFn: (cause: ReportCause) => reportAd(adId, cause) });
