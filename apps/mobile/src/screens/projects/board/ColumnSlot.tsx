import { colors, radii } from '@slatebook/design-tokens';
import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import {
  COLUMN_PADDING,
  getDisplayedIndex,
  getGapSlot,
  type BoardGeometry,
  type Slot,
} from './board-geometry';
import { DRAG_TIMING, type DragState } from './drag-state';

export interface ColumnLayout {
  columnIndex: number;
  geometry: BoardGeometry;
  /** The slot of the dragged card. */
  origin: Slot | null;
  target: DragState['target'];
}

export const ColumnLayoutContext = createContext<ColumnLayout | null>(null);

function useColumnLayout(): ColumnLayout {
  const layout = useContext(ColumnLayoutContext);
  if (!layout) throw new Error('useColumnLayout requires ColumnLayoutContext.');
  return layout;
}

interface ColumnSlotProps {
  index: number;
  children: ReactNode;
}

/**
 * Positions a row by transform alone. A drop changes `index` and `origin` in one render, and
 * their result stays the same, so no row jumps when React takes over from the UI thread.
 */
export function ColumnSlot({ index, children }: ColumnSlotProps) {
  const { columnIndex, geometry, origin, target } = useColumnLayout();
  const { cardStride } = geometry;
  const animatedStyle = useAnimatedStyle(() => {
    const displayedIndex = origin
      ? getDisplayedIndex({ columnIndex, index }, origin, getGapSlot(origin, target.get()))
      : index;
    return { transform: [{ translateY: withTiming(displayedIndex * cardStride, DRAG_TIMING) }] };
  });
  return <Animated.View style={[styles.slot, styles.row, animatedStyle]}>{children}</Animated.View>;
}

interface DropGapProps {
  origin: Slot;
}

/** The outline of the slot that a drop would fill. */
export function DropGap({ origin }: DropGapProps) {
  const { columnIndex, geometry, target } = useColumnLayout();
  const { cardStride, cardHeight } = geometry;
  const animatedStyle = useAnimatedStyle(() => {
    const gap = getGapSlot(origin, target.get());
    return {
      opacity: gap.columnIndex === columnIndex ? 1 : 0,
      transform: [{ translateY: gap.index * cardStride }],
    };
  });
  return <Animated.View style={[styles.slot, styles.gap, { height: cardHeight }, animatedStyle]} />;
}

const styles = StyleSheet.create({
  slot: { position: 'absolute', top: 0, left: COLUMN_PADDING, right: COLUMN_PADDING },
  // The list's spacers overlap the rows, and would take their touches.
  row: { zIndex: 1 },
  gap: {
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: radii.card,
    pointerEvents: 'none',
  },
});
