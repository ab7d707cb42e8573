import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUnreadNotificationCount } from '../../api/notifications-api';
import { CountBadge, IconButton } from '../../components';
import { useAppNavigation } from '../../navigation/navigation-actions';

/** A header button with the unread count, which opens the list. */
export function NotificationsButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = useUnreadNotificationCount();
  return (
    <View>
      <IconButton
        icon={Bell}
        label={count ? t('notifications.unreadButton', { count }) : t('notifications.title')}
        onPress={() => navigation.navigate('Notifications')}
      />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={count} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -5, right: -5, pointerEvents: 'none' },
});
