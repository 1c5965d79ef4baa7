import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { View } from 'react-native';

import { useFont } from '@/hooks/useFont';
import { tones, type ColorName, type Tone } from '@/theme/colors';
import { useColors } from '@/theme/useColors';

export type IconName = keyof typeof Ionicons.glyphMap;

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

/** Only decoration: the control or the text beside it carries the label. */
export const Icon = memo(function Icon(props: {
  name: IconName;
  color?: ColorName;
  size?: number;
}) {
  const { name, color = 'brand', size = 22 } = props;
  const colors = useColors();
  // Left to the library, every icon would wait for the font by itself.
  const font = useFont('ionicons');
  return (
    <View aria-hidden style={[centred, { width: size, height: size }]}>
      {font && <Ionicons name={name} size={size} color={colors[color]} />}
    </View>
  );
});

export function IconDisc(props: { name: IconName; tone?: Tone; size?: number }) {
  const { name, tone = 'brand', size = 44 } = props;
  const backgroundColor = useColors()[tones[tone].ground];
  return (
    <View style={[centred, { width: size, height: size, borderRadius: size / 2, backgroundColor }]}>
      <Icon name={name} color={tones[tone].ink} size={size / 2} />
    </View>
  );
}
