import { View, type ViewStyle } from 'react-native';

import { tones } from '@/theme/colors';
import { useColors } from '@/theme/useColors';
import type { Observance } from '@domain/panchang/observances/schedule';

import { groupOf, kindLooks } from './kindLooks';

// Each differs in shape as well as colour, for eyes that cannot tell the colours apart.
const shapes = {
  parv: { width: 14, height: 5, borderRadius: 3 },
  kalyanak: { width: 6, height: 6, borderRadius: 3 },
  acharya_tithi: { width: 5, height: 5, transform: [{ rotate: '45deg' }] },
} satisfies Record<string, ViewStyle>;

export const markedKinds = ['parv', 'kalyanak', 'acharya_tithi'] as const;

export const marksOf = (observances: readonly Observance[]) =>
  markedKinds.filter((mark) => observances.some(({ kind }) => groupOf(kind) === mark));

export function DayMark({ kind }: { kind: keyof typeof shapes }) {
  const backgroundColor = useColors()[tones[kindLooks[kind].tone].ink];
  return <View style={[shapes[kind], { backgroundColor }]} />;
}
