import type { Dashboard } from '@slatebook/contracts';
import { colors, radii, sizes, spacing, tones } from '@slatebook/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, ToneDot, Touchable } from '../../../components';
import { openSection } from '../../../navigation/navigation-actions';
import { PROJECT_STATUS_TONES, PROJECT_STATUSES } from '../../projects/project-status';
import { PanelCard } from './PanelCard';

const LEGEND_ROW_COUNT = 3;

interface ProjectStatusCardProps {
  counts: Dashboard['projectsByStatus'];
}

export function ProjectStatusCard({ counts }: ProjectStatusCardProps) {
  const { t } = useTranslation();
  const entries = PROJECT_STATUSES.filter((status) => status !== 'archived').map((status) => ({
    status,
    count: counts[status] ?? 0,
    tone: PROJECT_STATUS_TONES[status],
    label: t(`projects.status.${status}`),
  }));
  const totalCount = entries.reduce((sum, { count }) => sum + count, 0);
  const legendColumns = [entries.slice(0, LEGEND_ROW_COUNT), entries.slice(LEGEND_ROW_COUNT)];

  return (
    <PanelCard
      title={t('dashboard.projects.title')}
      note={t('dashboard.projects.total', { count: totalCount })}
    >
      <View aria-hidden style={[styles.bar, totalCount === 0 && styles.emptyBar]}>
        {entries
          .filter(({ count }) => count > 0)
          .map(({ status, count, tone }) => (
            <View
              key={status}
              style={[styles.segment, { flex: count, backgroundColor: tones[tone].text }]}
            />
          ))}
      </View>
      <View style={styles.legend}>
        {legendColumns.map((column, columnIndex) => (
          <View key={columnIndex} style={styles.legendColumn}>
            {column.map(({ status, count, tone, label }) => (
              <Touchable
                key={status}
                aria-label={`${label}: ${count}`}
                style={styles.entry}
                onPress={() => openSection('Projects', { status })}
              >
                <ToneDot tone={tone} />
                <AppText variant="secondary" style={styles.label}>
                  {label}
                </AppText>
                <AppText testID={`project-count-${status}`} variant="bodyStrong">
                  {count}
                </AppText>
              </Touchable>
            ))}
          </View>
        ))}
      </View>
    </PanelCard>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3, height: 10 },
  emptyBar: { borderRadius: radii.pill, backgroundColor: colors.track },
  segment: { minWidth: 6, borderRadius: 4 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: '9%',
    marginTop: spacing.xs,
    marginBottom: -spacing.md,
  },
  legendColumn: { flexGrow: 1 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: sizes.touchTarget },
  label: { flexGrow: 1 },
});
