import { useEffect, useRef } from 'react';

import { formatTime } from '@/i18n/times';
import { scheduleReminders } from '@/services/calendar/reminders';
import { phoneZone } from '@/services/calendar/whereabouts';
import type { LocalNotification } from '@/services/device/types';
import { useCalendarStore } from '@/state/calendarStore';
import type { Almanac } from '@domain/panchang/almanac';
import { toIsoDate } from '@domain/panchang/civilDay';
import type { HomePlace } from '@domain/panchang/place';
import { planReminders, type Reminder } from '@domain/panchang/reminders';

import { useAlmanac } from './useAlmanac';
import { useCalendarWords, type CalendarWords } from './useCalendarWords';
import { useReminderPermission } from './useReminderPermission';
import { useHomePlace, useToday } from './useToday';

function notificationOf(
  reminder: Reminder,
  almanac: Almanac,
  place: HomePlace | null,
  words: CalendarWords,
): LocalNotification {
  const { t, language } = words;
  const { at } = reminder;
  if (reminder.kind === 'renew') {
    return { at, title: t('reminders.title'), body: t('reminders.renew'), link: 'calendar' };
  }
  const link = `calendar/${toIsoDate(reminder.day)}`;
  if (reminder.kind === 'sunset') {
    const time = formatTime(reminder.sunset, language, place?.zone);
    const body = t('reminders.sunsetBody', { place: place && words.place(place) });
    return { at, title: t('reminders.sunsetAt', { time }), body, link };
  }
  const tithi = words.lunarDate(almanac.day(reminder.day));
  const name = reminder.festivals.map(words.title).join(', ') || tithi;
  const body = `${words.weekdayAndDate(reminder.day)} · ${tithi}`;
  return { at, title: t('reminders.tomorrow', { name }), body, link };
}

/** Schedules the chosen reminders afresh at each launch, and whenever what they rest on changes. */
export function useReminderScheduling(): void {
  const choices = useCalendarStore((store) => store.reminders);
  const place = useHomePlace();
  const today = useToday();
  const almanac = useAlmanac(today);
  const words = useCalendarWords();
  const { isWanted, isAllowed } = useReminderPermission();
  const hasScheduled = useRef(false);

  useEffect(() => {
    if (isAllowed === undefined || !(isWanted || hasScheduled.current)) return;
    hasScheduled.current = isWanted;
    const zone = place?.zone ?? phoneZone();
    const plan = planReminders({ almanac, choices, place, zone, now: Date.now() });
    const schedule = plan.map((reminder) => notificationOf(reminder, almanac, place, words));
    scheduleReminders(schedule).catch(console.warn);
  }, [almanac, choices, place, words, today, isWanted, isAllowed]);
}
