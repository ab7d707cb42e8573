import type {
  PatchedWorkflowRequest,
  RealtimeEventName,
  Workflow,
  WorkflowRun,
} from '@slatebook/contracts';
import { useMutation } from '@tanstack/react-query';

import { apiClient } from './client';
import { useListQuery, useRecordQuery } from './queries';

/** A response has run counts, and each step has the name and state of its template or member. */
const WORKFLOW_EVENTS: RealtimeEventName[] = [
  'workflow:changed',
  'workflow-run:changed',
  'template:changed',
  'member:changed',
];

/** The first page holds every workflow: a workspace has at most 50. */
export function useWorkflows() {
  return useListQuery<Workflow>({ path: '/workflows', refetchOn: WORKFLOW_EVENTS });
}

export function useWorkflow(workflowId: string | undefined) {
  return useRecordQuery<Workflow>({
    path: `/workflows/${workflowId}`,
    refetchOn: WORKFLOW_EVENTS,
    enabled: workflowId !== undefined,
  });
}

/** Updates the workflow with `workflowId`, or creates one without it. */
export function useSaveWorkflow(workflowId?: string) {
  return useMutation({
    mutationFn: (request: PatchedWorkflowRequest) =>
      workflowId
        ? apiClient.patch<Workflow>(`/workflows/${workflowId}`, request)
        : apiClient.post<Workflow>('/workflows', request),
    meta: { emits: ['workflow:changed'], showsErrorInline: true },
  });
}

/** `onDeleted` runs even if the socket event has already unmounted the caller. */
export function useDeleteWorkflow(workflowId: string, onDeleted: () => void) {
  return useMutation({
    mutationFn: () => apiClient.delete(`/workflows/${workflowId}`),
    onSuccess: onDeleted,
    meta: { emits: ['workflow:changed'] },
  });
}

/** Newest first. */
export function useWorkflowRuns(contactId: string) {
  return useListQuery<WorkflowRun>({
    path: `/contacts/${contactId}/workflow-runs`,
    refetchOn: WORKFLOW_EVENTS,
  });
}

export function useStartWorkflowRun(contactId: string) {
  return useMutation({
    mutationFn: (workflowId: string) =>
      apiClient.post<WorkflowRun>(`/contacts/${contactId}/workflow-runs`, { workflowId }),
    meta: { emits: ['workflow-run:changed'] },
  });
}

export function useWorkflowRunAction(runId: string, action: 'stop' | 'retry') {
  return useMutation({
    mutationFn: () => apiClient.post<WorkflowRun>(`/workflow-runs/${runId}/${action}`),
    meta: { emits: ['workflow-run:changed'] },
  });
}
