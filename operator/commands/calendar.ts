import { calendarDays, observances } from '@domain/panchang/published';
import { thoughts } from '@domain/panchang/thoughts/thought';

import type { Area } from '../area';
import { publishRows } from '../calendar/almanacYears';
import { readDayRows } from '../calendar/dayRows';
import { addListings } from '../calendar/listings';
import { readObservanceRows } from '../calendar/observanceRows';
import { readThoughtRows } from '../calendar/thoughtRows';
import { addWithdrawal } from '../calendar/withdrawal';
import { defineImport, upsertRows } from '../imports';

export const calendarArea: Area = {
  addCommands(program, outside) {
    addListings(program, outside);
    addWithdrawal(program, outside);
  },
  imports: [
    defineImport({
      kind: 'calendar',
      description: 'the tithi that a tradition keeps on a date (CSV)',
      read: readDayRows,
      write: ({ db }, rows) => publishRows(db, calendarDays, rows),
    }),
    defineImport({
      kind: 'observances',
      description: 'observances that are moved, confirmed or added (CSV)',
      read: readObservanceRows,
      write: ({ db }, rows) => publishRows(db, observances, rows),
    }),
    defineImport({
      kind: 'thoughts',
      description: 'the thought for a date (CSV)',
      read: readThoughtRows,
      write: ({ db }, rows) => upsertRows(db, thoughts, rows),
    }),
  ],
};
