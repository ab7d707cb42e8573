import type { Board, ProjectCard } from '@slatebook/contracts';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { BoardFilters } from '../../../api/board-api';
import type { ProjectStatus } from '../project-status';
import { BOARD_GUTTER, COLUMN_GAP, type BoardGeometry } from './board-geometry';
import { CardMenu } from './CardMenu';
import { DraggedCard } from './DraggedCard';
import { StatusChips } from './StatusChips';
import { StatusColumn } from './StatusColumn';
import { StatusDropGrid } from './StatusDropGrid';
import { useBoardScroll } from './useBoardScroll';
import { useCardDrag } from './useCardDrag';

export interface BoardColumnsProps {
  board: Board;
  /** Each new object also brings `requestedStatus`, or else a column with cards, into view. */
  filters: BoardFilters;
  requestedStatus: ProjectStatus | undefined;
  /** `board` still belongs to the previous filters. */
  isPlaceholder: boolean;
  selectedId: string | undefined;
  onRefresh(): Promise<unknown>;
}

export function BoardColumns({
  board: currentBoard,
  geometry,
  filters,
  requestedStatus,
  isPlaceholder,
  selectedId,
  onRefresh,
}: BoardColumnsProps & { geometry: BoardGeometry }) {
  const { width, isPaged, columnWidth, columnStride } = geometry;
  const scroll = useBoardScroll(geometry);
  const { board, gesture, dragState, draggedCard, origin } = useCardDrag(
    currentBoard,
    geometry,
    scroll,
  );
  const [menuCard, setMenuCard] = useState<ProjectCard>();

  const revealedFiltersRef = useRef<BoardFilters>(undefined);

  useEffect(() => {
    if (isPlaceholder || revealedFiltersRef.current === filters) return;
    revealedFiltersRef.current = filters;
    const firstIndex = scroll.pageIndex.get();
    const visibleColumns = board.columns.slice(
      firstIndex,
      firstIndex + Math.floor(width / columnStride),
    );
    if (!requestedStatus && visibleColumns.some(({ count }) => count > 0)) return;
    const index = board.columns.findIndex(({ status, count }) =>
      requestedStatus ? status === requestedStatus : count > 0,
    );
    if (index >= 0) scroll.scrollToColumn(index, false);
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.board}>
          {isPaged && <StatusChips columns={board.columns} scroll={scroll} />}
          <Animated.ScrollView
            ref={scroll.scrollRef}
            testID="board-columns"
            horizontal
            pagingEnabled={isPaged}
            snapToInterval={isPaged ? columnStride : undefined}
            decelerationRate={isPaged ? 'fast' : 'normal'}
            disableIntervalMomentum={isPaged}
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={1}
            onScroll={scroll.handleScroll}
            onContentSizeChange={scroll.handleContentSizeChange}
            contentContainerStyle={[
              styles.columns,
              isPaged && { paddingRight: width - BOARD_GUTTER - columnWidth },
            ]}
          >
            {board.columns.map((column, columnIndex) => (
              <StatusColumn
                key={column.status}
                column={column}
                columnIndex={columnIndex}
                geometry={geometry}
                origin={origin}
                target={dragState.target}
                filters={filters}
                scroll={scroll}
                selectedId={selectedId}
                onOpenMenu={setMenuCard}
                onRefresh={onRefresh}
              />
            ))}
          </Animated.ScrollView>
          {draggedCard && (
            <DraggedCard card={draggedCard} geometry={geometry} dragState={dragState} />
          )}
          {draggedCard && isPaged && (
            <StatusDropGrid height={geometry.listTop} target={dragState.target} />
          )}
        </View>
      </GestureDetector>
      <CardMenu board={board} card={menuCard} onClose={() => setMenuCard(undefined)} />
    </>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, overflow: 'hidden' },
  columns: { gap: COLUMN_GAP, paddingLeft: BOARD_GUTTER, paddingRight: BOARD_GUTTER },
});
