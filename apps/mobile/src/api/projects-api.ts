import type {
  operations,
  PatchedProjectUpdateRequest,
  Project,
  ProjectCard,
  ProjectCreateRequest,
} from '@slatebook/contracts';
import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { apiClient } from './client';
import { getRecordKey, useListQuery, useRecordQuery } from './queries';

export type ProjectFilters = NonNullable<operations['projectsList']['parameters']['query']>;

export function useProjects(filters: ProjectFilters, { enabled = true } = {}) {
  return useListQuery<ProjectCard>({
    path: '/projects',
    params: filters,
    refetchOn: ['project:changed'],
    enabled,
    // Another contact's projects must not stand in while these load.
    keepsPreviousData: filters.contactId === undefined,
  });
}

export function useProject(projectId: string | undefined) {
  return useRecordQuery<Project>({
    path: `/projects/${projectId}`,
    refetchOn: ['project:changed'],
    enabled: projectId !== undefined,
  });
}

/** Stores the response of a write, so that details show it before the refetch. */
export function cacheProject(client: QueryClient, project: Project): Project {
  client.setQueryData(getRecordKey(`/projects/${project.id}`), project);
  return project;
}

/** Updates the project with `projectId`, or creates one without it. */
export function useSaveProject(projectId?: string) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: async (request: ProjectCreateRequest | PatchedProjectUpdateRequest) =>
      cacheProject(
        client,
        projectId
          ? await apiClient.patch<Project>(`/projects/${projectId}`, request)
          : await apiClient.post<Project>('/projects', request),
      ),
    meta: { emits: ['project:changed', 'activity:changed'], showsErrorInline: true },
  });
}

export function useDuplicateProject(projectId: string) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: async () =>
      cacheProject(client, await apiClient.post<Project>(`/projects/${projectId}/duplicate`)),
    meta: { emits: ['project:changed'] },
  });
}

export function useDeleteProject(projectId: string) {
  return useMutation({
    mutationFn: () => apiClient.delete(`/projects/${projectId}`),
    meta: { emits: ['project:changed'] },
  });
}
