import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';
import type { NativeScrollEvent } from 'react-native';

// A scroll event lags a frame or two behind. A wider gap means that something else moved the list.
const LAG_POINTS = 24;
// After a stall, or a return from the background, it carries on instead of catching up.
const LONGEST_FRAME_MS = 100;

/** Scrolls at `speed` points a second, rests under a finger, and reports the end of the list. */
export function useAutoScroll(
  list: RefObject<Pick<FlashListRef<number>, 'scrollToOffset'> | null>,
  speed: number,
  onEnd: () => void,
) {
  const seen = useRef({ offset: 0, isAtEnd: false, isHeld: false });

  useEffect(() => {
    if (speed === 0) return;
    // Kept apart from the list's own offset, which is rounded and would swallow a slow pace.
    let wanted = seen.current.offset;
    let lastFrameAt: number | undefined;
    let frame = requestAnimationFrame(function step(now) {
      const { offset, isAtEnd, isHeld } = seen.current;
      if (isAtEnd) return onEnd();
      if (isHeld || Math.abs(offset - wanted) > LAG_POINTS) {
        wanted = offset;
      } else {
        wanted += (speed * Math.min(now - (lastFrameAt ?? now), LONGEST_FRAME_MS)) / 1000;
        list.current?.scrollToOffset({ offset: wanted, animated: false });
      }
      lastFrameAt = now;
      frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [list, onEnd, speed]);

  return {
    noteScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
      seen.current.offset = contentOffset.y;
      seen.current.isAtEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
    },
    hold: () => void (seen.current.isHeld = true),
    release: () => void (seen.current.isHeld = false),
  };
}
