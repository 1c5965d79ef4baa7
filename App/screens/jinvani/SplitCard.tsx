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

export const LEAST_CARD_HEIGHT = 74;

export function SplitCard({ children, onPress, ornament, aside, error, testID }: SplitCardProps) {
  const isLargeText = useLargeText();
  return (
    <Card gap="none" style={styles.card}>
      <Tappable onPress={onPress} style={styles.main} testID={testID}>
        {!isLargeText && ornament}
        <View style={styles.words}>{children}</View>
      </Tappable>
      {aside && isLargeText ? <View style={[styles.under, styles.controls]}>{aside}</View> : aside}
      {error ? (
        <View style={styles.under}>
          <ErrorNotice error={error} />
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: LEAST_CARD_HEIGHT,
    padding: gaps.xs,
    borderRadius: corners.field,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
  },
  main: {
    flexGrow: 1,
    flexBasis: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.xs,
    padding: gaps.xs,
  },
  words: { flex: 1, paddingHorizontal: gaps.xs },
  under: { width: '100%' },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
});
