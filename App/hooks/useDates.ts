import { formatInstant } from '@/i18n/dates';
import { formatShortTime, formatTime } from '@/i18n/times';
import { useLanguage } from '@/state/settingsStore';

/** Instants in the user's language. The zone is India's, unless a time is given another. */
export function useDates() {
  const language = useLanguage();
  const withMonth = (month: 'long' | 'short') => (instant: number) =>
    formatInstant(instant, language, { day: 'numeric', month, year: 'numeric' });
  const date = withMonth('long');
  const time = (instant: number, zone?: string) => formatTime(instant, language, zone);
  return {
    date,
    shortDate: withMonth('short'),
    time,
    shortTime: (instant: number, zone?: string) => formatShortTime(instant, language, zone),
    dateTime: (instant: number) => `${date(instant)}, ${time(instant)}`,
  };
}
