import type { ProjectCard } from '@slatebook/contracts';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BoardFilters } from '../../../api/board-api';
import { useProjects } from '../../../api/projects-api';
import { Chip, ChipRow, NoResultsState, PagedList } from '../../../components';
import type { ProjectStatus } from '../project-status';
import { ProjectRow } from './ProjectRow';
import { SelectChip } from './SelectChip';
import { getStatusOptions } from './StatusSheet';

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
  const [status, setStatus] = useState<ProjectStatus>();
  const query = useProjects({ ...filters, status, ordering });
  const renderRow = useCallback(
    (project: ProjectCard) => (
      <ProjectRow project={project} dateField={ordering} isSelected={project.id === selectedId} />
    ),
    [ordering, selectedId],
  );
  return (
    <>
      <ChipRow>
        {ORDERINGS.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={t(`projects.view.${value}`)}
            isSelected={value === ordering}
            onPress={() => onChangeOrdering(value)}
          />
        ))}
        <SelectChip<ProjectStatus>
          title={t('projects.editor.status')}
          anyLabel={t('projects.filters.anyStatus')}
          options={getStatusOptions()}
          value={status}
          onChange={setStatus}
        />
      </ChipRow>
      <PagedList
        testID="project-list"
        query={query}
        renderRow={renderRow}
        empty={status ? <NoResultsState /> : empty}
      />
    </>
  );
}
