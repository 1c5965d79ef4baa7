import { useKeptQuery } from '@/hooks/useKeptQuery';
import { readThoughts, thoughtsCopy } from '@/services/calendar/published';
import { useLanguage } from '@/state/settingsStore';
import { HOUR } from '@domain/core/time';
import type { CivilDay } from '@domain/panchang/civilDay';
import { thoughtOf } from '@domain/panchang/thoughts/thought';

export function useThought(today: CivilDay) {
  const { data = [] } = useKeptQuery({
    queryKey: ['thoughts'],
    queryFn: () => readThoughts(today),
    copy: thoughtsCopy,
    staleTime: 3 * HOUR,
  });
  return thoughtOf(today, data, useLanguage());
}
