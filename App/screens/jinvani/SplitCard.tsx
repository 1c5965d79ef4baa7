import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/Notice';
import { Tappable } from '@/components/ui/Tappable';
import { useLargeText } from '@/hooks/useTextScale';
import { corners, gaps } from '@/theme/metrics';

interface SplitCardProps {
  children: ReactNode;
  onPress: () => void;
  ornament?: ReactNode;
  /** Controls of its own, beside the part that opens or, in large text, under it. */
  aside?: ReactNode;
  error?: unknown;
  testID: string;
}

export function SplitCard({ children, onPress, ornament, aside, error, testID }: SplitCardProps) {
  const isLargeText = useLargeText();
  return (
    <Card gap="none" style={styles.card}>
      <View style={!isLargeText && styles.beside}>
        <Tappable
          onPress={onPress}
          style={[styles.main, !isLargeText && styles.fill]}
          testID={testID}
        >
          {!isLargeText && ornament}
          <View style={styles.words}>{children}</View>
        </Tappable>
        {aside ? <View style={styles.aside}>{aside}</View> : null}
      </View>
      {error ? <ErrorNotice error={error} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: gaps.xs, borderRadius: corners.field },
  beside: { flexDirection: 'row' },
  fill: { flex: 1 },
  main: { flexDirection: 'row', alignItems: 'center', gap: gaps.xs, padding: gaps.xs },
  words: { flex: 1, paddingHorizontal: gaps.xs },
  aside: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
});
