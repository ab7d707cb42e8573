import type {
  Contact,
  ContactDetail,
  ContactRequest,
  ContactRestoration,
  DeletionSummary,
  DuplicateContacts,
  operations,
  PaginatedContactList,
  TagSuggestions,
} from '@slatebook/contracts';
import { useMutation, useQueryClient, type InfiniteData } from '@tanstack/react-query';

import { apiClient } from './client';
import { getListKey, getRecordKey, useListQuery, useRecordQuery } from './queries';

export type ContactFilters = NonNullable<operations['contactsList']['parameters']['query']>;
type DuplicateFilters = NonNullable<
  operations['contactsDuplicatesRetrieve']['parameters']['query']
>;
type ContactPages = InfiniteData<PaginatedContactList>;

const DELETION_EVENTS = [
  'contact:changed',
  'activity:changed',
  'appointment:changed',
  'conversation:changed',
  'opportunity:changed',
  'project:changed',
  'workflow-run:changed',
] as const;

export function useContacts(filters: ContactFilters) {
  return useListQuery<Contact>({
    path: '/contacts',
    params: filters,
    refetchOn: ['contact:changed'],
    keepsPreviousData: true,
  });
}

/** Like `useContacts`, and also returns the first page, which has the total. */
export function useContactsWithTotal(filters: ContactFilters) {
  const client = useQueryClient();
  const query = useContacts(filters);
  // Reading `dataUpdatedAt` subscribes to refetches that change the total but no loaded row.
  const firstPage = query.dataUpdatedAt
    ? client.getQueryData<ContactPages>(getListKey('/contacts', filters))?.pages[0]
    : undefined;
  return { query, firstPage };
}

export function useContact(contactId: string | undefined) {
  return useRecordQuery<ContactDetail>({
    path: `/contacts/${contactId}`,
    refetchOn: ['contact:changed', 'media:changed', 'member:changed'],
    enabled: contactId !== undefined,
  });
}

/** Returns a lookup in the cached lists, whose rows lack `ownerName` and `videos`. */
export function useFindListedContact(): (contactId: string) => Contact | undefined {
  const client = useQueryClient();
  return (contactId) =>
    client
      .getQueriesData<ContactPages>({ queryKey: getListKey('/contacts') })
      .flatMap(([, data]) => data?.pages ?? [])
      .flatMap((page) => page.results)
      .find((contact) => contact.id === contactId);
}

export function useTagSuggestions(search: string) {
  return useRecordQuery<TagSuggestions>({
    path: '/contacts/tags',
    params: { search },
    refetchOn: ['contact:changed'],
    keepsPreviousData: true,
  });
}

export function useDuplicateContacts(filters: DuplicateFilters) {
  return useRecordQuery<DuplicateContacts>({
    path: '/contacts/duplicates',
    params: filters,
    refetchOn: ['contact:changed'],
    enabled: Boolean(filters.email || filters.phone),
  });
}

/** Updates the contact with `contactId`, or creates one without it. */
export function useSaveContact(contactId?: string) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (request: ContactRequest) =>
      contactId
        ? apiClient.patch<ContactDetail>(`/contacts/${contactId}`, request)
        : apiClient.post<ContactDetail>('/contacts', request),
    onSuccess: (contact) => client.setQueryData(getRecordKey(`/contacts/${contact.id}`), contact),
    meta: { emits: ['contact:changed'], showsErrorInline: true },
  });
}

/** A mutation, because a confirmation must never show a cached summary. */
export function useFetchDeletionSummary(contactId: string) {
  return useMutation({
    mutationFn: () => apiClient.get<DeletionSummary>(`/contacts/${contactId}/deletion-summary`),
  });
}

export function useDeleteContact(contactId: string) {
  return useMutation({
    mutationFn: () => apiClient.delete(`/contacts/${contactId}`),
    meta: { emits: [...DELETION_EVENTS] },
  });
}

export function useRestoreContact(contactId: string) {
  return useMutation({
    mutationFn: () => apiClient.post<ContactRestoration>(`/contacts/${contactId}/restore`),
    meta: { emits: [...DELETION_EVENTS], showsErrorInline: true },
  });
}
