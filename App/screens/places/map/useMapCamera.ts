import { useCallback, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { dragged, pinched, type Camera, type Size } from '@domain/geo/mapView';

const GLIDE = { duration: 220 };

/**
 * `live` follows the fingers on the UI thread, and only moves what is already drawn. The map is
 * drawn again, for `settled`, when they lift.
 */
export function useMapCamera(start: Camera, { width, height }: Size) {
  const [settled, setSettled] = useState(start);
  const live = useSharedValue(start);

  const glideTo = useCallback(
    ({ x, y, zoom }: Camera) => {
      const from = live.get();
      if (from.x === x && from.y === y && from.zoom === zoom) return;
      const target = { x, y, zoom };
      live.set(
        withTiming(target, GLIDE, (hasArrived) => {
          if (hasArrived) scheduleOnRN(setSettled, target);
        }),
      );
    },
    [live],
  );

  const gesture = useMemo(() => {
    const settle = () => {
      'worklet';
      scheduleOnRN(setSettled, { ...live.get() });
    };
    return Gesture.Simultaneous(
      Gesture.Pan()
        .averageTouches(true)
        .onChange(({ changeX, changeY }) => live.set(dragged(live.get(), changeX, changeY)))
        .onEnd(settle),
      Gesture.Pinch()
        .onChange(({ scaleChange, focalX, focalY }) =>
          live.set(pinched(live.get(), scaleChange, focalX - width / 2, focalY - height / 2)),
        )
        .onEnd(settle),
    );
  }, [live, width, height]);

  return { settled, live, glideTo, gesture };
}
