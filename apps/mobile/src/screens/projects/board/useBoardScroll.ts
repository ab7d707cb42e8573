import { useCallback, useLayoutEffect, useRef } from 'react';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef, useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import { COLUMN_COUNT, type BoardGeometry, type BoardOffsets } from './board-geometry';

export type BoardScroll = ReturnType<typeof useBoardScroll>;

/** Tracks the scroll offsets of the board and its columns on the UI thread. */
export function useBoardScroll({ columnStride }: BoardGeometry) {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const offsets = useSharedValue<BoardOffsets>({
    horizontal: 0,
    vertical: Array<number>(COLUMN_COUNT).fill(0),
  });
  /** The leftmost column. */
  const pageIndex = useSharedValue(0);
  /** The column with `columnIndex` scrolls to `offset` whenever this is set. */
  const columnScrollRequest = useSharedValue<{ columnIndex: number; offset: number } | null>(null);
  /** The column to show once the content has its new size. */
  const pendingIndexRef = useRef<number | null>(null);

  // Read now: scroll events of the resize pair the old offset with the new `columnStride`.
  useLayoutEffect(() => {
    pendingIndexRef.current ??= pageIndex.get();
  }, [pageIndex, columnStride]);

  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    offsets.set({ horizontal: contentOffset.x, vertical: offsets.get().vertical });
    pageIndex.set(Math.round(contentOffset.x / columnStride));
  });

  const scrollToColumn = useCallback(
    (columnIndex: number, animated = true) => {
      if (pendingIndexRef.current !== null) pendingIndexRef.current = columnIndex;
      scrollRef.current?.scrollTo({ x: columnIndex * columnStride, animated });
    },
    [scrollRef, columnStride],
  );

  /** Applies a scroll requested before the first layout, and keeps the column through a resize. */
  function handleContentSizeChange(): void {
    const columnIndex = pendingIndexRef.current;
    pendingIndexRef.current = null;
    if (!columnIndex) return;
    pageIndex.set(columnIndex);
    scrollToColumn(columnIndex, false);
  }

  return {
    scrollRef,
    offsets,
    pageIndex,
    columnScrollRequest,
    handleScroll,
    handleContentSizeChange,
    scrollToColumn,
  };
}
