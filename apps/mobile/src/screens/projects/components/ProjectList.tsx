import type { ProjectCard } from '@slatebook/contracts';
import { breakpoints } from '@slatebook/design-tokens';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { BoardFilters } from '../../../api/board-api';
import { useProjects } from '../../../api/projects-api';
import { Chip, ChipRow, PagedList } from '../../../components';
import { useFontScale } from '../../../hooks/useFontScale';
import { OPEN_FILTER, type StatusFilter } from '../project-status';
import { ProjectRow } from './ProjectRow';
import { SelectChip } from './SelectChip';
import { getStatusOptions } from './StatusSheet';

const ORDERINGS = ['shootDate', 'dueDate'] as const;

export type ListOrdering = (typeof ORDERINGS)[number];

interface ProjectListProps {
  filters: BoardFilters;
  status: StatusFilter;
  ordering: ListOrdering;
  selectedId: string | undefined;
  empty: ReactNode;
  onChangeStatus(status: StatusFilter): void;
  onChangeOrdering(ordering: ListOrdering): void;
}

export function ProjectList({
  filters,
  status,
  ordering,
  selectedId,
  empty,
  onChangeStatus,
  onChangeOrdering,
}: ProjectListProps) {
  const { t } = useTranslation();
  const isTabular = useWindowDimensions().width / useFontScale() >= breakpoints.rail;
  const statusParams = status === OPEN_FILTER ? { openOnly: true } : { status };
  const query = useProjects({ ...filters, ...statusParams, ordering });
  const renderRow = useCallback(
    (project: ProjectCard) => (
      <ProjectRow
        project={project}
        dateField={ordering}
        isTabular={isTabular}
        isSelected={project.id === selectedId}
      />
    ),
    [ordering, isTabular, selectedId],
  );
  const openOption = {
    value: OPEN_FILTER,
    label: t('projects.filters.open'),
    description: t('projects.filters.openDescription'),
  } as const;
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
        <SelectChip<NonNullable<StatusFilter>>
          title={t('projects.editor.status')}
          anyOption={{ label: t('projects.filters.anyStatus') }}
          options={[openOption, ...getStatusOptions()]}
          value={status}
          onChange={onChangeStatus}
        />
      </ChipRow>
      <PagedList testID="project-list" query={query} renderRow={renderRow} empty={empty} />
    </>
  );
}
