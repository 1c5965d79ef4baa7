import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { corners, TOUCH_TARGET } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: IconName;
  /** Read aloud in place of the picture. */
  label: string;
  color?: ColorName;
  /** Without the disc behind it. */
  bare?: boolean;
}

export function IconButton({ icon, label, color, bare, style, ...rest }: IconButtonProps) {
  const colors = useColors();
  const disc = { backgroundColor: colors.card, borderColor: colors.line, borderWidth: 1 };
  return (
    <Tappable aria-label={label} style={[styles.round, !bare && disc, style]} {...rest}>
      <Icon name={icon} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  round: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: corners.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
