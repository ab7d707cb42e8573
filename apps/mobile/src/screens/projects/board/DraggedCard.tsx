import type { ProjectCard } from '@slatebook/contracts';
import { shadows } from '@slatebook/design-tokens';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { cardStyle } from '../../../components';
import { COLUMN_PADDING, type BoardGeometry } from './board-geometry';
import { CardContent } from './CardContent';
import { DRAG_TIMING, type DragState } from './drag-state';

const TILT_DEGREES = -2.5;
const LIFTED_SCALE = 1.03;
const DOCKED_SCALE = 0.7;

interface DraggedCardProps {
  card: ProjectCard;
  geometry: BoardGeometry;
  dragState: DragState;
}

/** Follows the pointer. Over the status grid it docks below the grid, where it hides no status. */
export function DraggedCard({ card, geometry, dragState }: DraggedCardProps) {
  const { position, target, destination, releaseProgress } = dragState;
  const { columnWidth, cardHeight, listTop } = geometry;
  const dockedY = listTop - (cardHeight * (1 - DOCKED_SCALE)) / 2 + COLUMN_PADDING;
  const liftProgress = useSharedValue(0);
  const dockProgress = useDerivedValue(() =>
    withTiming(target.get()?.isStatusGrid ? 1 : 0, DRAG_TIMING),
  );
  useEffect(() => liftProgress.set(withTiming(1, DRAG_TIMING)), [liftProgress]);

  const animatedStyle = useAnimatedStyle(() => {
    const dragPosition = position.get();
    if (!dragPosition) return { opacity: 0 };
    const { pointer, grabOffset } = dragPosition;
    // A card dropped on the grid fades out, and any other settles into its slot.
    const isOnGrid = target.get()?.isStatusGrid;
    const settleProgress = isOnGrid ? 0 : releaseProgress.get();
    const elevation = liftProgress.get() * (1 - settleProgress);
    const heldY = interpolate(dockProgress.get(), [0, 1], [pointer.y - grabOffset.y, dockedY]);
    const heldScale = interpolate(dockProgress.get(), [0, 1], [LIFTED_SCALE, DOCKED_SCALE]);
    return {
      opacity: isOnGrid ? 1 - releaseProgress.get() : 1,
      transform: [
        {
          translateX: interpolate(
            settleProgress,
            [0, 1],
            [pointer.x - grabOffset.x, destination.get().x],
          ),
        },
        { translateY: interpolate(settleProgress, [0, 1], [heldY, destination.get().y]) },
        { rotate: `${elevation * TILT_DEGREES}deg` },
        { scale: interpolate(elevation, [0, 1], [1, heldScale]) },
      ],
    };
  });

  return (
    <Animated.View
      testID="dragged-card"
      aria-hidden
      style={[
        cardStyle,
        styles.card,
        { width: columnWidth - 2 * COLUMN_PADDING, height: cardHeight },
        animatedStyle,
      ]}
    >
      <CardContent card={card} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    top: 0,
    left: 0,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
});
