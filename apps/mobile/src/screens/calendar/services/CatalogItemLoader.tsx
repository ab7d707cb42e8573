import type { ReactNode } from 'react';

import type { ListQuery } from '../../../api/queries';
import { CardSkeleton, EditorScreen, QueryView, UnavailableState } from '../../../components';

interface CatalogItemLoaderProps<Item> {
  title: string;
  query: ListQuery<Item>;
  /** Undefined for a new item. */
  id: string | undefined;
  children(item: Item | undefined): ReactNode;
}

/** Renders an editor once its item is in `query`. */
export function CatalogItemLoader<Item extends { id: string }>({
  title,
  query,
  id,
  children,
}: CatalogItemLoaderProps<Item>) {
  const item = query.data?.find((candidate) => candidate.id === id);
  if (!id || item) return children(item);
  return (
    <EditorScreen title={title}>
      <QueryView query={query} skeleton={<CardSkeleton lineCount={6} />}>
        {() => <UnavailableState reason="missing" />}
      </QueryView>
    </EditorScreen>
  );
}
