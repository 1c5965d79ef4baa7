import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Inline } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { corners, TOUCH_TARGET } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

interface StepperProps {
  steps: readonly number[];
  value: number;
  onChange: (value: number) => void;
  /** Written before the minus and the plus. */
  mark?: string;
  labels: { less: string; more: string };
  testID: string;
}

const ends = [
  { end: 'less', sign: '−', by: -1, size: 16 },
  { end: 'more', sign: '+', by: 1, size: 20 },
] as const;

export function Stepper({ steps, value, onChange, mark = '', labels, testID }: StepperProps) {
  const colors = useColors();
  return (
    <Inline
      gap="none"
      style={[styles.pill, { backgroundColor: colors.card, borderColor: colors.line }]}
    >
      {ends.map(({ end, sign, by, size }) => {
        const next = steps[steps.indexOf(value) + by];
        return (
          <Tappable
            key={end}
            aria-label={labels[end]}
            disabled={next === undefined}
            onPress={() => onChange(next ?? value)}
            style={styles.end}
            testID={`${testID}-${end}`}
          >
            <AppText variant="strong" color="brand" size={mark ? size : 24} maxScale={1.2}>
              {mark + sign}
            </AppText>
          </Tappable>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: corners.pill, borderWidth: 1 },
  end: { width: TOUCH_TARGET + 4, alignItems: 'center', justifyContent: 'center' },
});
