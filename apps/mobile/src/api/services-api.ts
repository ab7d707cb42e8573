import type {
  PatchedResourceRequest,
  PatchedServiceRequest,
  RealtimeEventName,
  Resource,
  Service,
} from '@slatebook/contracts';
import { useMutation } from '@tanstack/react-query';

import { apiClient } from './client';
import { useAllPagesQuery } from './useAllPagesQuery';

/** Services and resources are archived and deleted alike. */
export type CatalogName = 'services' | 'resources';

const LIST_PARAMS = { includeArchived: true };
const CATALOG_EVENTS: RealtimeEventName[] = ['service:changed', 'resource:changed'];
// A booking changes `isInUse`.
const REFETCH_EVENTS: RealtimeEventName[] = [...CATALOG_EVENTS, 'appointment:changed'];

/** Every service, archived ones included. */
export function useServices() {
  return useAllPagesQuery<Service>({
    path: '/services',
    params: LIST_PARAMS,
    refetchOn: REFETCH_EVENTS,
  });
}

/** Every resource, archived ones included. */
export function useResources() {
  return useAllPagesQuery<Resource>({
    path: '/resources',
    params: LIST_PARAMS,
    refetchOn: REFETCH_EVENTS,
  });
}

function useSaveCatalogItem<Item, Request extends object>(catalog: CatalogName, id?: string) {
  return useMutation({
    mutationFn: (request: Request) =>
      id
        ? apiClient.patch<Item>(`/${catalog}/${id}`, request)
        : apiClient.post<Item>(`/${catalog}`, request),
    meta: { emits: CATALOG_EVENTS, showsErrorInline: true },
  });
}

export function useSaveService(serviceId?: string) {
  return useSaveCatalogItem<Service, PatchedServiceRequest>('services', serviceId);
}

export function useSaveResource(resourceId?: string) {
  return useSaveCatalogItem<Resource, PatchedResourceRequest>('resources', resourceId);
}

/** The server archives the item instead when an appointment refers to it. */
export function useDeleteCatalogItem(catalog: CatalogName) {
  return useMutation({
    mutationFn: (id: string) => apiClient.delete(`/${catalog}/${id}`),
    meta: { emits: CATALOG_EVENTS },
  });
}

export function useRestoreCatalogItem(catalog: CatalogName) {
  return useMutation({
    mutationFn: (id: string) => apiClient.patch(`/${catalog}/${id}`, { isArchived: false }),
    meta: { emits: CATALOG_EVENTS },
  });
}
