import type { BoardColumn } from '@slatebook/contracts';
import { spacing } from '@slatebook/design-tokens';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Chip } from '../../../components';
import { BOARD_GUTTER, STATUS_CHIPS_HEIGHT } from './board-geometry';
import type { BoardScroll } from './useBoardScroll';

/** Keeps the end of the previous chip in view. */
const SELECTED_CHIP_INSET = 96;

interface StatusChipsProps {
  columns: BoardColumn[];
  scroll: BoardScroll;
}

/** Shows the visible column of a paged board, and jumps to another. */
export function StatusChips({ columns, scroll: { pageIndex, scrollToColumn } }: StatusChipsProps) {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Record<number, number>>({});
  const [selectedIndex, setSelectedIndex] = useState(0);
  const selectedOffset = chipOffsets[selectedIndex] ?? 0;

  useAnimatedReaction(
    () => pageIndex.get(),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setSelectedIndex, index);
    },
  );
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SELECTED_CHIP_INSET) });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {columns.map(({ status, count }, index) => (
        <Chip
          key={status}
          role="tab"
          aria-checked={undefined}
          aria-selected={index === selectedIndex}
          label={t(`projects.status.${status}`)}
          count={count}
          isSelected={index === selectedIndex}
          onPress={() => scrollToColumn(index)}
          onLayout={({ nativeEvent: { layout } }) =>
            setChipOffsets((offsets) => ({ ...offsets, [index]: layout.x }))
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, height: STATUS_CHIPS_HEIGHT },
  row: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: BOARD_GUTTER, paddingBottom: 6 },
});
