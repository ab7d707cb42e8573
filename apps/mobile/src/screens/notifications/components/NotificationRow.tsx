import type { Notification } from '@slatebook/contracts';
import { sizes, spacing } from '@slatebook/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, IconTile, ToneDot, Touchable } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/text';
import { describeNotification } from '../notification-content';

interface NotificationRowProps {
  notification: Notification;
  onPress(notification: Notification): void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { icon, tone, title, body } = describeNotification(notification, formatDateTime);
  const isUnread = notification.readAt === null;
  const time = formatDateTime(notification.createdAt);
  return (
    <Touchable
      aria-label={joinDetails(title, body, time, isUnread && t('notifications.unread'))}
      onPress={() => onPress(notification)}
      style={styles.row}
    >
      <IconTile icon={icon} tone={tone} size={40} />
      <View style={styles.texts}>
        <AppText variant={isUnread ? 'bodyStrong' : 'body'} numberOfLines={2}>
          {title}
        </AppText>
        {body ? (
          <AppText variant="secondary" numberOfLines={2}>
            {body}
          </AppText>
        ) : null}
        <AppText variant="caption">{time}</AppText>
      </View>
      {isUnread && <ToneDot tone="blue" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
});
