import type { Member } from '@slatebook/contracts';
import { useMemo } from 'react';

import { useListQuery, type ListQuery } from './queries';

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
