import type {
  operations,
  Opportunity,
  OpportunityRequest,
  OpportunityTotals,
  PatchedOpportunityUpdateRequest,
} from '@slatebook/contracts';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { apiClient } from './client';
import { FUNNEL_EVENTS } from './funnels-api';
import { getRecordKey, useListQuery, useRecordQuery } from './queries';

export type OpportunityFilters = NonNullable<
  operations['opportunitiesTotalsRetrieve']['parameters']['query']
>;

export function useOpportunities(filters: OpportunityFilters) {
  return useListQuery<Opportunity>({
    path: '/opportunities',
    params: filters,
    refetchOn: FUNNEL_EVENTS,
  });
}

export function useOpportunityTotals(filters: OpportunityFilters) {
  return useRecordQuery<OpportunityTotals>({
    path: '/opportunities/totals',
    params: filters,
    refetchOn: FUNNEL_EVENTS,
  });
}

export function useOpportunity(opportunityId: string | undefined) {
  return useRecordQuery<Opportunity>({
    path: `/opportunities/${opportunityId}`,
    refetchOn: FUNNEL_EVENTS,
    enabled: opportunityId !== undefined,
  });
}

function useCacheOpportunity(): (opportunity: Opportunity) => void {
  const client = useQueryClient();
  return (opportunity) =>
    void client.setQueryData(getRecordKey(`/opportunities/${opportunity.id}`), opportunity);
}

/** Updates the opportunity with `opportunityId`, or creates one without it. */
export function useSaveOpportunity(opportunityId?: string) {
  return useMutation({
    mutationFn: (request: OpportunityRequest | PatchedOpportunityUpdateRequest) =>
      opportunityId
        ? apiClient.patch<Opportunity>(`/opportunities/${opportunityId}`, request)
        : apiClient.post<Opportunity>('/opportunities', request),
    onSuccess: useCacheOpportunity(),
    meta: { emits: ['opportunity:changed', 'activity:changed'], showsErrorInline: true },
  });
}

export function useChangeOpportunityStatus(opportunityId: string) {
  return useMutation({
    mutationFn: (action: 'win' | 'lose' | 'reopen') =>
      apiClient.post<Opportunity>(`/opportunities/${opportunityId}/${action}`),
    onSuccess: useCacheOpportunity(),
    // Winning changes the contact's type to client.
    meta: { emits: ['opportunity:changed', 'activity:changed', 'contact:changed'] },
  });
}

/** `onDeleted` runs even if the socket event has already unmounted the caller. */
export function useDeleteOpportunity(opportunityId: string, onDeleted: () => void) {
  return useMutation({
    mutationFn: () => apiClient.delete(`/opportunities/${opportunityId}`),
    onSuccess: onDeleted,
    meta: { emits: ['opportunity:changed'] },
  });
}
