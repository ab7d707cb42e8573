import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useBoard } from '../../api/board-api';
import {
  Button,
  IconButton,
  NoResultsState,
  QueryView,
  Screen,
  ScreenScrollView,
} from '../../components';
import { useFontScale } from '../../hooks/useFontScale';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsWide } from '../../hooks/useLayout';
import { useAppNavigation, useOpenDetail } from '../../navigation/navigation-actions';
import type { ScreenProps } from '../../navigation/route-types';
import { joinDetails } from '../../utils/text';
import { BoardSkeleton } from './board/BoardSkeleton';
import { ProjectBoard } from './board/ProjectBoard';
import { NoProjectsState } from './components/NoProjectsState';
import { ProjectFilters } from './components/ProjectFilters';
import { ProjectList } from './components/ProjectList';
import { sumColumns } from './project-status';
import { useCanCreateProject } from './useCanCreateProject';
import { useProjectsView } from './useProjectsView';

/** Below this, a fourth header button leaves the title no room. */
const MIN_FULL_HEADER_WIDTH = 360;

export function ProjectsScreen({ route }: ScreenProps<'Projects'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const canCreateProject = useCanCreateProject();
  const isWide = useIsWide();
  const isNarrow = useWindowDimensions().width / useFontScale() < MIN_FULL_HEADER_WIDTH;
  const selectedId = useOpenDetail()?.params?.projectId as string | undefined;
  const view = useProjectsView(route.params);
  const { filters, hasFilters, isList } = view;
  const query = useBoard(filters);
  const board = query.data;
  const totals = board && isList ? sumColumns(board, view.listStatus) : board;
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const showsFilters = isWide || isSearchOpen || hasFilters;
  const emptyState = hasFilters || board?.count ? <NoResultsState /> : <NoProjectsState />;
  const createProps = {
    icon: Plus,
    label: t('projects.new'),
    requiresNetwork: true,
    onPress: () => navigation.navigate('ProjectEditor', { revealsOnBoard: !isList }),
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
          status={view.listStatus}
          ordering={view.ordering}
          selectedId={selectedId}
          empty={emptyState}
          onChangeStatus={view.setListStatus}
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
        totals &&
        joinDetails(
          t('projects.count', { count: totals.count }),
          !isNarrow && totals.totalValueMinor > 0 && formatMoney(totals.totalValueMinor),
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
          {canCreateProject && isWide && <Button size="header" {...createProps} />}
          {canCreateProject && !isWide && <IconButton variant="primary" {...createProps} />}
        </>
      }
    >
      {showsFilters && (
        <ProjectFilters
          view={view}
          overdueCount={board?.overdueCount}
          searchTrailing={isNarrow && viewToggle}
        />
      )}
      {renderContent()}
    </Screen>
  );
}
