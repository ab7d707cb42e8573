import type { Activity, CallRequest } from '@slatebook/contracts';
import { useMutation } from '@tanstack/react-query';

import { apiClient } from './client';
import { useListQuery } from './queries';

export function useActivities(contactId: string) {
  return useListQuery<Activity>({
    path: `/contacts/${contactId}/activities`,
    refetchOn: ['activity:changed'],
  });
}

/** Updates the note with `noteId`, or creates one without it. */
export function useSaveNote(contactId: string, noteId?: string) {
  return useMutation({
    mutationFn: (body: string) =>
      noteId
        ? apiClient.patch<Activity>(`/notes/${noteId}`, { body })
        : apiClient.post<Activity>(`/contacts/${contactId}/notes`, { body }),
    meta: { emits: ['activity:changed'], showsErrorInline: true },
  });
}

export function useDeleteNote(noteId: string) {
  return useMutation({
    mutationFn: () => apiClient.delete(`/notes/${noteId}`),
    meta: { emits: ['activity:changed'] },
  });
}

export function postCall(contactId: string, request: CallRequest): Promise<Activity> {
  return apiClient.post<Activity>(`/contacts/${contactId}/calls`, request);
}
