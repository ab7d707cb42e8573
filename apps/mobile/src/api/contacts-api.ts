import type { Contact, ContactRequest, operations } from '@slatebook/contracts';
import { useMutation } from '@tanstack/react-query';

import { apiClient } from './client';
import { useListQuery, useRecordQuery } from './queries';

export type ContactFilters = NonNullable<operations['contactsList']['parameters']['query']>;

export function useContacts(filters: ContactFilters) {
  return useListQuery<Contact>({
    path: '/contacts',
    params: filters,
    refetchOn: ['contact:changed'],
    keepsPreviousData: true,
  });
}

export function useContact(contactId: string | undefined) {
  return useRecordQuery<Contact>({
    path: `/contacts/${contactId}`,
    refetchOn: ['contact:changed'],
    enabled: contactId !== undefined,
  });
}

/** Updates the contact with `contactId`, or creates one without it. */
export function useSaveContact(contactId?: string) {
  return useMutation({
    mutationFn: (request: ContactRequest) =>
      contactId
        ? apiClient.patch<Contact>(`/contacts/${contactId}`, request)
        : apiClient.post<Contact>('/contacts', request),
    meta: { emits: ['contact:changed'], showsErrorInline: true },
  });
}
