import type {
  CustomField,
  CustomFieldUsage,
  PatchedCustomFieldUpdateRequest,
} from '@slatebook/contracts';
import { useMutation, useQueryClient, type InfiniteData } from '@tanstack/react-query';

import { apiClient } from './client';
import { getListKey, useListQuery, type Page } from './queries';

export const MAX_CUSTOM_FIELD_COUNT = 50;
const LIST_PATH = '/custom-fields';

/** All definitions in order: one page holds `MAX_CUSTOM_FIELD_COUNT`. */
export function useCustomFields() {
  return useListQuery<CustomField>({ path: LIST_PATH, refetchOn: ['custom-field:changed'] });
}

/** Updates the field with `fieldId`, or creates one without it. */
export function useSaveCustomField(fieldId?: string) {
  return useMutation({
    mutationFn: (request: PatchedCustomFieldUpdateRequest) =>
      fieldId
        ? apiClient.patch<CustomField>(`${LIST_PATH}/${fieldId}`, request)
        : apiClient.post<CustomField>(LIST_PATH, request),
    meta: { emits: ['custom-field:changed', 'contact:changed'], showsErrorInline: true },
  });
}

/** A mutation, because a confirmation must never show a cached count. */
export function useFetchCustomFieldUsage() {
  return useMutation({
    mutationFn: (fieldId: string) =>
      apiClient.get<CustomFieldUsage>(`${LIST_PATH}/${fieldId}/usage`),
  });
}

export function useDeleteCustomField(fieldId: string) {
  return useMutation({
    mutationFn: () => apiClient.delete(`${LIST_PATH}/${fieldId}`),
    meta: { emits: ['custom-field:changed', 'contact:changed'] },
  });
}

/** Shows the new order at once, and restores the previous one if the request fails. */
export function useReorderCustomFields() {
  const client = useQueryClient();
  const queryKey = getListKey(LIST_PATH);
  return useMutation({
    mutationFn: (fields: CustomField[]) =>
      apiClient.post(`${LIST_PATH}/reorder`, { fieldIds: fields.map(({ id }) => id) }),
    onMutate: (fields) => {
      void client.cancelQueries({ queryKey });
      const previousData = client.getQueryData(queryKey);
      client.setQueryData<InfiniteData<Page<CustomField>>>(queryKey, {
        pages: [{ results: fields, nextCursor: null }],
        pageParams: [''],
      });
      return previousData;
    },
    onError: (_error, _fields, previousData) => client.setQueryData(queryKey, previousData),
    meta: { emits: ['custom-field:changed'] },
  });
}
