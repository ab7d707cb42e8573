import { useEffect } from 'react';
import { scrollTo, useFrameCallback, useSharedValue } from 'react-native-reanimated';

import { clampIndex, COLUMN_COUNT, getEdgeFactor, type BoardGeometry } from './board-geometry';
import type { DragState } from './drag-state';
import type { BoardScroll } from './useBoardScroll';

const HORIZONTAL_ZONE = { paged: 40, continuous: 72 };
const VERTICAL_ZONE = 72;
const MAX_SPEED_POINTS_PER_MS = 0.9;
/** A longer frame would make the board jump after a stall. */
const MAX_FRAME_MS = 50;
const FIRST_PAGE_DELAY_MS = 350;
const NEXT_PAGE_DELAY_MS = 800;

/** Scrolls the board and the target column while a dragged card is held near an edge. */
export function useAutoScroll(
  geometry: BoardGeometry,
  { scrollRef, offsets, pageIndex, columnScrollRequest }: BoardScroll,
  { target, position, phase }: DragState,
  isDragging: boolean,
): void {
  const pageDelayMs = useSharedValue(FIRST_PAGE_DELAY_MS);

  function changePageAfterDelay(direction: number, elapsedMs: number): void {
    'worklet';
    pageDelayMs.set(pageDelayMs.get() - elapsedMs);
    if (pageDelayMs.get() > 0) return;
    pageDelayMs.set(NEXT_PAGE_DELAY_MS);
    const columnIndex = clampIndex(pageIndex.get() + direction, COLUMN_COUNT);
    scrollTo(scrollRef, columnIndex * geometry.columnStride, 0, true);
  }

  const { setActive } = useFrameCallback(({ timeSincePreviousFrame }) => {
    const pointer = position.get()?.pointer;
    const dropTarget = target.get();
    if (phase.get() !== 'moving' || !pointer || !dropTarget || dropTarget.isStatusGrid) {
      pageDelayMs.set(FIRST_PAGE_DELAY_MS);
      return;
    }
    const elapsedMs = timeSincePreviousFrame ?? 0;
    const maxStep = Math.min(elapsedMs, MAX_FRAME_MS) * MAX_SPEED_POINTS_PER_MS;
    const { horizontal, vertical } = offsets.get();

    const zoneSize = geometry.isPaged ? HORIZONTAL_ZONE.paged : HORIZONTAL_ZONE.continuous;
    const xFactor = getEdgeFactor(pointer.x, 0, geometry.width, zoneSize);
    if (xFactor === 0) pageDelayMs.set(FIRST_PAGE_DELAY_MS);
    else if (geometry.isPaged) changePageAfterDelay(Math.sign(xFactor), elapsedMs);
    else scrollTo(scrollRef, Math.max(0, horizontal + xFactor * maxStep), 0, false);

    const yFactor = getEdgeFactor(pointer.y, geometry.listTop, geometry.height, VERTICAL_ZONE);
    if (yFactor === 0) return;
    const { columnIndex } = dropTarget;
    const offset = Math.max(0, (vertical[columnIndex] ?? 0) + yFactor * maxStep);
    columnScrollRequest.set({ columnIndex, offset });
  }, false);

  useEffect(() => setActive(isDragging), [setActive, isDragging]);
}
