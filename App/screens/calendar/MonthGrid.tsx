import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useCalendarWords } from '@/hooks/calendar/useCalendarWords';
import { gaps } from '@/theme/metrics';
import type { Almanac } from '@domain/panchang/almanac';
import { daysIn, weekdayOf, type CivilDay, type DayRange } from '@domain/panchang/civilDay';
import type { Observance } from '@domain/panchang/observances/schedule';

import { DayCell } from './DayCell';
import { useOpenDay } from './useOpenDay';

interface MonthGridProps {
  month: DayRange;
  almanac: Almanac;
  observances: readonly Observance[];
  today: CivilDay;
}

export function MonthGrid({ month, almanac, observances, today }: MonthGridProps) {
  const words = useCalendarWords();
  const openDay = useOpenDay();
  const sundays = daysIn({ from: month.from - weekdayOf(month.from), to: month.to }).filter(
    (day) => weekdayOf(day) === 0,
  );
  return (
    <Card gap="none" style={styles.card} testID="month-grid">
      <View aria-hidden style={[styles.week, styles.heads]}>
        {words
          .t('weekdays')
          .split(' ')
          .map((weekday) => (
            <AppText
              key={weekday}
              variant="tiny"
              color="inkSoft"
              align="center"
              style={styles.column}
            >
              {weekday}
            </AppText>
          ))}
      </View>
      {sundays.map((sunday) => (
        <View key={sunday} style={styles.week}>
          {daysIn({ from: sunday, to: sunday + 6 }).map((day) =>
            day < month.from || day > month.to ? (
              <View key={day} style={styles.column} />
            ) : (
              <DayCell
                key={day}
                kept={almanac.day(day)}
                observances={observances.filter(({ from, to }) => from <= day && day <= to)}
                isToday={day === today}
                words={words}
                onPress={() => openDay(day)}
              />
            ),
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Wider than the page's padding allows, so that each day is a full thumb wide on a small phone.
  card: { marginHorizontal: -gaps.lg, paddingHorizontal: 5, paddingVertical: gaps.md },
  week: { flexDirection: 'row' },
  heads: { paddingBottom: gaps.xs },
  column: { flex: 1 },
});
