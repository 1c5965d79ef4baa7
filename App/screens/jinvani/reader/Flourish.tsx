import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Inline } from '@/components/ui/Stack';
import { useColors } from '@/theme/useColors';

/** Sets a number or an emblem between two rules, as a scribe marks where a verse begins. */
export function Flourish({ children }: { children: ReactNode }) {
  const ink = { backgroundColor: useColors().action };
  const rule = <View style={[styles.rule, ink]} />;
  const diamond = <View style={[styles.diamond, ink]} />;
  return (
    <Inline justify="center" gap="xs">
      {rule}
      {diamond}
      <Inline gap="xs" style={styles.middle}>
        {children}
      </Inline>
      {diamond}
      {rule}
    </Inline>
  );
}

const styles = StyleSheet.create({
  rule: { width: 36, height: 1, opacity: 0.6 },
  diamond: { width: 5, height: 5, transform: [{ rotate: '45deg' }] },
  middle: { paddingHorizontal: 4 },
});
