import { colors, spacing } from '@slatebook/design-tokens';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import type { DateKey } from '../../../utils/dates';

interface DateSeparatorProps {
  date: DateKey;
}

export function DateSeparator({ date }: DateSeparatorProps) {
  const { formatRelativeDate } = useFormatters();
  return (
    <View style={styles.separator}>
      <View style={styles.rule} />
      <AppText role="heading" variant="captionStrong" color={colors.textSecondary}>
        {formatRelativeDate(date, 'long')}
      </AppText>
      <View style={styles.rule} />
    </View>
  );
}

const styles = StyleSheet.create({
  separator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  rule: { flex: 1, height: 1, backgroundColor: colors.fieldBorder },
});
