import type {
  InviteMemberRequest,
  Member,
  PatchedMemberAccessRequest,
  RemovalPreview,
} from '@slatebook/contracts';
import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';

import { refreshAccount } from './account-api';
import { apiClient } from './client';
import { useListQuery, useRecordQuery, type ListQuery } from './queries';

const MEMBER_LIST_PARAMS = { limit: 200 };

/** The whole team, with invited and removed members. */
export function useMembers(): ListQuery<Member> {
  return useListQuery({
    path: '/members',
    params: MEMBER_LIST_PARAMS,
    refetchOn: ['member:changed'],
  });
}

export function useActiveMembers(): Member[] {
  const { data } = useMembers();
  return useMemo(() => data?.filter((member) => member.status === 'active') ?? [], [data]);
}

export function useMembersById(): Map<string, Member> {
  const { data } = useMembers();
  return useMemo(() => new Map(data?.map((member) => [member.id, member])), [data]);
}

export function useInviteMember() {
  return useMutation({
    mutationFn: (request: InviteMemberRequest) => apiClient.post<Member>('/members', request),
    meta: { emits: ['member:changed'], showsErrorInline: true },
  });
}

/** Refetches the account afterwards, since owners can change their own role. */
export function useChangeMemberAccess(memberId: string) {
  return useMutation({
    mutationFn: (changes: PatchedMemberAccessRequest) =>
      apiClient.patch<Member>(`/members/${memberId}`, changes),
    onSuccess: refreshAccount,
    meta: { emits: ['member:changed'], showsErrorInline: true },
  });
}

export function useInvitationAction(memberId: string, action: 'resend' | 'revoke') {
  return useMutation({
    mutationFn: () => apiClient.post(`/members/${memberId}/${action}`),
    meta: { emits: ['member:changed'] },
  });
}

export function useRemovalPreview(memberId: string, successorId: string | undefined) {
  return useRecordQuery<RemovalPreview>({
    path: `/members/${memberId}/removal-preview`,
    params: { successorId },
    refetchOn: ['appointment:changed', 'contact:changed', 'project:changed'],
  });
}

export function useRemoveMember(memberId: string) {
  return useMutation({
    mutationFn: (successorId: string) =>
      apiClient.post(`/members/${memberId}/remove`, { successorId }),
    onSuccess: refreshAccount,
    meta: {
      emits: ['member:changed', 'appointment:changed', 'contact:changed', 'project:changed'],
      showsErrorInline: true,
    },
  });
}
