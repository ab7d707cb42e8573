import type { Project } from '@slatebook/contracts';
import { colors, radii, sizes, spacing, tones } from '@slatebook/design-tokens';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, ChipGroup, Pill, Touchable } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { PROJECT_STATUS_TONES, PROJECT_STATUSES } from '../project-status';

const PROGRESS_STATUSES = PROJECT_STATUSES.filter((status) => status !== 'archived');

interface FactProps {
  label: string;
  value: string;
  color?: string;
}

function Fact({ label, value, color }: FactProps) {
  return (
    <View accessible style={styles.fact}>
      <AppText variant="caption">{label}</AppText>
      <AppText variant="bodyStrong" color={color}>
        {value}
      </AppText>
    </View>
  );
}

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
  const describeDate = (date: string | null) =>
    date ? formatDate(date, 'medium') : t('projects.details.notSet');
  return (
    <>
      <AppText role="heading" variant="title">
        {project.title}
      </AppText>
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
      <Card style={styles.card}>
        <View aria-hidden style={styles.steps}>
          {PROGRESS_STATUSES.map((step, index) => (
            <View key={step} style={[styles.step, index <= reachedIndex && styles.reachedStep]} />
          ))}
        </View>
        <View style={styles.facts}>
          <Fact label={t('projects.details.shoot')} value={describeDate(project.shootDate)} />
          <Fact
            label={t('projects.details.due')}
            value={describeDate(project.dueDate)}
            color={daysOverdue > 0 ? tones.red.text : undefined}
          />
          <Fact label={t('projects.details.value')} value={formatMoney(project.valueMinor)} />
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  statusButton: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginVertical: -spacing.sm,
  },
  card: { gap: spacing.md },
  steps: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.track },
  reachedStep: { backgroundColor: colors.primary },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  fact: { flexGrow: 1 },
});
