import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { colors, spacing } from '@slatebook/design-tokens';
import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, useCallback, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../api/error-messages';
import type { ListQuery } from '../../api/queries';
import { useBottomInset } from '../../hooks/usePane';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useIsOnline } from '../../stores/connection-store';
import { Button } from '../Button';
import { FAB_SIZE } from '../IconButton';
import { Notice } from '../Notice';
import { GroupedRow } from './GroupedRow';
import { QueryView } from './QueryView';

const KEEP_SCROLL_OFFSET = { disabled: true };

interface RowProps {
  item: unknown;
  renderRow(item: unknown): ReactElement;
}

// Items are compared by value: a refetch gives a new object to each item whose index changed.
const MemoizedRow = memo(
  ({ item, renderRow }: RowProps) => renderRow(item),
  (previous, next) =>
    previous.renderRow === next.renderRow &&
    replaceEqualDeep(previous.item, next.item) === previous.item,
);

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'ListHeaderComponent' | 'testID'
> {
  query: ListQuery<Item>;
  /** Keep it stable with `useCallback`, so rows render only when their item changes. */
  renderRow(item: Item): ReactElement;
  empty: ReactNode;
  skeleton?: ReactNode;
  /** `grouped` draws the rows as one card; `plain` leaves their look to `renderRow`. */
  appearance?: 'grouped' | 'plain';
  hasFab?: boolean;
}

/** A virtualised list with pagination, pull to refresh, and every loading and failure state. */
export function PagedList<Item extends { id: string }>({
  query,
  renderRow,
  empty,
  skeleton,
  appearance = 'grouped',
  hasFab,
  ...listProps
}: PagedListProps<Item>) {
  const paddingBottom = useBottomInset() + spacing.gutter + (hasFab ? FAB_SIZE + spacing.md : 0);
  const lastIndex = (query.data?.length ?? 0) - 1;
  const renderItem = useCallback(
    ({ item, index }: { item: Item; index: number }) => {
      const row = <MemoizedRow item={item} renderRow={renderRow} />;
      if (appearance === 'plain') return row;
      return (
        <GroupedRow isFirst={index === 0} isLast={index === lastIndex}>
          {row}
        </GroupedRow>
      );
    },
    [appearance, lastIndex, renderRow],
  );

  return (
    <FlashList
      data={query.data}
      keyExtractor={getItemId}
      renderItem={renderItem}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      onEndReached={() => fetchNextPageIfIdle(query)}
      onEndReachedThreshold={1}
      refreshControl={useRefreshControl(query.refetch)}
      contentContainerStyle={{
        paddingHorizontal: spacing.gutter,
        paddingTop: spacing.sm,
        paddingBottom,
      }}
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton}>
          {() => empty}
        </QueryView>
      }
      ListFooterComponent={<NextPageFooter query={query} />}
      {...listProps}
    />
  );
}

function getItemId(item: { id: string }): string {
  return item.id;
}

/** Fetches the next page, after any running refetch: cancelling that would delay new rows. */
export function fetchNextPageIfIdle(query: ListQuery<unknown>): void {
  if (!query.hasNextPage) return;
  const rowCount = query.data?.length;
  void query.fetchNextPage({ cancelRefetch: false }).then((result) => {
    // A call during a refetch only joins it, and adds no rows.
    if (!result.isError && result.data?.length === rowCount) fetchNextPageIfIdle(result);
  });
}

interface NextPageFooterProps {
  query: ListQuery<unknown>;
}

export function NextPageFooter({ query }: NextPageFooterProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!query.hasNextPage || !isOnline) return null;
  const retryButton = (
    <Button
      label={t('common.actions.retry')}
      variant="secondary"
      size="small"
      onPress={() => fetchNextPageIfIdle(query)}
    />
  );
  return (
    <View style={styles.footer}>
      {query.isFetchNextPageError ? (
        <Notice tone="red" message={getErrorMessage(query.error)} action={retryButton} />
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.textCaption} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.lg },
});
