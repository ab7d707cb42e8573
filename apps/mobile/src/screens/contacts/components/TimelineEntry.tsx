import { colors, spacing } from '@slatebook/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, IconTile } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ActivityDescription } from '../activity-text';

interface TimelineEntryProps extends ActivityDescription {
  body: string;
  occurredAt: string;
  isLast: boolean;
  /** A pill or a control beside the title. */
  trailing?: ReactNode;
}

export function TimelineEntry({
  icon,
  tone,
  title,
  detail,
  body,
  occurredAt,
  isLast,
  trailing,
}: TimelineEntryProps) {
  const { formatDateTime } = useFormatters();
  return (
    <View testID="timeline-entry" style={styles.entry}>
      <View style={styles.iconColumn}>
        <IconTile icon={icon} tone={tone} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.content, !isLast && styles.spaced]}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText variant="bodyStrong">{title}</AppText>
            {detail ? <AppText variant="secondary">{detail}</AppText> : null}
            <AppText variant="caption">{formatDateTime(occurredAt)}</AppText>
          </View>
          {trailing}
        </View>
        {body ? <AppText selectable>{body}</AppText> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: spacing.md },
  iconColumn: { alignItems: 'center' },
  connector: { flex: 1, width: 2, marginVertical: spacing.xs, backgroundColor: colors.divider },
  content: { flex: 1, gap: 6 },
  spaced: { paddingBottom: spacing.gutter },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  titles: { flex: 1, gap: 1 },
});
