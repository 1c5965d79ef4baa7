import { type DateArray, createEvents } from 'ics';
import { type CivilDay, dateParts, toIsoDate } from '../civilDay';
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
      // A steady id lets a second import move an event instead of doubling it.
      uid: `${observance.id}-${toIsoDate(observance.movedFrom ?? observance.from)}@parvadeep`,
      sequence: Number(observance.standing === 'published'),
      start: wholeDay(observance.from),
      end: wholeDay(observance.to + 1),
      transp: 'TRANSPARENT',
    })),
    { calName: calendarName, productId: 'parvadeep' },
  );
  if (!value) throw error;
  return value;
}
