import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { FailureState } from './FailureState';
import { ListSkeleton } from './Skeleton';

type QueryState<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused'> & {
  refetch(): Promise<unknown>;
};

interface QueryFallbackProps {
  query: QueryState<unknown>;
  skeleton?: ReactNode;
}

/** What a query without data shows: its skeleton, or why it failed. */
export function QueryFallback({ query, skeleton = <ListSkeleton /> }: QueryFallbackProps) {
  if (!query.error && !query.isPaused) return skeleton;
  return <FailureState error={query.error} onRetry={() => void query.refetch()} />;
}

interface QueryViewProps<Data> extends QueryFallbackProps {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}

export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  return query.data === undefined ? (
    <QueryFallback query={query} skeleton={skeleton} />
  ) : (
    children(query.data)
  );
}
