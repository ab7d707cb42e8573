import { durations } from '@slatebook/design-tokens';
import { useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { DragPosition, DropTarget, Point } from './board-geometry';

export const DRAG_TIMING = { duration: durations.normal };

/** What changes every frame of a drag. It lives on the UI thread and never renders React. */
export interface DragState {
  /** Null between drags. */
  position: SharedValue<DragPosition | null>;
  target: SharedValue<DropTarget | null>;
  /** `lifted` until the pointer moves, so that a card lifted at an edge starts no auto-scroll. */
  phase: SharedValue<'idle' | 'lifted' | 'moving' | 'released'>;
  /** Where the released card animates to. */
  destination: SharedValue<Point>;
  /** From 0 at the release to 1 at `destination`. */
  releaseProgress: SharedValue<number>;
}

export function useDragState(): DragState {
  const position = useSharedValue<DragPosition | null>(null);
  const target = useSharedValue<DropTarget | null>(null);
  const phase = useSharedValue<DragState['phase']['value']>('idle');
  const destination = useSharedValue({ x: 0, y: 0 });
  const releaseProgress = useSharedValue(0);
  return useMemo(
    () => ({ position, target, phase, destination, releaseProgress }),
    [position, target, phase, destination, releaseProgress],
  );
}
