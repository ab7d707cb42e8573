import type { ProjectCard } from '@slatebook/contracts';
import { breakpoints } from '@slatebook/design-tokens';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { BoardFilters } from '../../../api/board-api';
import { useProjects } from '../../../api/projects-api';
import { Chip, ChipRow, PagedList } from '../../../components';
import { useFontScale } from '../../../hooks/useFontScale';
import type { ProjectStatus } from '../project-status';
import { ProjectRow } from './ProjectRow';
import { SelectChip } from './SelectChip';
import { getStatusOptions } from './StatusSheet';

const ORDERINGS = ['shootDate', 'dueDate'] as const;

/** Every status but Delivered and Archived, whose old dates would fill the top of the list. */
const OPEN = 'open';

type StatusFilter = ProjectStatus | typeof OPEN;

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
  const isTabular = useWindowDimensions().width / useFontScale() >= breakpoints.rail;
  const [status, setStatus] = useState<StatusFilter | undefined>(OPEN);
  const statusParams = status === OPEN ? { openOnly: true } : { status };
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
    value: OPEN,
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
        <SelectChip<StatusFilter>
          title={t('projects.editor.status')}
          anyOption={{ label: t('projects.filters.anyStatus') }}
          options={[openOption, ...getStatusOptions()]}
          value={status}
          onChange={setStatus}
        />
      </ChipRow>
      <PagedList testID="project-list" query={query} renderRow={renderRow} empty={empty} />
    </>
  );
}
