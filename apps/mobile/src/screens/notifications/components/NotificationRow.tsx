import type { Notification } from '@slatebook/contracts';
import { colors } from '@slatebook/design-tokens';
import { useTranslation } from 'react-i18next';

import { AppText, IconTile, ListRow, ToneDot } from '../../../components';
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
    <ListRow
      aria-label={joinDetails(title, body, time, isUnread && t('notifications.unread'))}
      title={title}
      titleColor={isUnread ? undefined : colors.textSecondary}
      subtitle={body}
      subtitleLineCount={2}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={isUnread && <ToneDot tone="blue" />}
      onPress={() => onPress(notification)}
    >
      <AppText variant="caption">{time}</AppText>
    </ListRow>
  );
}
