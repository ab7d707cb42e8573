import type { Board, ProjectCard } from '@slatebook/contracts';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { appendLoadedPages, getAfterId } from '../../../api/board-updates';
import { usePlatformServices } from '../../../services/platform-services';
import { useIsOnline } from '../../../stores/connection-store';
import { useMoveProject } from '../useMoveProject';
import type { BoardGeometry, DropTarget, Slot } from './board-geometry';
import { useDragState } from './drag-state';
import { useAutoScroll } from './useAutoScroll';
import type { BoardScroll } from './useBoardScroll';
import { useDragGesture } from './useDragGesture';

interface Drag {
  card: ProjectCard | undefined;
  origin: Slot;
  /** The board at the lift. It stays on screen, so that updates cannot disturb the drag. */
  snapshot: Board;
}

/** The React side of a drag: it renders at the lift, at the drop and after the release animation. */
export function useCardDrag(currentBoard: Board, geometry: BoardGeometry, scroll: BoardScroll) {
  const { haptics } = usePlatformServices();
  const moveProject = useMoveProject();
  const dragState = useDragState();
  const [drag, setDrag] = useState<Drag | null>(null);
  // The UI thread can report the drop before the lift has rendered.
  const cardRef = useRef<ProjectCard>(undefined);
  const board = useMemo(
    () => (drag ? appendLoadedPages(drag.snapshot, currentBoard) : currentBoard),
    [drag, currentBoard],
  );

  function handleLift(origin: Slot): void {
    cardRef.current = board.columns[origin.columnIndex]?.results[origin.index];
    haptics.trigger('lift');
    Keyboard.dismiss();
    setDrag({ card: cardRef.current, origin, snapshot: board });
  }

  function handleDrop({ columnIndex, index }: DropTarget): void {
    const card = cardRef.current;
    const column = board.columns[columnIndex];
    if (!card || !column) return;
    haptics.trigger('success');
    moveProject(card, {
      status: column.status,
      afterId: getAfterId(column.results, card.id, index),
    });
  }

  const [finishedCount, setFinishedCount] = useState(0);
  function handleFinish(): void {
    setDrag(null);
    setFinishedCount((count) => count + 1);
  }

  // The next lift waits until the cards are rendered at their new indexes.
  useEffect(() => {
    dragState.position.set(null);
    dragState.phase.set('idle');
  }, [dragState, finishedCount]);

  const gesture = useDragGesture({
    geometry,
    scroll,
    dragState,
    cardCounts: board.columns.map(({ results }) => results.length),
    isEnabled: useIsOnline(),
    onLift: handleLift,
    onTargetChange: () => haptics.trigger('selection'),
    onDrop: handleDrop,
    onFinish: handleFinish,
  });
  useAutoScroll(geometry, scroll, dragState, drag !== null);

  return { board, gesture, dragState, draggedCard: drag?.card, origin: drag?.origin ?? null };
}
