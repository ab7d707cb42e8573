import type { Board, BoardColumn, ProjectCard } from '@slatebook/contracts';

import type { Page } from './queries';

/** A position on the board. A null `afterId` is the top of the column. */
export interface Placement {
  status: ProjectCard['status'];
  afterId: string | null;
}

export interface ProjectMove extends Placement {
  project: Pick<ProjectCard, 'id' | 'title'>;
}

/** Inserts at the start when `afterId` is not in `items`, as the server does. */
export function insertAfter<Item extends { id: string }>(
  items: Item[],
  item: Item,
  afterId: string | null,
): Item[] {
  const index = items.findIndex(({ id }) => id === afterId) + 1;
  return [...items.slice(0, index), item, ...items.slice(index)];
}

/** Returns the `afterId` that puts the item with `movedId` at `index`. */
export function getAfterId(items: { id: string }[], movedId: string, index: number): string | null {
  return items.filter(({ id }) => id !== movedId)[index - 1]?.id ?? null;
}

export function findPlacement(board: Board, projectId: string): Placement | undefined {
  for (const { status, results } of board.columns) {
    const index = results.findIndex(({ id }) => id === projectId);
    if (index >= 0) return { status, afterId: getAfterId(results, projectId, index) };
  }
  return undefined;
}

function removeCard(column: BoardColumn, card: ProjectCard): BoardColumn {
  return {
    ...column,
    count: column.count - 1,
    totalValueMinor: column.totalValueMinor - card.valueMinor,
    results: column.results.filter(({ id }) => id !== card.id),
  };
}

function insertCard(column: BoardColumn, card: ProjectCard, afterId: string | null): BoardColumn {
  return {
    ...column,
    count: column.count + 1,
    totalValueMinor: column.totalValueMinor + card.valueMinor,
    results: insertAfter(column.results, { ...card, status: column.status }, afterId),
  };
}

/** Idempotent, so it is safe on a board that already reflects `move`. */
export function applyMove(board: Board, { project, status, afterId }: ProjectMove): Board {
  const card = board.columns.flatMap(({ results }) => results).find(({ id }) => id === project.id);
  if (!card) return board;
  const columns = board.columns
    .map((column) => (column.status === card.status ? removeCard(column, card) : column))
    .map((column) => (column.status === status ? insertCard(column, card, afterId) : column));
  return { ...board, columns };
}

/** Skips cards that the board already has: they moved between the two requests. */
export function appendPage(
  board: Board,
  status: BoardColumn['status'],
  page: Page<ProjectCard>,
): Board {
  const loadedIds = new Set(board.columns.flatMap(({ results }) => results.map(({ id }) => id)));
  const newCards = page.results.filter(({ id }) => !loadedIds.has(id));
  const columns = board.columns.map((column) =>
    column.status === status
      ? { ...column, results: [...column.results, ...newCards], nextCursor: page.nextCursor }
      : column,
  );
  return { ...board, columns };
}

/** Returns `snapshot` with the pages that `current` has loaded since, and no other change. */
export function appendLoadedPages(snapshot: Board, current: Board): Board {
  return current.columns.reduce((board, { status, results, nextCursor }, columnIndex) => {
    const column = snapshot.columns[columnIndex];
    const lastIndex = results.findIndex(({ id }) => id === column?.results.at(-1)?.id);
    return column?.nextCursor && lastIndex >= 0
      ? appendPage(board, status, { results: results.slice(lastIndex + 1), nextCursor })
      : board;
  }, snapshot);
}
