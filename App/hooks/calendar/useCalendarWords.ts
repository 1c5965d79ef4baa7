import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatInstant } from '@/i18n/dates';
import { useLanguage } from '@/state/settingsStore';
import { inLanguage, type Language } from '@domain/core/languages';
import { DAY } from '@domain/core/time';
import { townName } from '@domain/geo/town';
import type { CivilDay } from '@domain/panchang/civilDay';
import type { KeptDay } from '@domain/panchang/keptDay';
import type { Reckoning } from '@domain/panchang/lunarMonth';
import { fullMonthName, fullTithiName } from '@domain/panchang/names';
import { lengthOf, type Observance } from '@domain/panchang/observances/schedule';
import type { HomePlace } from '@domain/panchang/place';

import { useReckoning } from './useCalendarChoices';

function calendarWords(t: TFunction<'calendar'>, language: Language, reckoning: Reckoning) {
  // A day's first instant in UTC falls on the same date in India, the formatter's default zone.
  const styled = (style: Intl.DateTimeFormatOptions) => (day: CivilDay) =>
    formatInstant(day * DAY, language, style);
  const month = (kept: KeptDay) => fullMonthName(kept, reckoning, language);
  const weekdayAndDate = styled({ weekday: 'long', day: 'numeric', month: 'long' });

  return {
    t,
    language,
    month,
    weekdayAndDate,
    fullDate: styled({ weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' }),
    date: styled({ day: 'numeric', month: 'long', year: 'numeric' }),
    monthAndYear: styled({ month: 'long', year: 'numeric' }),
    shortMonth: styled({ month: 'short' }),
    weekday: styled({ weekday: 'long' }),

    /** Such as "Pausha Shukla Ashtami". */
    lunarDate: (kept: KeptDay) => `${month(kept)} ${fullTithiName(kept, language)}`,

    /** What a devotee must know of a day whose tithi is lost or doubled. */
    tithiNote(kept: KeptDay): string | null {
      if (kept.lost) return t('day.lost', { tithi: fullTithiName(kept.lost, language) });
      if (kept.keptInsteadOn === null) return null;
      return t('day.doubled', { date: weekdayAndDate(kept.keptInsteadOn) });
    },

    title({ title, standing }: Observance): string {
      const name = inLanguage(title, language);
      return standing === 'expected' ? t('expected', { name }) : name;
    },

    /** "Day 3 of 10" while a parv runs, and "10 days" at other times. */
    span(observance: Observance, on: CivilDay): string | null {
      const length = lengthOf(observance);
      if (length === 1) return null;
      if (on < observance.from || on > observance.to) return t('days', { count: length });
      return t('dayOf', { day: on - observance.from + 1, length });
    },

    howSoon(daysAway: number): string {
      if (daysAway > 1) return t('inDays', { count: daysAway });
      return t(daysAway === 1 ? 'tomorrow' : 'today');
    },

    place({ name, localNames, source }: HomePlace): string {
      if (name === null) return t('place.yourLocation');
      const town = townName({ name, localNames }, language);
      return source === 'device' ? t('place.near', { town }) : town;
    },
  };
}

export type CalendarWords = ReturnType<typeof calendarWords>;

/** The calendar's dates, tithis and observances in the user's language and reckoning. */
export function useCalendarWords(): CalendarWords {
  const { t } = useTranslation('calendar');
  const language = useLanguage();
  const reckoning = useReckoning();
  return useMemo(() => calendarWords(t, language, reckoning), [t, language, reckoning]);
}
