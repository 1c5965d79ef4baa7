import { useMemo, useState, type ReactNode } from 'react';
import { Animated, PanResponder } from 'react-native';

import { useReducedMotion } from '@/hooks/useReducedMotion';

const STARTS_AT = 12;
const TURNS_AT = 48;

/** Turns a page by a sideways swipe: 1 is onward. `onTurn` must stay the same during a swipe. */
export function Swipeable(props: { onTurn: (by: number) => void; children: ReactNode }) {
  const { onTurn, children } = props;
  const [shift] = useState(() => new Animated.Value(0));
  const isStill = useReducedMotion();
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
          Math.abs(dx) > STARTS_AT && Math.abs(dx) > 2 * Math.abs(dy),
        onPanResponderTerminationRequest: () => false,
        onPanResponderMove: (_, { dx }) => shift.setValue(isStill ? 0 : dx / 3),
        onPanResponderEnd(_, { dx }) {
          shift.setValue(0);
          if (Math.abs(dx) > TURNS_AT) onTurn(dx < 0 ? 1 : -1);
        },
      }),
    [onTurn, shift, isStill],
  );
  return (
    <Animated.View {...panHandlers} style={{ transform: [{ translateX: shift }] }}>
      {children}
    </Animated.View>
  );
}
