import type { ProjectCard } from '@slatebook/contracts';
import { useTranslation } from 'react-i18next';

import { OptionSheet, ToneDot, type Option } from '../../../components';
import { i18n } from '../../../i18n';
import { PROJECT_STATUS_TONES, PROJECT_STATUSES, type ProjectStatus } from '../project-status';
import { useMoveProject } from '../useMoveProject';

export function getStatusOptions(): Option<ProjectStatus>[] {
  return PROJECT_STATUSES.map((status) => ({
    value: status,
    label: i18n.t(`projects.status.${status}`),
    leading: <ToneDot tone={PROJECT_STATUS_TONES[status]} />,
  }));
}

interface StatusSheetProps {
  /** The sheet shows while there is a project. */
  project: ProjectCard | undefined;
  onClose(): void;
}

/** Moves a project to the top of another column. */
export function StatusSheet({ project, onClose }: StatusSheetProps) {
  const { t } = useTranslation();
  const moveProject = useMoveProject();
  return (
    <OptionSheet
      title={t('projects.move.title')}
      options={getStatusOptions()}
      value={project?.status}
      isVisible={project !== undefined}
      onClose={onClose}
      onSelect={(status) => {
        if (project && status !== project.status) moveProject(project, { status, afterId: null });
      }}
    />
  );
}
