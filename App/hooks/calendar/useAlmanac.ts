import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useKeptQuery } from '@/hooks/useKeptQuery';
import { publishedRowsCopy, readPublishedRows } from '@/services/calendar/published';
import { HOUR } from '@domain/core/time';
import { createAlmanac, type Almanac } from '@domain/panchang/almanac';
import { civilDay, dateParts, type CivilDay, type DayRange } from '@domain/panchang/civilDay';
import { FURTHEST_MOVE } from '@domain/panchang/published';

import { useCalendarPlace, useTradition } from './useCalendarChoices';
import { useToday } from './useToday';

/** As long as a lunar year with an adhik month, so that every observance comes within it. */
export const yearAhead = (today: CivilDay): DayRange => ({ from: today, to: today + 385 });

/** A month is shown whole, and rows well outside it can still move an observance in or out. */
const MARGIN = FURTHEST_MOVE + 33;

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
    queryFn: () => read(today, yearAhead(today).to),
    copy: publishedRowsCopy,
    staleTime,
  });

  const { year } = dateParts(near);
  const isDistant = near < today - 31 || near > yearAhead(today).to;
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
