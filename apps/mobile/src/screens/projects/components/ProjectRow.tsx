import type { ProjectCard } from '@slatebook/contracts';
import { spacing, tones } from '@slatebook/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, ListRow, Pill } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAppNavigation } from '../../../navigation/navigation-actions';
import { joinDetails } from '../../../utils/text';
import { PROJECT_STATUS_TONES } from '../project-status';

interface ProjectRowProps {
  project: ProjectCard;
  /** The date under the status. By default it is the due date, else the shoot date. */
  dateField?: 'shootDate' | 'dueDate';
  isSelected?: boolean;
}

export function ProjectRow({
  project,
  dateField = project.dueDate ? 'dueDate' : 'shootDate',
  isSelected,
}: ProjectRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate, formatMoney } = useFormatters();
  const { status, daysOverdue, valueMinor } = project;
  const isOverdue = dateField === 'dueDate' && daysOverdue > 0;

  function getDateText(): string {
    const date = project[dateField];
    if (!date) return t('projects.noDate');
    if (isOverdue) return t('projects.daysOverdue', { count: daysOverdue });
    const key = dateField === 'dueDate' ? 'projects.dueOn' : 'projects.shootOn';
    return t(key, { date: formatDate(date) });
  }

  return (
    <ListRow
      title={project.title}
      subtitle={joinDetails(project.contactName, valueMinor > 0 && formatMoney(valueMinor))}
      isSelected={isSelected}
      onPress={() => navigation.navigate('ProjectDetails', { projectId: project.id })}
      trailing={
        <View style={styles.trailing}>
          <Pill label={t(`projects.status.${status}`)} tone={PROJECT_STATUS_TONES[status]} />
          <AppText variant="caption" color={isOverdue ? tones.red.text : undefined}>
            {getDateText()}
          </AppText>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', gap: spacing.xs },
});
