import type { Activity } from '@slatebook/contracts';
import { spacing } from '@slatebook/design-tokens';
import { StyleSheet, View } from 'react-native';

import { AppText, IconTile } from '../../../components';
import { useDescribeActivity } from '../../contacts/activity-text';

const TILE_SIZE = 28;

interface ActivityEntryProps {
  activity: Activity;
}

export function ActivityEntry({ activity }: ActivityEntryProps) {
  const { icon, tone, title, detail } = useDescribeActivity()(activity);
  return (
    <View accessible style={styles.entry}>
      <IconTile icon={icon} tone={tone} size={TILE_SIZE} />
      <View style={styles.texts}>
        <AppText variant="secondaryStrong">{title}</AppText>
        {detail !== '' && (
          <AppText variant="secondary" numberOfLines={2}>
            {detail}
          </AppText>
        )}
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
  entry: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, paddingVertical: 6 },
  texts: { flex: 1, alignSelf: 'center' },
});
