import type { ProjectCard } from '@slatebook/contracts';
import { useCallback, useEffect } from 'react';
import type { FlatList } from 'react-native';
import {
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { BoardScroll } from './useBoardScroll';

/** Reports a column's offset to the board, and follows the board's auto-scroll. */
export function useColumnScroll(
  columnIndex: number,
  { offsets, columnScrollRequest }: BoardScroll,
) {
  const listRef = useAnimatedRef<FlatList<ProjectCard>>();
  const reportOffset = useCallback(
    (offset: number) => {
      'worklet';
      const { horizontal, vertical } = offsets.get();
      offsets.set({
        horizontal,
        vertical: vertical.map((other, index) => (index === columnIndex ? offset : other)),
      });
    },
    [offsets, columnIndex],
  );
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    reportOffset(contentOffset.y),
  );

  // A list mounts at the top without a scroll event.
  useEffect(() => scheduleOnUI(reportOffset, 0), [reportOffset]);
  useAnimatedReaction(
    () => columnScrollRequest.get(),
    (request, previousRequest) => {
      if (request !== previousRequest && request?.columnIndex === columnIndex)
        scrollTo(listRef, 0, request.offset, false);
    },
  );
  return { listRef, handleScroll };
}
