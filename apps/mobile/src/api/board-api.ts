import type { Board, BoardColumn, operations, Project, ProjectCard } from '@slatebook/contracts';
import {
  keepPreviousData,
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useIsTabSelected } from '../hooks/useIsTabSelected';
import {
  appendPage,
  applyMove,
  findPlacement,
  type Placement,
  type ProjectMove,
} from './board-updates';
import { apiClient } from './client';
import { cacheProject } from './projects-api';
import { getRecordKey, type Page } from './queries';

export type BoardFilters = NonNullable<operations['projectsBoardRetrieve']['parameters']['query']>;

const BOARD_PATH = '/projects/board';
const MOVE_KEY = 'project-move';
const PENDING_MOVES = { mutationKey: [MOVE_KEY], status: 'pending' } as const;

function findColumn(board: Board | undefined, status: BoardColumn['status']) {
  return board?.columns.find((column) => column.status === status);
}

function fetchNextPage(
  filters: BoardFilters,
  { status, nextCursor }: BoardColumn,
  signal?: AbortSignal,
) {
  return apiClient.get<Page<ProjectCard>>(
    '/projects',
    { ...filters, status, cursor: nextCursor },
    signal,
  );
}

/** Also refetches the later pages that are loaded, so that a scrolled column keeps its length. */
async function fetchBoard(
  client: QueryClient,
  filters: BoardFilters,
  signal: AbortSignal,
): Promise<Board> {
  function isTruncated({ status, results, nextCursor }: BoardColumn): boolean {
    const cachedColumn = findColumn(client.getQueryData(getRecordKey(BOARD_PATH, filters)), status);
    return nextCursor !== null && results.length < (cachedColumn?.results.length ?? 0);
  }

  let board = await apiClient.get<Board>(BOARD_PATH, filters, signal);
  for (;;) {
    const column = board.columns.find(isTruncated);
    if (!column) return board;
    board = appendPage(board, column.status, await fetchNextPage(filters, column, signal));
  }
}

/** The moves that the server has not answered, oldest first. */
export function usePendingMoves(): ProjectMove[] {
  return useMutationState({
    filters: PENDING_MOVES,
    select: (mutation) => mutation.state.variables as ProjectMove,
  });
}

/** Pending moves are applied over the cached board, so a failed one needs no rollback. */
export function useBoard(filters: BoardFilters) {
  const { data, error, isPaused, isPlaceholderData, refetch } = useQuery({
    queryKey: getRecordKey(BOARD_PATH, filters),
    queryFn: ({ client, signal }) => fetchBoard(client, filters, signal),
    meta: { refetchOn: ['project:changed'] },
    placeholderData: keepPreviousData,
    subscribed: useIsTabSelected(),
  });
  const pendingMoves = usePendingMoves();
  const board = useMemo(() => data && pendingMoves.reduce(applyMove, data), [data, pendingMoves]);
  return { data: board, error, isPaused, isPlaceholderData, refetch };
}

export function useLoadColumnPage(filters: BoardFilters, status: BoardColumn['status']) {
  const client = useQueryClient();
  const queryKey = getRecordKey(BOARD_PATH, filters);
  return useMutation({
    mutationFn: async () => {
      const column = findColumn(client.getQueryData(queryKey), status);
      if (!column?.nextCursor) return;
      const page = await fetchNextPage(filters, column);
      client.setQueryData<Board>(queryKey, (board) => board && appendPage(board, status, page));
    },
    meta: { showsErrorInline: true },
  });
}

/** Where the open board shows the project, if it does. */
export function findDisplayedPlacement(
  client: QueryClient,
  projectId: string,
): Placement | undefined {
  const board = client.getQueriesData<Board>({ queryKey: [BOARD_PATH], type: 'active' })[0]?.[1];
  const pendingMoves = client
    .getMutationCache()
    .findAll(PENDING_MOVES)
    .map((mutation) => mutation.state.variables as ProjectMove);
  return board && findPlacement(pendingMoves.reduce(applyMove, board), projectId);
}

export function useSendMove(onError: (error: Error, move: ProjectMove) => void) {
  const client = useQueryClient();
  return useMutation({
    mutationKey: [MOVE_KEY],
    // One at a time, so that the server applies the moves in the order they were made.
    scope: { id: MOVE_KEY },
    mutationFn: async (move: ProjectMove) => {
      const { project, ...placement } = move;
      cacheProject(
        client,
        await apiClient.post<Project>(`/projects/${project.id}/move`, placement),
      );
      client.setQueriesData<Board>(
        { queryKey: [BOARD_PATH] },
        (board) => board && applyMove(board, move),
      );
    },
    onError,
    meta: { emits: ['project:changed', 'activity:changed'], showsErrorInline: true },
  });
}
