import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corners, gaps, type Gap } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { Tappable, type TappableProps } from './Tappable';

interface CardProps extends Omit<TappableProps, 'children'> {
  children: ReactNode;
  gap?: Gap;
  /** On the hero gradient, with `onHero` text. At most one a screen. */
  hero?: boolean;
  selected?: boolean;
}

/** With `onPress` the whole card is one control, so it must hold no other. */
export function Card({ children, gap = 'sm', hero, selected, style, ...rest }: CardProps) {
  const colors = useColors();
  const look = [
    styles.card,
    { gap: gaps[gap], backgroundColor: colors.card, borderColor: colors.line },
    hero && { backgroundColor: colors.heroFrom, borderWidth: 0 },
    selected && { backgroundColor: colors.tint, borderColor: colors.brand },
    style,
  ];
  const content = (
    <>
      {hero && (
        <LinearGradient
          colors={[colors.heroFrom, colors.heroTo]}
          start={[0, 0]}
          end={[1, 1]}
          style={[StyleSheet.absoluteFill, styles.behind]}
        />
      )}
      {children}
    </>
  );

  return rest.onPress ? (
    <Tappable style={look} {...rest}>
      {content}
    </Tappable>
  ) : (
    <View style={look} testID={rest.testID}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  behind: { zIndex: -1 },
  card: { borderRadius: corners.card, borderWidth: 1, padding: gaps.lg, overflow: 'hidden' },
});
