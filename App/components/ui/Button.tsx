import { ActivityIndicator, StyleSheet } from 'react-native';

import { useLargeText } from '@/hooks/useTextScale';
import type { ColorName } from '@/theme/colors';
import { corners, gaps } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

type Kind = 'filled' | 'outline' | 'ghost' | 'danger';
type Look = { ink: ColorName; pressed: ColorName; ground?: ColorName; edge?: ColorName };

const looks: Record<Kind, Look> = {
  filled: { ink: 'onAction', ground: 'action', pressed: 'actionPressed' },
  outline: { ink: 'brand', edge: 'fieldLine', pressed: 'tint' },
  ghost: { ink: 'brand', pressed: 'tint' },
  danger: { ink: 'bad', edge: 'bad', pressed: 'badTint' },
};

export interface ButtonProps extends Omit<TappableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  kind?: Kind;
  icon?: IconName;
  busy?: boolean;
  /** Less padding, for a button inside a row or a card. */
  compact?: boolean;
}

export function Button(props: ButtonProps) {
  const { label, onPress, kind = 'filled', icon, busy, compact, disabled, style, ...rest } = props;
  const colors = useColors();
  const isLargeText = useLargeText();
  const { ink, ground, edge, pressed } = looks[kind];
  return (
    <Tappable
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.pill,
        compact || isLargeText ? styles.compact : styles.roomy,
        ground && { backgroundColor: colors[ground] },
        edge && { borderWidth: 1, borderColor: colors[edge] },
        busy && styles.busy,
        style,
      ]}
      pressedStyle={{ backgroundColor: colors[pressed], transform: [{ scale: 0.98 }] }}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {icon && !busy && !isLargeText && <Icon name={icon} color={ink} size={20} />}
      <AppText variant="strong" color={ink} align="center">
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gaps.xs + 2,
    maxWidth: '100%',
    paddingVertical: gaps.xs,
    // A pill on one line, and still clear of its label when that wraps.
    borderRadius: corners.card,
  },
  roomy: { minHeight: 54, paddingHorizontal: gaps.xl },
  compact: { paddingHorizontal: gaps.md },
  busy: { opacity: 0.8 },
});
