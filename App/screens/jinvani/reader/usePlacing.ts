import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';

// Longer than the 100 ms for which FlashList goes on placing itself. Frames, so that a slow phone
// waits longer.
const STILL_FRAMES = 15;

type PlacedList = Pick<
  FlashListRef<number>,
  'getAbsoluteLastScrollOffset' | 'getFirstItemOffset' | 'getLayout' | 'scrollToOffset'
>;

function offsetOf(list: PlacedList | null, item: number): number | undefined {
  const layout = list?.getLayout(item);
  // Rounded up, since a sliver of the row above would become what the list keeps in place.
  return list && layout ? Math.ceil(list.getFirstItemOffset() + layout.y) : undefined;
}

/**
 * Holds an item at the top until the rows above it have their true heights, or until `letGo`.
 * FlashList's own placing ends on a timer, and a row measured after that shifts the text.
 */
export function usePlacing(list: RefObject<PlacedList | null>, item: number) {
  const [isPlaced, setIsPlaced] = useState(item === 0);
  const heldAt = useRef<number>(undefined);

  useEffect(() => {
    if (isPlaced) return;
    let stillFrames = 0;
    let frame = requestAnimationFrame(function hold() {
      const offset = offsetOf(list.current, item);
      stillFrames = offset === heldAt.current ? stillFrames + 1 : 0;
      heldAt.current = offset;
      if (stillFrames === STILL_FRAMES) return setIsPlaced(true);
      if (offset !== undefined) list.current?.scrollToOffset({ offset, animated: false });
      frame = requestAnimationFrame(hold);
    });
    return () => cancelAnimationFrame(frame);
  }, [isPlaced, item, list]);

  return {
    isPlaced,
    /** A font that comes late moves the item once more, which matters while nobody has scrolled. */
    noteLayout() {
      if (!list.current || heldAt.current === undefined) return;
      const isUnmoved = Math.abs(list.current.getAbsoluteLastScrollOffset() - heldAt.current) < 1;
      if (isUnmoved && offsetOf(list.current, item) !== heldAt.current) setIsPlaced(false);
    },
    letGo() {
      heldAt.current = undefined;
      setIsPlaced(true);
    },
  };
}
