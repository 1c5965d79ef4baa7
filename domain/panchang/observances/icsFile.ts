import { type DateArray, createEvents } from 'ics';
import { MINUTE } from '../../core/clock';
import { type CivilDay, dateParts } from '../civilDay';
import type { Observance } from './schedule';

function wholeDay(day: CivilDay): DateArray {
  const { year, month, date } = dateParts(day);
  return [year, month, date];
}

/** Observances as all-day events, which keep their date in every time zone. */
export function toIcsFile(
  calendarName: string,
  observances: readonly Observance[],
  describe: (observance: Observance) => { title: string; description: string },
): string {
  const { error, value } = createEvents(
    observances.map((observance) => ({
      ...describe(observance),
      // A steady id and a rising sequence let a later file move an event instead of doubling it.
      uid: `${observance.id}-${observance.turn}@parvadeep`,
      sequence: Math.floor(Date.now() / MINUTE),
      start: wholeDay(observance.from),
      end: wholeDay(observance.to + 1),
      transp: 'TRANSPARENT',
    })),
    { calName: calendarName, productId: 'parvadeep' },
  );
  if (!value) throw error;
  return value;
}
