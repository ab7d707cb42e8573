import type {
  Funnel,
  FunnelBoard,
  FunnelCreateRequest,
  Opportunity,
  PatchedFunnelUpdateRequest,
  RealtimeEventName,
  Stage,
} from '@slatebook/contracts';
import { useMutation } from '@tanstack/react-query';

import { apiClient } from './client';
import { useListQuery, useRecordQuery } from './queries';

/** Deleting a contact, a stage or a funnel changes opportunities and their totals too. */
export const FUNNEL_EVENTS: RealtimeEventName[] = [
  'funnel:changed',
  'opportunity:changed',
  'contact:changed',
];

/** A workspace has at most 100 funnels, so one page holds all. */
const FUNNEL_LIST_PARAMS = { limit: 100 };

export function useFunnels() {
  return useListQuery<Funnel>({
    path: '/funnels',
    params: FUNNEL_LIST_PARAMS,
    refetchOn: FUNNEL_EVENTS,
  });
}

export function useFunnel(funnelId: string | undefined) {
  return useRecordQuery<Funnel>({
    path: `/funnels/${funnelId}`,
    refetchOn: ['funnel:changed', 'member:changed'],
    enabled: funnelId !== undefined,
  });
}

export function useFunnelBoard(funnelId: string, status: Opportunity['status']) {
  return useRecordQuery<FunnelBoard>({
    path: `/funnels/${funnelId}/board`,
    params: { status },
    refetchOn: FUNNEL_EVENTS,
    keepsPreviousData: true,
  });
}

export function useCreateFunnel() {
  return useMutation({
    mutationFn: (request: FunnelCreateRequest) => apiClient.post<Funnel>('/funnels', request),
    meta: { emits: ['funnel:changed'], showsErrorInline: true },
  });
}

export function useUpdateFunnel(funnelId: string) {
  return useMutation({
    mutationFn: (request: PatchedFunnelUpdateRequest) =>
      apiClient.patch<Funnel>(`/funnels/${funnelId}`, request),
    meta: { emits: ['funnel:changed'], showsErrorInline: true },
  });
}

/** `onDeleted` runs even if the socket event has already unmounted the caller. */
export function useDeleteFunnel(funnelId: string, onDeleted: () => void) {
  return useMutation({
    mutationFn: () => apiClient.delete(`/funnels/${funnelId}`),
    onSuccess: onDeleted,
    meta: { emits: ['funnel:changed'] },
  });
}

export function useCreateStage(funnelId: string) {
  return useMutation({
    mutationFn: (name: string) => apiClient.post<Stage>('/stages', { funnelId, name }),
    meta: { emits: ['funnel:changed'], showsErrorInline: true },
  });
}

export function useRenameStage(stageId: string) {
  return useMutation({
    mutationFn: (name: string) => apiClient.patch<Stage>(`/stages/${stageId}`, { name }),
    meta: { emits: ['funnel:changed'], showsErrorInline: true },
  });
}

export function useDeleteStage(stageId: string) {
  return useMutation({
    mutationFn: (targetStageId: string | undefined) =>
      apiClient.delete(`/stages/${stageId}`, { targetStageId }),
    meta: { emits: ['funnel:changed'], showsErrorInline: true },
  });
}

export function useReorderStages(funnelId: string) {
  return useMutation({
    mutationFn: (stageIds: string[]) =>
      apiClient.post<Funnel>(`/funnels/${funnelId}/reorder-stages`, { stageIds }),
    // Requests in one scope run serially, so the last drop wins.
    scope: { id: `reorder-stages:${funnelId}` },
    meta: { emits: ['funnel:changed'] },
  });
}
