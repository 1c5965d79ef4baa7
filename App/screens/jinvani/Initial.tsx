import { StyleSheet, View } from 'react-native';

import { initialIn } from '@domain/jinvani/letters/names';
import type { TextLabel } from '@domain/jinvani/text';

import { AppText } from '@/components/ui/AppText';
import { useReadingScript } from '@/state/readerStore';
import { corners } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

/** The first syllable of a title, as an ornament by which the eye finds a text again. */
export function Initial({ text }: { text: TextLabel }) {
  const script = useReadingScript();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: useColors().tint }]}>
      <AppText variant="reading" color="brand" size={script === 'tamil' ? 15 : 23} maxScale={1}>
        {initialIn(text, script)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 48,
    height: 48,
    paddingTop: 4,
    borderRadius: corners.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
