import type { Deliverable, PatchedDeliverableRequest, Project } from '@slatebook/contracts';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { insertAfter } from './board-updates';
import { apiClient } from './client';
import { cacheProject, useProject } from './projects-api';

export type DeliverableChange =
  | { kind: 'update'; id: string; fields: PatchedDeliverableRequest }
  | { kind: 'move'; id: string; afterId: string | null }
  | { kind: 'remove'; id: string };

function applyChange(items: Deliverable[], change: DeliverableChange): Deliverable[] {
  if (change.kind === 'update')
    return items.map((item) => (item.id === change.id ? { ...item, ...change.fields } : item));
  const changedItem = items.find(({ id }) => id === change.id);
  const otherItems = items.filter((item) => item !== changedItem);
  return change.kind === 'move' && changedItem
    ? insertAfter(otherItems, changedItem, change.afterId)
    : otherItems;
}

function sendChange(projectId: string, change: DeliverableChange): Promise<Project> {
  const path = `/projects/${projectId}/deliverables/${change.id}`;
  if (change.kind === 'update') return apiClient.patch(path, change.fields);
  if (change.kind === 'move') return apiClient.post(`${path}/move`, { afterId: change.afterId });
  return apiClient.delete(path);
}

/** Writes to one checklist run in order, because each response replaces the cached project. */
function useDeliverableWrite<Variables>(
  projectId: string,
  send: (variables: Variables) => Promise<Project>,
) {
  const client = useQueryClient();
  return useMutation({
    scope: { id: `deliverables:${projectId}` },
    mutationFn: async (variables: Variables) => cacheProject(client, await send(variables)),
    meta: { emits: ['project:changed'] },
  });
}

export function useAddDeliverables(projectId: string) {
  return useDeliverableWrite(projectId, (texts: string[]) =>
    apiClient.post(`/projects/${projectId}/deliverables`, { texts }),
  );
}

/** `deliverables` includes the changes that the server has not answered. */
export function useDeliverables(projectId: string) {
  const savedItems = useProject(projectId).data?.deliverables;
  // Component state, because the reorderable list needs its new order in the same render as a drop.
  const [pendingChanges, setPendingChanges] = useState<DeliverableChange[]>([]);
  const { mutateAsync } = useDeliverableWrite(projectId, (change: DeliverableChange) =>
    sendChange(projectId, change),
  );
  const deliverables = useMemo(
    () => pendingChanges.reduce(applyChange, savedItems ?? []),
    [pendingChanges, savedItems],
  );

  /** Resolves with whether the change was saved. A failure also shows the error toast. */
  async function changeDeliverable(change: DeliverableChange): Promise<boolean> {
    setPendingChanges((changes) => [...changes, change]);
    const isSaved = await mutateAsync(change).then(
      () => true,
      () => false,
    );
    setPendingChanges((changes) => changes.filter((other) => other !== change));
    return isSaved;
  }

  return { deliverables, changeDeliverable };
}
