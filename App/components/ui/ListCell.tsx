import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The cell of every FlashList. A row's size can arrive after a filter has removed that row, and
 * FlashList then throws; so a size reaches it only for the row that the cell still shows.
 */
export function ListCell({ index, onLayout, ...rest }: ViewProps & { index: number }) {
  const shownIndex = useRef<number>(undefined);
  useLayoutEffect(() => {
    shownIndex.current = index;
    return () => void (shownIndex.current = undefined);
  }, [index]);
  return <View {...rest} onLayout={(event) => shownIndex.current === index && onLayout?.(event)} />;
}
