import type { Notification } from '@slatebook/contracts';
import Bell from 'lucide-react-native/icons/bell';
import { useCallback, useEffect, useState } from 'react';

import { useFormatters } from '../../hooks/useFormatters';
import { navigationRef } from '../../navigation/navigation-actions';
import { usePlatformServices } from '../../services/platform-services';
import { openLink } from '../../stores/link-store';
import { NotificationBanner, type Banner } from './components/NotificationBanner';
import { describeNotification } from './notification-content';
import { useNewNotificationListener } from './useNewNotificationListener';
import { useOpenNotification } from './useOpenNotification';
import { usePushRegistration } from './usePushRegistration';

function isListFocused(): boolean {
  return navigationRef.getCurrentRoute()?.name === 'Notifications';
}

/** True when the focused screen already shows what the notification is about. */
function isShownOnScreen({ kind, recordId }: Notification): boolean {
  if (isListFocused()) return true;
  if (kind !== 'new_message') return false;
  const route = navigationRef.getCurrentRoute();
  return route?.name === 'Conversations' || Object.values(route?.params ?? {}).includes(recordId);
}

/** Shows a banner for a new notification or a foreground push, and opens a tapped push. */
export function NotificationHost() {
  const { push } = usePlatformServices();
  const { formatDateTime } = useFormatters();
  const openNotification = useOpenNotification();
  const [banner, setBanner] = useState<Banner | null>(null);
  const dismissBanner = useCallback(() => setBanner(null), []);

  useNewNotificationListener((notification) => {
    if (isShownOnScreen(notification)) return;
    const content = describeNotification(notification, formatDateTime);
    setBanner({ ...content, onPress: () => openNotification(notification) });
  });
  useEffect(
    () =>
      push?.onMessage(({ title, body, link, wasTapped }) => {
        if (wasTapped) openLink(link);
        else setBanner({ icon: Bell, tone: 'blue', title, body, onPress: () => openLink(link) });
      }),
    [push],
  );
  useEffect(
    () =>
      navigationRef.addListener('state', () => {
        if (isListFocused()) dismissBanner();
      }),
    [dismissBanner],
  );
  usePushRegistration();

  return banner && <NotificationBanner banner={banner} onDismiss={dismissBanner} />;
}
