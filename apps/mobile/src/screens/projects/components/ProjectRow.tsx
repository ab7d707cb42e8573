import type { ProjectCard } from '@slatebook/contracts';
import { spacing, tones } from '@slatebook/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, ListRow, Pill } from '../../../components';
import { useFontScale } from '../../../hooks/useFontScale';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAppNavigation } from '../../../navigation/navigation-actions';
import { joinDetails } from '../../../utils/text';
import { PROJECT_STATUS_TONES } from '../project-status';

const COLUMN_WIDTHS = { status: 116, date: 124, value: 120 };

interface ProjectRowProps {
  project: ProjectCard;
  /** The date beside the status. By default it is the due date, else the shoot date. */
  dateField?: 'shootDate' | 'dueDate';
  /** Set where the screen already names the client. */
  hidesContact?: boolean;
  /** Puts the status, the date and the value in columns, for a wide list. */
  isTabular?: boolean;
  isSelected?: boolean;
}

export function ProjectRow({
  project,
  dateField = project.dueDate ? 'dueDate' : 'shootDate',
  hidesContact,
  isTabular,
  isSelected,
}: ProjectRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate, formatMoney } = useFormatters();
  const fontScale = useFontScale();
  const { status, daysOverdue, valueMinor } = project;
  const isOverdue = dateField === 'dueDate' && daysOverdue > 0;

  function getDateText(): string {
    const date = project[dateField];
    if (!date) return t('projects.noDate');
    if (isOverdue) return t('projects.daysOverdue', { count: daysOverdue });
    const key = dateField === 'dueDate' ? 'projects.dueOn' : 'projects.shootOn';
    return t(key, { date: formatDate(date) });
  }

  const getColumnStyle = (column: keyof typeof COLUMN_WIDTHS) =>
    isTabular && { minWidth: COLUMN_WIDTHS[column] * fontScale };
  const statusAndDate = (
    <>
      <View style={[styles.status, getColumnStyle('status')]}>
        <Pill label={t(`projects.status.${status}`)} tone={PROJECT_STATUS_TONES[status]} />
      </View>
      <AppText
        variant="secondary"
        color={isOverdue ? tones.red.text : undefined}
        style={getColumnStyle('date')}
      >
        {getDateText()}
      </AppText>
    </>
  );
  const value = (
    <AppText variant="bodyStrong" style={[styles.value, getColumnStyle('value')]}>
      {valueMinor > 0 && formatMoney(valueMinor)}
    </AppText>
  );
  const rowProps = {
    title: project.title,
    isSelected,
    onPress: () => navigation.navigate('ProjectDetails', { projectId: project.id }),
  };
  const subtitle = joinDetails(
    !hidesContact && project.contactName,
    t(`projects.type.${project.type}`),
  );

  if (isTabular) {
    const columns = (
      <View style={styles.line}>
        {statusAndDate}
        {value}
      </View>
    );
    return <ListRow {...rowProps} subtitle={subtitle} trailing={columns} />;
  }
  return (
    <ListRow {...rowProps}>
      <View style={styles.line}>
        <AppText variant="secondary" numberOfLines={1} style={styles.subtitle}>
          {subtitle}
        </AppText>
        {value}
      </View>
      <View style={[styles.line, styles.lastLine]}>{statusAndDate}</View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  lastLine: { flexWrap: 'wrap', rowGap: spacing.xs, marginTop: 6 },
  subtitle: { flex: 1 },
  status: { alignItems: 'flex-start' },
  value: { flexShrink: 0, textAlign: 'right' },
});
