import { useEffect, useState } from 'react';

import type { BookFilter } from '@domain/pledges/books';
import { usualPeriods, type Period, type UsualPeriod } from '@domain/pledges/period';

const TYPING_PAUSE_MS = 300;

type PeriodChoice = UsualPeriod | 'chosen';
const periodChoices: PeriodChoice[] = [
  'today',
  'thisMonth',
  'thisYear',
  'lastYear',
  'always',
  'chosen',
];

export function useBookFilter(placeId: string, firstPeriod: UsualPeriod) {
  const [periods, setPeriods] = useState(() => usualPeriods(Date.now()));
  const [periodChoice, setPeriodChoice] = useState<PeriodChoice>(firstPeriod);
  const [chosenPeriod, setChosenPeriod] = useState<Period>(periods.thisMonth);
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const [typedName, setTypedName] = useState('');
  const [name, setName] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setName(typedName.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typedName]);

  const period = periodChoice === 'chosen' ? chosenPeriod : periods[periodChoice];
  const filter: BookFilter = { placeId, period, categoryId, name };
  return {
    filter,
    periodChoice,
    periodChoices: [...new Set([firstPeriod, ...periodChoices])],
    chosenPeriod,
    typedName,
    setTypedName,
    setCategoryId,
    choosePeriod(choice: PeriodChoice) {
      // An evening's work may run past midnight.
      setPeriods(usualPeriods(Date.now()));
      setPeriodChoice(choice);
    },
    /** A day beyond the other end takes that end with it. */
    chooseDay(end: keyof Period, day: string) {
      const moved = { ...chosenPeriod, [end]: day };
      setChosenPeriod(moved.firstDay <= moved.lastDay ? moved : { firstDay: day, lastDay: day });
    },
  };
}

export type BookFiltering = ReturnType<typeof useBookFilter>;
