import type { FunnelBoardStage } from '@slatebook/contracts';
import { useMemo, useState } from 'react';
import { reorderItems } from 'react-native-reorderable-list';

import { useReorderStages } from '../../api/funnels-api';

/** Shows a move at once, until the refetched board has it or the server refuses it. */
export function useStageOrder(
  funnelId: string,
  serverStages: FunnelBoardStage[],
  refetchBoard: () => Promise<unknown>,
) {
  const reorderStages = useReorderStages(funnelId);
  const [pendingIds, setPendingIds] = useState<string[]>();
  const stages = useMemo(
    () =>
      pendingIds
        ? [...serverStages].sort((a, b) => pendingIds.indexOf(a.id) - pendingIds.indexOf(b.id))
        : serverStages,
    [pendingIds, serverStages],
  );

  function moveStage(fromIndex: number, toIndex: number): void {
    const stageIds = reorderItems(stages, fromIndex, toIndex).map((stage) => stage.id);
    const clearPendingIds = () => setPendingIds((ids) => (ids === stageIds ? undefined : ids));
    setPendingIds(stageIds);
    reorderStages.mutate(stageIds, {
      onSuccess: () => void refetchBoard().then(clearPendingIds),
      onError: () => {
        clearPendingIds();
        void refetchBoard();
      },
    });
  }

  return { stages, moveStage };
}
