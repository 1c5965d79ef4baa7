import { useCalendarPlace } from '@/hooks/calendar/useCalendarChoices';
import { useCalendarWords } from '@/hooks/calendar/useCalendarWords';
import { useHomePlace } from '@/hooks/calendar/useToday';
import { useDates } from '@/hooks/useDates';
import { townName } from '@domain/geo/town';
import { dailyTimesOn, pachchakkhans } from '@domain/panchang/dailyTimes';
import type { KeptDay } from '@domain/panchang/keptDay';
import { fullTithiName, karanaName, nakshatraName, yogaName } from '@domain/panchang/names';
import { karanaAt, panchangOn, yogaAt, type Limb } from '@domain/panchang/panchang';
import { nameTithi, type NamedTithi } from '@domain/panchang/tithi';
import { traditions, type TraditionId } from '@domain/panchang/traditions';
import { wallClock } from '@domain/panchang/zone';

export interface DayFact {
  id: string;
  label: string;
  value: string;
  detail?: string;
}

/** A day's panchang and times in words, for its screen and for sharing. */
export function useDayFacts(kept: KeptDay, tradition: TraditionId) {
  const words = useCalendarWords();
  const { t, language } = words;
  const { time } = useDates();
  const home = useHomePlace();
  const calendarPlace = useCalendarPlace();
  const city = townName(calendarPlace, language);
  const site = home ?? calendarPlace;
  const { dawn, ...chief } = panchangOn(kept.day, site);
  const sky = { ...chief, yoga: yogaAt(dawn), karana: karanaAt(dawn) };
  const ownTithi = nameTithi(sky.tithi.number - 1);

  function until({ endsAt }: Limb): string {
    const { day } = wallClock(endsAt, site.zone);
    const values = { time: time(endsAt, site.zone), weekday: words.weekday(day) };
    return t(day === kept.day ? 'day.until' : 'day.untilLater', values);
  }

  const limb = (id: 'tithi' | 'nakshatra' | 'yoga' | 'karana', value: string): DayFact => ({
    id,
    label: t(`limb.${id}`),
    value,
    detail: until(sky[id]),
  });

  const nakshatra = kept.published?.nakshatra ?? sky.nakshatra.number;
  const { vir, vikram, vikramGujarat } = kept.samvats;
  const panchang: DayFact[] = [
    limb('tithi', fullTithiName(ownTithi, language)),
    {
      ...limb('nakshatra', nakshatraName(nakshatra, language)),
      ...(nakshatra !== sky.nakshatra.number && { detail: undefined }),
    },
    limb('yoga', yogaName(sky.yoga.number, language)),
    limb('karana', karanaName(sky.karana.number, language)),
    { id: 'vir', label: t('limb.vir'), value: `${vir}` },
    {
      id: 'vikram',
      label: t('limb.vikram'),
      value: `${language === 'gu' ? vikramGujarat : vikram}`,
      detail:
        language !== 'gu' && vikram !== vikramGujarat
          ? t('limb.inGujarat', { year: vikramGujarat })
          : undefined,
    },
  ];

  const daily = home && dailyTimesOn(kept.day, home);
  const times =
    daily &&
    (['sunrise', ...pachchakkhans, 'sunset'] as const).map((id): DayFact => ({
      id,
      label: t(`time.${id}`),
      value: time(daily[id], site.zone),
    }));

  /** Why the tithi that is kept is not the one at the user's own sunrise. */
  function whyTithisDiffer(): string | null {
    const isKept = ({ paksha, tithi }: NamedTithi) =>
      paksha === kept.paksha && tithi === kept.tithi;
    if (isKept(ownTithi)) return null;
    const values = {
      own: fullTithiName(ownTithi, language),
      kept: fullTithiName(kept, language),
      city,
    };
    if (kept.isCorrected) return t('why.published', values);
    if (isKept(kept.atSunrise)) return t('why.place', values);
    return t(traditions[tradition].holdMinutes > 0 ? 'why.sixGhatis' : 'why.parva', values);
  }

  return { panchang, times, why: whyTithisDiffer(), city, place: home && words.place(home) };
}
