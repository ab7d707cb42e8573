import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { scrollTo, useAnimatedReaction, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  findCardSlot,
  findDropTarget,
  getGapSlot,
  getSlotPosition,
  isMove,
  isSameSlot,
} from './board-geometry';
import type { BoardGeometry, DropTarget, Point, Slot } from './board-geometry';
import { DRAG_TIMING, type DragState } from './drag-state';
import type { BoardScroll } from './useBoardScroll';

const LONG_PRESS_MS = 300;
const MOVE_THRESHOLD = 12;

interface DragGestureOptions {
  geometry: BoardGeometry;
  scroll: BoardScroll;
  dragState: DragState;
  /** The loaded cards of each column. */
  cardCounts: number[];
  isEnabled: boolean;
  onLift(origin: Slot): void;
  onTargetChange(): void;
  /** Not called for a drag that is cancelled or ends where it began. */
  onDrop(target: DropTarget): void;
  /** Called after the release animation of every drag. */
  onFinish(): void;
}

/** One gesture serves the whole board, so a drag outlives its card's virtualised row. */
export function useDragGesture({
  geometry,
  scroll: { scrollRef, offsets, pageIndex },
  dragState: { position, target, phase, destination, releaseProgress },
  cardCounts,
  isEnabled,
  onLift,
  onTargetChange,
  onDrop,
  onFinish,
}: DragGestureOptions): PanGesture {
  function updateTarget(): void {
    'worklet';
    const dragPosition = position.get();
    if (!dragPosition || phase.get() !== 'moving') return;
    const previous = target.get();
    const next = findDropTarget(geometry, offsets.get(), cardCounts, dragPosition);
    if (isSameSlot(previous, next) && previous?.isStatusGrid === next?.isStatusGrid) return;
    target.set(next);
    scheduleOnRN(onTargetChange);
  }

  function liftCard(pointer: Point): void {
    'worklet';
    const origin = findCardSlot(geometry, offsets.get(), cardCounts, pointer);
    if (!origin || phase.get() !== 'idle') return;
    const corner = getSlotPosition(geometry, offsets.get(), origin);
    position.set({
      origin,
      pointer,
      grabOffset: { x: pointer.x - corner.x, y: pointer.y - corner.y },
    });
    target.set({ ...origin, isStatusGrid: false });
    releaseProgress.set(0);
    phase.set('lifted');
    scheduleOnRN(onLift, origin);
  }

  function moveCard(pointer: Point): void {
    'worklet';
    const previous = position.get();
    if (!previous || phase.get() === 'released') return;
    const distance = Math.hypot(pointer.x - previous.pointer.x, pointer.y - previous.pointer.y);
    if (phase.get() === 'lifted' && distance < MOVE_THRESHOLD) return;
    phase.set('moving');
    position.set({ ...previous, pointer });
    updateTarget();
  }

  /** On a phone, also scrolls to the page of `slot`. */
  function animateToSlot(slot: Slot): void {
    'worklet';
    const { horizontal, vertical } = offsets.get();
    const pageOffset = slot.columnIndex * geometry.columnStride;
    if (geometry.isPaged && slot.columnIndex !== pageIndex.get())
      scrollTo(scrollRef, pageOffset, 0, true);
    const finalOffsets = { horizontal: geometry.isPaged ? pageOffset : horizontal, vertical };
    destination.set(getSlotPosition(geometry, finalOffsets, slot));
  }

  function releaseCard(isCancelled: boolean): void {
    'worklet';
    const origin = position.get()?.origin;
    if (!origin || phase.get() === 'released') return;
    const lastTarget = target.get();
    const dropTarget = !isCancelled && lastTarget && isMove(origin, lastTarget) ? lastTarget : null;
    phase.set('released');
    target.set(dropTarget);
    if (dropTarget) scheduleOnRN(onDrop, dropTarget);
    if (!dropTarget?.isStatusGrid) animateToSlot(getGapSlot(origin, dropTarget));
    releaseProgress.set(withTiming(1, DRAG_TIMING, () => scheduleOnRN(onFinish)));
  }

  // Auto-scroll changes the target under a stationary pointer.
  useAnimatedReaction(() => offsets.get(), updateTarget);

  // The pan fails if the pointer moves before the delay, which leaves the touch to a scroll view.
  return Gesture.Pan()
    .withTestId('board-drag')
    .enabled(isEnabled)
    .maxPointers(1)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(({ x, y }) => liftCard({ x, y }))
    .onUpdate(({ x, y }) => moveCard({ x, y }))
    .onEnd((_event, isSuccessful) => releaseCard(!isSuccessful));
}
