import { defineQuery } from '../core/queryShape';
import { almanacYears, calendarDays, observances } from './published';
import { thoughts } from './thoughts/thought';

export const almanacYearsBetween = defineQuery(almanacYears, {
  where: [
    ['tradition', '=='],
    ['year', '>='],
    ['year', '<='],
  ],
  orderBy: [['year', 'asc']],
});

export const thoughtsFrom = defineQuery(thoughts, {
  where: [['date', '>=']],
  orderBy: [['date', 'asc']],
});

const ofTraditionBetween = {
  where: [
    ['tradition', '=='],
    ['date', '>='],
    ['date', '<='],
  ],
  orderBy: [['date', 'asc']],
} as const;

export const calendarDaysBetween = defineQuery(calendarDays, ofTraditionBetween);
export const observancesBetween = defineQuery(observances, ofTraditionBetween);
