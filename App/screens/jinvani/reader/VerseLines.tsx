import { StyleSheet, View } from 'react-native';

import type { Script } from '@domain/core/scripts';
import { convertScript } from '@domain/jinvani/letters/convert';

import { AppText } from '@/components/ui/AppText';

import type { Typesetting } from './useTypesetting';

// At one size, Merriweather's and Tamil's letters look larger than the others and run much wider.
const opticalScale: Partial<Record<Script, number>> = { latin: 0.9, tamil: 0.9 };

/** A line of two halves breaks, if it must, at the comma where the reciter breathes. */
function halvesOf(line: string): string[] {
  return /^([^,]+,) ([^,]+,?)$/.exec(line)?.slice(1) ?? [line];
}

/** Lines stand a little apart, so that one which wraps still reads as one. */
export function VerseLines({ text, typesetting }: { text: string; typesetting: Typesetting }) {
  const { script, maxScale } = typesetting;
  const size = typesetting.size * (opticalScale[script] ?? 1);
  const lines = convertScript(text, script).split('\n');
  return (
    <View style={{ gap: Math.round(size / 3) }} testID="lines">
      {lines.map((line, index) => (
        <View key={index} style={[styles.line, { columnGap: size / 3 }]}>
          {halvesOf(line).map((half, side) => (
            <AppText
              key={side}
              variant="reading"
              align="center"
              size={size}
              maxScale={maxScale}
              style={styles.half}
            >
              {half}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  half: { maxWidth: '100%' },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
