import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { corners } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

const bar = { height: 8, borderRadius: corners.pill };

export function ProgressBar(props: { label: string; fraction: number; color?: ColorName }) {
  const { label, fraction, color = 'brand' } = props;
  const colors = useColors();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[bar, { backgroundColor: colors.line }]}
    >
      <View style={[bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}
