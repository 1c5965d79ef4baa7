import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import type { CalendarWords } from '@/hooks/calendar/useCalendarWords';
import { corners } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';
import { dateParts, toIsoDate } from '@domain/panchang/civilDay';
import type { KeptDay } from '@domain/panchang/keptDay';
import type { Observance } from '@domain/panchang/observances/schedule';
import { countTithi, nearestTithi, type NamedTithi } from '@domain/panchang/tithi';

import { DayMark, marksOf } from './DayMark';

/** Almanacs number Amavasya 30. */
const numberOf = ({ paksha, tithi }: NamedTithi) =>
  paksha === 'krishna' && tithi === 15 ? 30 : tithi;

/** Such as "S 8", with a lost tithi "7/8", and on the spare day of a doubled one "S 8+". */
function shortTithi(kept: KeptDay, { t }: CalendarWords): string {
  const { lost } = kept;
  const spare = kept.keptInsteadOn === null ? '' : '+';
  if (!lost) return `${t(`pakshaLetter.${kept.paksha}`)} ${numberOf(kept)}${spare}`;
  const own = countTithi(0, kept);
  return (nearestTithi(lost, own) < own ? [lost, kept] : [kept, lost]).map(numberOf).join('/');
}

interface DayCellProps {
  kept: KeptDay;
  observances: readonly Observance[];
  isToday: boolean;
  words: CalendarWords;
  onPress: () => void;
}

export function DayCell({ kept, observances, isToday, words, onPress }: DayCellProps) {
  const colors = useColors();
  const spoken = [
    isToday && words.t('today'),
    words.weekdayAndDate(kept.day),
    words.lunarDate(kept),
    kept.isParva && words.t('kind.parva_tithi'),
    ...observances.filter(({ kind }) => kind !== 'parva_tithi').map(words.title),
    words.tithiNote(kept),
  ];
  return (
    <Tappable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.target}
      testID={`day-${toIsoDate(kept.day)}`}
    >
      <View
        style={[
          styles.face,
          kept.isParva && { backgroundColor: colors.tint },
          isToday && { borderColor: colors.brand },
        ]}
      >
        <AppText variant="strong" size={16} maxScale={1.5} selectable={false}>
          {dateParts(kept.day).date}
        </AppText>
        <AppText
          variant="tiny"
          align="center"
          color={kept.isParva ? 'brand' : 'inkSoft'}
          selectable={false}
        >
          {shortTithi(kept, words)}
        </AppText>
        <View style={styles.marks}>
          {marksOf(observances).map((kind) => (
            <DayMark key={kind} kind={kind} />
          ))}
        </View>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, minWidth: 0 },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    margin: 1,
    paddingVertical: 2,
    borderRadius: corners.small - 2,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  marks: { flexDirection: 'row', alignItems: 'center', gap: 3, height: 9 },
});
