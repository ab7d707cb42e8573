import type { BoardColumn, ProjectCard } from '@slatebook/contracts';
import { colors, radii } from '@slatebook/design-tokens';
import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useLoadColumnPage, type BoardFilters } from '../../../api/board-api';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { isSameSlot } from './board-geometry';
import { BoardCard } from './BoardCard';
import { COLUMN_FOOTER_HEIGHT, ColumnFooter } from './ColumnFooter';
import { ColumnHeader } from './ColumnHeader';
import { ColumnLayoutContext, ColumnSlot, DropGap, type ColumnLayout } from './ColumnSlot';
import { DRAG_TIMING } from './drag-state';
import type { BoardScroll } from './useBoardScroll';
import { useColumnScroll } from './useColumnScroll';

// `Animated.FlatList` does not accept a `CellRendererComponent`.
const AnimatedCardList = Animated.createAnimatedComponent(FlatList<ProjectCard>);

interface StatusColumnProps extends ColumnLayout {
  column: BoardColumn;
  filters: BoardFilters;
  scroll: BoardScroll;
  selectedId: string | undefined;
  onOpenMenu(card: ProjectCard): void;
  onRefresh(): Promise<unknown>;
}

export function StatusColumn({
  column,
  columnIndex,
  geometry,
  origin,
  target,
  filters,
  scroll,
  selectedId,
  onOpenMenu,
  onRefresh,
}: StatusColumnProps) {
  const { status, results: cards } = column;
  const { columnWidth, columnHeight, headerHeight, cardHeight, cardStride } = geometry;
  const { listRef, handleScroll } = useColumnScroll(columnIndex, scroll);
  const nextPage = useLoadColumnPage(filters, status);
  const layout = useMemo(
    () => ({ columnIndex, geometry, origin, target }),
    [columnIndex, geometry, origin, target],
  );
  const slotCount = cards.length + (origin && origin.columnIndex !== columnIndex ? 1 : 0);
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: withTiming(origin && target.get()?.columnIndex === columnIndex ? 1 : 0, DRAG_TIMING),
  }));

  function loadNextPage(): void {
    if (column.nextCursor && !nextPage.isPending) nextPage.mutate();
  }

  return (
    <View
      testID={`column-${status}`}
      style={[styles.column, { width: columnWidth, height: columnHeight }]}
    >
      <Animated.View style={[styles.highlight, highlightStyle]} />
      <ColumnHeader column={column} height={headerHeight} />
      <ColumnLayoutContext value={layout}>
        <AnimatedCardList
          ref={listRef}
          testID={`cards-${status}`}
          data={cards}
          keyExtractor={(card) => card.id}
          CellRendererComponent={ColumnSlot}
          renderItem={({ item, index }) => (
            <BoardCard
              card={item}
              height={cardHeight}
              isSelected={item.id === selectedId}
              isLifted={isSameSlot(origin, { columnIndex, index })}
              onOpenMenu={onOpenMenu}
            />
          )}
          getItemLayout={(_cards, index) => ({
            index,
            length: cardStride,
            offset: index * cardStride,
          })}
          initialNumToRender={Math.ceil(columnHeight / cardStride)}
          windowSize={5}
          // Clipping goes by layout position, which is the top of the list for every row.
          removeClippedSubviews={false}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          scrollEventThrottle={1}
          onScroll={handleScroll}
          onEndReached={loadNextPage}
          onEndReachedThreshold={1}
          refreshControl={useRefreshControl(onRefresh)}
          contentContainerStyle={{ height: slotCount * cardStride + COLUMN_FOOTER_HEIGHT }}
          ListHeaderComponent={origin && <DropGap origin={origin} />}
          ListFooterComponentStyle={styles.footerLayer}
          ListFooterComponent={
            <ColumnSlot index={cards.length}>
              <ColumnFooter
                column={column}
                isLoading={nextPage.isPending}
                onLoadMore={loadNextPage}
              />
            </ColumnSlot>
          }
        />
      </ColumnLayoutContext>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    overflow: 'hidden',
    borderRadius: radii.bar,
    backgroundColor: colors.column,
  },
  highlight: { ...StyleSheet.absoluteFill, backgroundColor: colors.columnActive },
  footerLayer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});
