import type { Activity } from '@slatebook/contracts';
import { colors, spacing } from '@slatebook/design-tokens';
import { StyleSheet, View } from 'react-native';

import { AppText, IconTile } from '../../../components';
import { useDescribeActivity } from '../../contacts/activity-text';

const TILE_SIZE = 26;

interface ActivityEntryProps {
  activity: Activity;
}

export function ActivityEntry({ activity }: ActivityEntryProps) {
  const { icon, tone, title, detail } = useDescribeActivity()(activity);
  return (
    <View accessible style={styles.entry}>
      <IconTile icon={icon} tone={tone} size={TILE_SIZE} />
      <View style={styles.texts}>
        <View style={styles.summary}>
          <AppText variant="secondaryStrong" color={colors.text} style={styles.summaryText}>
            {title}
          </AppText>
          {detail !== '' && (
            <AppText variant="secondary" numberOfLines={2} style={styles.summaryText}>
              {detail}
            </AppText>
          )}
        </View>
        {activity.body !== '' && (
          <AppText variant="secondary" numberOfLines={4}>
            {activity.body}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'flex-start', gap: 10, paddingVertical: 6 },
  texts: { flex: 1, paddingTop: spacing.xs },
  // `detail` wraps below `title` as a whole.
  summary: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  summaryText: { maxWidth: '100%' },
});
