import type { ProjectCard } from '@slatebook/contracts';
import { spacing } from '@slatebook/design-tokens';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BoardFilters } from '../../../api/board-api';
import { useProjects } from '../../../api/projects-api';
import { PagedList, SegmentedControl } from '../../../components';
import { ProjectRow } from './ProjectRow';

const ORDERINGS = ['shootDate', 'dueDate'] as const;

export type ListOrdering = (typeof ORDERINGS)[number];

interface ProjectListProps {
  filters: BoardFilters;
  ordering: ListOrdering;
  selectedId: string | undefined;
  empty: ReactNode;
  onChangeOrdering(ordering: ListOrdering): void;
}

export function ProjectList({
  filters,
  ordering,
  selectedId,
  empty,
  onChangeOrdering,
}: ProjectListProps) {
  const { t } = useTranslation();
  const query = useProjects({ ...filters, ordering });
  const renderRow = useCallback(
    (project: ProjectCard) => (
      <ProjectRow project={project} dateField={ordering} isSelected={project.id === selectedId} />
    ),
    [ordering, selectedId],
  );
  return (
    <>
      <View style={styles.ordering}>
        <SegmentedControl
          label={t('projects.view.sort')}
          options={ORDERINGS.map((value) => ({ value, label: t(`projects.view.${value}`) }))}
          value={ordering}
          onChange={onChangeOrdering}
        />
      </View>
      <PagedList testID="project-list" query={query} renderRow={renderRow} empty={empty} />
    </>
  );
}

const styles = StyleSheet.create({
  ordering: { maxWidth: 420, marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
});
