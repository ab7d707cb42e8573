import type {
  operations,
  PatchedTemplateWriteRequest,
  Template,
  TemplateOptions,
} from '@slatebook/contracts';
import { useMutation } from '@tanstack/react-query';

import { apiClient } from './client';
import { useListQuery, useRecordQuery } from './queries';
import { useAllPagesQuery } from './useAllPagesQuery';

export type TemplateFilters = NonNullable<operations['templatesList']['parameters']['query']>;

export function useTemplates(filters: TemplateFilters) {
  return useListQuery<Template>({
    path: '/templates',
    params: filters,
    refetchOn: ['template:changed'],
    keepsPreviousData: true,
  });
}

export function useAllTemplates(enabled: boolean) {
  return useAllPagesQuery<Template>({
    path: '/templates',
    refetchOn: ['template:changed'],
    enabled,
  });
}

export function useTemplate(templateId: string | undefined) {
  return useRecordQuery<Template>({
    path: `/templates/${templateId}`,
    refetchOn: ['template:changed'],
    enabled: templateId !== undefined,
  });
}

/** The variables with example values, and the body length limit of each channel. */
export function useTemplateOptions() {
  return useRecordQuery<TemplateOptions>({
    path: '/templates/variables',
    refetchOn: ['workspace:changed', 'member:changed'],
  });
}

/** Updates the template with `templateId`, or creates one without it. */
export function useSaveTemplate(templateId?: string) {
  return useMutation({
    mutationFn: (request: PatchedTemplateWriteRequest) =>
      templateId
        ? apiClient.patch<Template>(`/templates/${templateId}`, request)
        : apiClient.post<Template>('/templates', request),
    meta: { emits: ['template:changed'], showsErrorInline: true },
  });
}

/** Sends `updatedAt`, so that the server refuses content that the owner has not seen. */
export function useApproveTemplate() {
  return useMutation({
    mutationFn: ({ id, updatedAt }: Template) =>
      apiClient.post<Template>(`/templates/${id}/approve`, { updatedAt }),
    meta: { emits: ['template:changed'] },
  });
}

export function useRejectTemplate(templateId: string) {
  return useMutation({
    mutationFn: (reason: string) =>
      apiClient.post<Template>(`/templates/${templateId}/reject`, { reason }),
    meta: { emits: ['template:changed'], showsErrorInline: true },
  });
}

export function useDuplicateTemplate(templateId: string) {
  return useMutation({
    mutationFn: () => apiClient.post<Template>(`/templates/${templateId}/duplicate`),
    meta: { emits: ['template:changed'] },
  });
}

/** `onDeleted` runs even if the socket event has already unmounted the caller. */
export function useDeleteTemplate(templateId: string, onDeleted: () => void) {
  return useMutation({
    mutationFn: () => apiClient.delete(`/templates/${templateId}`),
    onSuccess: onDeleted,
    meta: { emits: ['template:changed'] },
  });
}
