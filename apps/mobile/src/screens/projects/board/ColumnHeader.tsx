import type { BoardColumn } from '@slatebook/contracts';
import { spacing } from '@slatebook/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, ToneDot } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { PROJECT_STATUS_TONES } from '../project-status';

interface ColumnHeaderProps {
  column: BoardColumn;
  /** Fits two lines, so that a long total wraps under the status. */
  height: number;
}

export function ColumnHeader({ column, height }: ColumnHeaderProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { status, count, totalValueMinor } = column;
  return (
    <View accessible role="heading" style={[styles.header, { height }]}>
      <View style={styles.title}>
        <ToneDot tone={PROJECT_STATUS_TONES[status]} />
        <AppText variant="bodyStrong">{t(`projects.status.${status}`)}</AppText>
        <AppText variant="secondary" testID={`column-count-${status}`}>
          {count}
        </AppText>
      </View>
      {count > 0 && <AppText variant="secondary">{formatMoney(totalValueMinor)}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
