import type { Project } from '@slatebook/contracts';
import { sizes, spacing, tones } from '@slatebook/design-tokens';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChipGroup, Pill, ProgressCard, RecordTitle, Touchable } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { isInCurrentYear } from '../../../utils/dates';
import { PROJECT_STATUS_TONES, PROJECT_STATUSES } from '../project-status';

const PROGRESS_STATUSES = PROJECT_STATUSES.filter((status) => status !== 'archived');

interface ProjectSummaryProps {
  project: Project;
  onChangeStatus(): void;
}

export function ProjectSummary({ project, onChangeStatus }: ProjectSummaryProps) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { status, daysOverdue } = project;
  const statusName = t(`projects.status.${status}`);
  const reachedIndex = PROGRESS_STATUSES.findIndex((other) => other === status);
  // The year takes the weekday's room, so that the three facts fit on one line.
  const describeDate = (date: string | null) =>
    date
      ? formatDate(date, isInCurrentYear(date) ? 'medium' : 'short')
      : t('projects.details.notSet');
  return (
    <>
      <RecordTitle title={project.title} />
      <ChipGroup>
        <Touchable
          aria-label={t('projects.details.changeStatus', { status: statusName })}
          requiresNetwork
          onPress={onChangeStatus}
          style={styles.statusButton}
        >
          <Pill label={statusName} tone={PROJECT_STATUS_TONES[status]} trailingIcon={ChevronDown} />
        </Touchable>
        <Pill label={t(`projects.type.${project.type}`)} />
        {daysOverdue > 0 && (
          <Pill tone="red" label={t('projects.daysOverdue', { count: daysOverdue })} />
        )}
      </ChipGroup>
      <ProgressCard
        stepCount={PROGRESS_STATUSES.length}
        reachedStepCount={reachedIndex + 1}
        facts={[
          { label: t('projects.details.shoot'), value: describeDate(project.shootDate) },
          {
            label: t('projects.details.due'),
            value: describeDate(project.dueDate),
            color: daysOverdue > 0 ? tones.red.text : undefined,
          },
          { label: t('projects.details.value'), value: formatMoney(project.valueMinor) },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  statusButton: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginVertical: -spacing.sm,
  },
});
