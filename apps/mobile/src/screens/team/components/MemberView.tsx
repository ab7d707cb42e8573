import type { Member } from '@slatebook/contracts';
import type { ComponentType, ReactNode } from 'react';

import { useMembers } from '../../../api/members-api';
import { CardSkeleton, QueryFallback, UnavailableState } from '../../../components';

interface MemberViewProps {
  memberId: string;
  title: string;
  /** Wraps the loading, failure and missing states. */
  Frame: ComponentType<{ title: string; children: ReactNode }>;
  children(member: Member, team: Member[]): ReactNode;
}

/** Reads one active or invited member from the team list, which is also cached offline. */
export function MemberView({ memberId, title, Frame, children }: MemberViewProps) {
  const query = useMembers();
  const member = query.data?.find(({ id, status }) => id === memberId && status !== 'removed');
  if (query.data && member) return children(member, query.data);
  return (
    <Frame title={title}>
      {query.data ? (
        <UnavailableState reason="missing" />
      ) : (
        <QueryFallback query={query} skeleton={<CardSkeleton lineCount={6} />} />
      )}
    </Frame>
  );
}
