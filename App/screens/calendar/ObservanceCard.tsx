import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Inline, Stack } from '@/components/ui/Stack';
import { useCalendarWords } from '@/hooks/calendar/useCalendarWords';
import { useLargeText } from '@/hooks/useTextScale';
import { tones } from '@/theme/colors';
import { corners, gaps } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';
import type { Almanac } from '@domain/panchang/almanac';
import { dateParts, type CivilDay } from '@domain/panchang/civilDay';
import type { Observance } from '@domain/panchang/observances/schedule';

import { kindLooks } from './kindLooks';
import { useOpenDay } from './useOpenDay';

export interface ObservedDay {
  day: CivilDay;
  /** The foremost first. */
  observances: Observance[];
}

/** Gathers observances under their first day, or under `earliest` if they are running by then. */
export function byFirstDay(observances: readonly Observance[], earliest: CivilDay): ObservedDay[] {
  const days: ObservedDay[] = [];
  for (const observance of observances) {
    const day = Math.max(observance.from, earliest);
    const last = days.at(-1);
    if (last?.day === day) last.observances.push(observance);
    else days.push({ day, observances: [observance] });
  }
  return days;
}

interface ObservanceCardProps extends ObservedDay {
  almanac: Almanac;
  today: CivilDay;
  testID?: string;
}

export function ObservanceCard(props: ObservanceCardProps) {
  const { day, observances, almanac, today, testID = 'observed-day' } = props;
  const words = useCalendarWords();
  const colors = useColors();
  const isLargeText = useLargeText();
  const openDay = useOpenDay();
  const { ink, ground } = tones[kindLooks[observances[0]?.kind ?? 'parv'].tone];
  const { year, date } = dateParts(day);
  const inThisYear = isLargeText ? words.weekdayAndDate : words.weekday;
  const when = [
    day >= today && day - today < 100 && words.howSoon(day - today),
    year === dateParts(today).year ? inThisYear(day) : words.fullDate(day),
  ];
  return (
    <Card onPress={() => openDay(day)} style={styles.card} testID={testID}>
      <Inline gap="md" align="flex-start">
        {!isLargeText && (
          <Stack gap="none" style={[styles.date, { backgroundColor: colors[ground] }]}>
            <AppText variant="title" maxScale={1.15} color={ink}>
              {date}
            </AppText>
            <AppText variant="tiny" color={ink}>
              {words.shortMonth(day)}
            </AppText>
          </Stack>
        )}
        <Stack gap="none" fill>
          <AppText variant="label" color="brand">
            {when.filter(Boolean).join(' · ')}
          </AppText>
          {observances.map((observance) => (
            <Inline key={observance.id} gap="xs" align="flex-start" style={styles.title}>
              {observances.length > 1 && (
                <AppText aria-hidden variant="strong" color="brand" style={styles.bullet}>
                  •
                </AppText>
              )}
              <AppText variant="strong" maxScale={1.8}>
                {[words.title(observance), words.span(observance, today)]
                  .filter(Boolean)
                  .join(' · ')}
              </AppText>
            </Inline>
          ))}
          <AppText variant="caption" color="inkSoft">
            {words.lunarDate(almanac.day(day))}
          </AppText>
        </Stack>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: gaps.md },
  date: {
    minWidth: 58,
    minHeight: 66,
    paddingHorizontal: 4,
    borderRadius: corners.small + 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: { paddingVertical: 2 },
  bullet: { flexShrink: 0 },
});
