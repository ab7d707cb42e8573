import { spacing } from '@slatebook/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '../../../components';
import { useIsWide } from '../../../hooks/useLayout';
import type { ProjectsView } from '../useProjectsView';
import { FilterChips } from './FilterChips';

interface ProjectFiltersProps {
  view: ProjectsView;
  overdueCount: number | undefined;
  /** A control after the search field. */
  searchTrailing: ReactNode;
}

/** The search field and the filter chips: on one line on a tablet, on two on a phone. */
export function ProjectFilters({ view, overdueCount, searchTrailing }: ProjectFiltersProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  return (
    <View style={isWide ? styles.wideFilters : styles.filters}>
      <View style={[styles.searchRow, isWide && styles.wideSearchRow]}>
        <SearchField
          key={view.resetCount}
          placeholder={t('projects.filters.search')}
          onSearch={(search) => view.changeFilters({ search: search || undefined })}
          style={styles.fill}
        />
        {searchTrailing}
      </View>
      <View style={isWide && styles.fill}>
        <FilterChips
          filters={view.filters}
          overdueCount={overdueCount}
          onChange={view.changeFilters}
        />
      </View>
    </View>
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
});
