import { z } from 'zod';

import { createStoredState } from '@/services/storage/storedState';
import { calendarPlaceSchema, homePlaceSchema } from '@domain/panchang/place';
import { reckonings } from '@domain/panchang/lunarMonth';
import { noReminders, reminderChoicesSchema } from '@domain/panchang/reminders';
import { traditionIds } from '@domain/panchang/traditions';

export const useCalendarStore = createStoredState({
  name: 'calendar',
  scope: 'device',
  schema: z.object({
    /** What the user chose. It holds only while it suits their sect. */
    tradition: z.enum(traditionIds).nullable(),
    /** Null is Mumbai. */
    calendarPlace: calendarPlaceSchema.nullable(),
    homePlace: homePlaceSchema.nullable(),
    /** Null follows the language. */
    reckoning: z.enum(reckonings).nullable(),
    reminders: reminderChoicesSchema,
  }),
  initial: {
    tradition: null,
    calendarPlace: null,
    homePlace: null,
    reckoning: null,
    reminders: noReminders,
  },
});
