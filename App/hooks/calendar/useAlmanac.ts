import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useKeptQuery } from '@/hooks/useKeptQuery';
import { publishedRowsCopy, readPublishedRows } from '@/services/calendar/published';
import { HOUR } from '@domain/core/time';
import { createAlmanac, type Almanac } from '@domain/panchang/almanac';
import { civilDay, dateParts, type CivilDay } from '@domain/panchang/civilDay';

import { useCalendarPlace, useTradition } from './useCalendarChoices';
import { useToday } from './useToday';

/** The length of a lunar year with an adhik month, so that every observance comes within it. */
export const YEAR_AHEAD = 385;

/** Rows this far outside a range can still move an observance into it or out of it. */
const MARGIN = 70;

/**
 * The user's almanac, at once and offline. The operator's rows join it when they arrive: those for
 * the year ahead are kept on the phone, and others are read when a day near them is looked at.
 */
export function useAlmanac(near: CivilDay, { staleTime = 3 * HOUR } = {}): Almanac {
  const tradition = useTradition() ?? 'common';
  const place = useCalendarPlace();
  const today = useToday();
  const read = (from: CivilDay, to: CivilDay) =>
    readPublishedRows(tradition, { from: from - MARGIN, to: to + MARGIN });

  const ahead = useKeptQuery({
    queryKey: ['almanac', tradition],
    queryFn: () => read(today, today + YEAR_AHEAD),
    copy: publishedRowsCopy,
    staleTime,
  });

  const { year } = dateParts(near);
  const isDistant = near < today - 31 || near > today + YEAR_AHEAD;
  const distant = useQuery({
    queryKey: ['almanac', tradition, year],
    queryFn: () => read(civilDay(year, 1, 1), civilDay(year, 12, 31)),
    enabled: isDistant,
    staleTime: HOUR,
  });

  const published = (isDistant && distant.data) || ahead.data;
  return useMemo(() => createAlmanac(tradition, place, published), [tradition, place, published]);
}

export function useAlmanacRefresh(): () => Promise<void> {
  const client = useQueryClient();
  return () => client.invalidateQueries({ queryKey: ['almanac'] });
}
