import { spacing } from '@slatebook/design-tokens';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useBoard } from '../../api/board-api';
import {
  Button,
  CardSkeleton,
  IconButton,
  NoResultsState,
  QueryView,
  Screen,
  ScreenScrollView,
  SearchField,
} from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsWide } from '../../hooks/useLayout';
import { useAppNavigation, useOpenDetail } from '../../navigation/navigation-actions';
import type { ScreenProps } from '../../navigation/route-types';
import { joinDetails } from '../../utils/text';
import { ProjectBoard } from './board/ProjectBoard';
import { FilterChips } from './components/FilterChips';
import { NoProjectsState } from './components/NoProjectsState';
import { ProjectList } from './components/ProjectList';
import { useProjectsView } from './useProjectsView';

/** Below this, a fourth header button leaves the title no room. */
const MIN_FULL_HEADER_WIDTH = 360;
const SKELETON_CARD_COUNT = { phone: 3, wide: 12 };

function BoardSkeleton() {
  const length = SKELETON_CARD_COUNT[useIsWide() ? 'wide' : 'phone'];
  return (
    <View style={styles.skeleton}>
      {Array.from({ length }, (_, index) => (
        <CardSkeleton key={index} lineCount={5} style={styles.skeletonCard} />
      ))}
    </View>
  );
}

export function ProjectsScreen({ route }: ScreenProps<'Projects'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const isWide = useIsWide();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = !isWide && width / fontScale < MIN_FULL_HEADER_WIDTH;
  const selectedId = useOpenDetail()?.params?.projectId as string | undefined;
  const view = useProjectsView(route.params);
  const { filters, hasFilters, isList } = view;
  const query = useBoard(filters);
  const board = query.data;
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const showsFilters = isWide || isSearchOpen || hasFilters;
  const emptyState = hasFilters || board?.count ? <NoResultsState /> : <NoProjectsState />;
  const createProps = {
    icon: Plus,
    label: t('projects.new'),
    requiresNetwork: true,
    onPress: () => navigation.navigate('ProjectEditor'),
  };

  const viewToggle = (
    <IconButton
      icon={isList ? SquareKanban : List}
      label={t(isList ? 'projects.view.showBoard' : 'projects.view.showList')}
      onPress={() => view.setIsList(!isList)}
    />
  );

  function toggleSearch(): void {
    if (hasFilters) view.clearFilters();
    setIsSearchOpen(!showsFilters);
  }

  function renderContent(): ReactNode {
    if (isList)
      return (
        <ProjectList
          key={view.resetCount}
          filters={filters}
          ordering={view.ordering}
          selectedId={selectedId}
          empty={emptyState}
          onChangeOrdering={view.setOrdering}
        />
      );
    if (board?.count)
      return (
        <ProjectBoard
          board={board}
          filters={filters}
          requestedStatus={view.requestedStatus}
          isPlaceholder={query.isPlaceholderData}
          selectedId={selectedId}
          onRefresh={query.refetch}
        />
      );
    return (
      <ScreenScrollView isFullWidth onRefresh={query.refetch}>
        <QueryView query={query} skeleton={<BoardSkeleton />}>
          {() => emptyState}
        </QueryView>
      </ScreenScrollView>
    );
  }

  return (
    <Screen
      title={t('common.sections.Projects')}
      subtitle={
        board &&
        joinDetails(
          t('projects.count', { count: board.count }),
          !isNarrow && formatMoney(board.totalValueMinor),
        )
      }
      actions={
        <>
          {!isWide && (
            <IconButton
              icon={showsFilters ? X : Search}
              label={t(showsFilters ? 'projects.filters.hide' : 'projects.filters.show')}
              onPress={toggleSearch}
            />
          )}
          {!isNarrow && viewToggle}
          {isWide ? (
            <Button size="header" {...createProps} />
          ) : (
            <IconButton variant="primary" {...createProps} />
          )}
        </>
      }
    >
      {showsFilters && (
        <View style={isWide ? styles.wideFilters : styles.filters}>
          <View style={[styles.searchRow, isWide && styles.wideSearchRow]}>
            <SearchField
              key={view.resetCount}
              placeholder={t('projects.filters.search')}
              onSearch={(search) => view.changeFilters({ search: search || undefined })}
              style={styles.fill}
            />
            {isNarrow && viewToggle}
          </View>
          <View style={isWide && styles.fill}>
            <FilterChips
              filters={filters}
              overdueCount={board?.overdueCount}
              onChange={view.changeFilters}
            />
          </View>
        </View>
      )}
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.xs, marginTop: spacing.xs },
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
  },
  wideFilters: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.xs,
    marginBottom: spacing.md,
  },
  wideSearchRow: { width: 256, marginRight: -spacing.sm },
  fill: { flex: 1 },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  skeletonCard: { flexGrow: 1, flexBasis: 220 },
});
