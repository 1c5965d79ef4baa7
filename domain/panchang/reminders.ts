import { z } from 'zod';
import { MINUTE } from '../core/clock';
import type { Almanac } from './almanac';
import type { CivilDay } from './civilDay';
import { dailyTimesOn } from './dailyTimes';
import type { Observance } from './observances/schedule';
import type { Site } from './place';
import { instantAt, wallClock } from './zone';

export const eveningHours = [17, 19, 21] as const;
export const sunsetLeads = [30, 48, 60] as const;

export const reminderChoicesSchema = z.object({
  parvaTithis: z.boolean(),
  festivals: z.boolean(),
  eveningHour: z.literal(eveningHours),
  sunset: z.boolean(),
  minutesBeforeSunset: z.literal(sunsetLeads),
});
export type ReminderChoices = z.infer<typeof reminderChoicesSchema>;

export const noReminders: ReminderChoices = {
  parvaTithis: false,
  festivals: false,
  eveningHour: 19,
  sunset: false,
  minutesBeforeSunset: 48,
};

export const wantsReminders = ({ parvaTithis, festivals, sunset }: ReminderChoices): boolean =>
  parvaTithis || festivals || sunset;

export type Reminder = { at: number } & (
  | { kind: 'eve'; day: CivilDay; festivals: Observance[] }
  | { kind: 'sunset'; day: CivilDay; sunset: number }
  /** The last of a plan: asks for the app to be opened, so that reminders never stop unannounced. */
  | { kind: 'renew' }
);

/** iOS keeps only the 64 soonest of an app's pending notifications. */
export const MOST_REMINDERS = 64;
const FURTHEST_DAYS = 180;

export interface ReminderSetting {
  almanac: Almanac;
  choices: ReminderChoices;
  /** The user's own place. Without one there are no sunset reminders. */
  place: Site | null;
  zone: string;
  now: number;
}

/** The reminders to schedule from now on, soonest first. */
export function planReminders({ almanac, choices, place, zone, now }: ReminderSetting): Reminder[] {
  const today = wallClock(now, zone).day;
  const lastDay = today + (choices.sunset && place ? MOST_REMINDERS : FURTHEST_DAYS);
  const observances = choices.festivals ? almanac.observancesIn({ from: today, to: lastDay }) : [];
  const plan: Reminder[] = [];

  for (let day = today; day < lastDay; day++) {
    const sunset = choices.sunset && place && dailyTimesOn(day, place)?.sunset;
    if (sunset) {
      plan.push({ kind: 'sunset', day, sunset, at: sunset - choices.minutesBeforeSunset * MINUTE });
    }
    const festivals = observances.filter(({ kind, from }) => kind === 'parv' && from === day + 1);
    if (festivals.length > 0 || (choices.parvaTithis && almanac.day(day + 1).isParva)) {
      const at = instantAt(day, choices.eveningHour * 60, zone);
      plan.push({ kind: 'eve', day: day + 1, festivals, at });
    }
  }

  const soonest = plan
    .filter(({ at }) => at > now)
    .sort((one, other) => one.at - other.at)
    .slice(0, MOST_REMINDERS - 1);
  const last = soonest[soonest.length - 1];
  return last ? [...soonest, { kind: 'renew', at: last.at + MINUTE }] : [];
}
