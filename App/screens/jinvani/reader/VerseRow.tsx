import { StyleSheet, View } from 'react-native';

import { convertScript } from '@domain/jinvani/letters/convert';
import { excerptOf, type RecitalRow } from '@domain/jinvani/recital';
import { meaningIn } from '@domain/jinvani/text';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { useIsBookmarked } from '@/state/readingStore';
import { corners, gaps } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { Flourish } from './Flourish';
import type { Typesetting } from './useTypesetting';
import { VerseLines } from './VerseLines';

const MEANING_SCALE = 0.75;
const SMALLEST_MEANING = 14;

interface VerseRowProps {
  row: RecitalRow;
  typesetting: Typesetting;
  onPress: (row: RecitalRow) => void;
}

export function VerseRow({ row, typesetting, onPress }: VerseRowProps) {
  const { script, size, maxScale, meaningLanguage } = typesetting;
  const { verse } = row;
  const colors = useColors();
  const isBookmarked = useIsBookmarked(excerptOf(row));
  const meaning = meaningLanguage && meaningIn(verse.meaning, meaningLanguage);
  return (
    <View>
      {verse.opensSection && verse.sectionTitle ? (
        <AppText
          role="heading"
          variant="heading"
          color="brand"
          align="center"
          size={size}
          maxScale={maxScale}
          style={styles.section}
        >
          {convertScript(verse.sectionTitle, script)}
        </AppText>
      ) : null}
      <Tappable
        onPress={() => onPress(row)}
        style={styles.verse}
        // A finger that lands in order to scroll must not flash the verse.
        unstable_pressDelay={100}
        pressedStyle={{ backgroundColor: colors.tint }}
        testID={`verse-${verse.position}`}
      >
        <Flourish>
          {isBookmarked && <Icon name="bookmark" size={16} />}
          <AppText variant="label" color="brand" size={Math.max(14, size / 2)} maxScale={maxScale}>
            {verse.label}
          </AppText>
        </Flourish>
        <VerseLines text={verse.text} typesetting={typesetting} />
        {meaning ? (
          <View
            style={[styles.meaning, { backgroundColor: colors.inset, borderColor: colors.line }]}
          >
            <AppText
              color="inkSoft"
              size={Math.max(SMALLEST_MEANING, size * MEANING_SCALE)}
              maxScale={maxScale}
              testID="meaning"
            >
              {meaning}
            </AppText>
          </View>
        ) : null}
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: gaps.lg, paddingTop: gaps.lg },
  verse: { paddingHorizontal: gaps.md, paddingVertical: gaps.sm, gap: gaps.xs },
  meaning: { padding: gaps.md, borderRadius: corners.field, borderWidth: 1 },
});
