import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useMemo, useRef, useState } from 'react';

import type { Recital, RecitalRow } from '@domain/jinvani/recital';

import { ListCell } from '@/components/ui/ListCell';

import { ClosingRow } from './ClosingRow';
import { OpeningRow } from './OpeningRow';
import { useAutoScroll } from './useAutoScroll';
import { usePlacing } from './usePlacing';
import type { Typesetting } from './useTypesetting';
import { VerseRow } from './VerseRow';

const ROWS_AT_ONCE = 60;

export interface VerseListProps {
  recital: Recital;
  /** Read only when the list mounts; mount it again to move it. */
  startIndex: number;
  typesetting: Typesetting;
  /** In points a second. */
  scrollSpeed: number;
  onReach: (row: RecitalRow) => void;
  onScrolledToEnd: () => void;
  onPressVerse: (row: RecitalRow) => void;
}

/** The top row, unless less than half of what could show of it still does. */
function itemBeingRead(list: FlashListRef<number>, offset: number): number {
  const top = Math.max(list.getFirstVisibleIndex(), 0);
  const layout = list.getLayout(top);
  if (!layout) return top;
  const showing = list.getFirstItemOffset() + layout.y + layout.height - offset;
  return showing < Math.min(layout.height, list.getWindowSize().height) / 2 ? top + 1 : top;
}

/**
 * The list holds only the rows around its start, and grows as it is scrolled. So a long text opens
 * as fast as a short one, and no jump rests on the guessed heights of thousands of verses.
 */
export const VerseList = memo(function VerseList(props: VerseListProps) {
  const { recital, typesetting, scrollSpeed, onReach, onScrolledToEnd, onPressVerse } = props;
  const [start] = useState(props.startIndex);
  const [reach, setReach] = useState({ back: ROWS_AT_ONCE, on: ROWS_AT_ONCE });
  const first = Math.max(start - reach.back, 0);
  const end = Math.min(start + reach.on, recital.rowCount);
  const indexes = useMemo(
    () => Array.from({ length: end - first }, (_, at) => first + at),
    [end, first],
  );
  const list = useRef<FlashListRef<number>>(null);
  const reached = useRef(start);
  const { isPlaced, noteLayout, letGo } = usePlacing(list, start - first);
  const autoScroll = useAutoScroll(list, isPlaced ? scrollSpeed : 0, onScrolledToEnd);

  const renderRow = useCallback(
    ({ item }: { item: number }) => {
      const row = recital.rowAt(item);
      if (row.kind === 'opening') return <OpeningRow text={row.text} recital={recital} />;
      if (row.kind === 'closing') return <ClosingRow text={row.text} recital={recital} />;
      return <VerseRow row={row} typesetting={typesetting} onPress={onPressVerse} />;
    },
    [onPressVerse, recital, typesetting],
  );

  return (
    <FlashList
      CellRendererComponent={ListCell}
      ref={list}
      data={indexes}
      renderItem={renderRow}
      keyExtractor={String}
      getItemType={(index) => recital.rowAt(index).kind}
      initialScrollIndex={Math.min(start, ROWS_AT_ONCE) || undefined}
      onStartReached={() => setReach(({ back, on }) => ({ back: back + ROWS_AT_ONCE, on }))}
      onEndReached={() => setReach(({ back, on }) => ({ back, on: on + ROWS_AT_ONCE }))}
      onStartReachedThreshold={2}
      onEndReachedThreshold={4}
      onCommitLayoutEffect={noteLayout}
      onScrollBeginDrag={() => {
        letGo();
        autoScroll.hold();
      }}
      onScrollEndDrag={autoScroll.release}
      onScroll={({ nativeEvent }) => {
        autoScroll.noteScroll(nativeEvent);
        if (!isPlaced || !list.current) return;
        const index = indexes[itemBeingRead(list.current, nativeEvent.contentOffset.y)];
        if (index === undefined || index === reached.current) return;
        reached.current = index;
        onReach(recital.rowAt(index));
      }}
      showsVerticalScrollIndicator={false}
      testID="verses"
    />
  );
});
