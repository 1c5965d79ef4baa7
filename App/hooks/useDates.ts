import { formatInstant } from '@/i18n/dates';
import { useLanguage } from '@/state/settingsStore';

const date = { day: 'numeric', month: 'long', year: 'numeric' } as const;
const time = { hour: 'numeric', minute: '2-digit' } as const;

/** Instants in the user's language. The zone is India's unless another is given. */
export function useDates() {
  const language = useLanguage();
  const styled = (style: Intl.DateTimeFormatOptions) => (instant: number, zone?: string) =>
    formatInstant(instant, language, style, zone);
  return {
    date: styled(date),
    shortDate: styled({ ...date, month: 'short' }),
    time: styled(time),
    dateTime: styled({ ...date, ...time }),
  };
}
