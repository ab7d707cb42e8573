import { durations, shadows, spacing } from '@slatebook/design-tokens';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { cardStyle, IconButton, IconTile, ListRow } from '../../../components';
import { joinDetails } from '../../../utils/text';
import type { NotificationContent } from '../notification-content';

export const BANNER_DURATION_MS = 6000;

export interface Banner extends NotificationContent {
  onPress(): void;
}

interface NotificationBannerProps {
  banner: Banner;
  /** Must be a stable reference: a change restarts the timer. */
  onDismiss(): void;
}

export function NotificationBanner({ banner, onDismiss }: NotificationBannerProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(joinDetails(banner.title, banner.body));
    const timer = setTimeout(onDismiss, BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [banner, onDismiss]);

  return (
    <View style={[styles.positioner, { top: top + spacing.xs }]}>
      <Animated.View
        testID="notification-banner"
        entering={FadeIn.duration(durations.fast)}
        style={styles.banner}
      >
        <ListRow
          title={banner.title}
          subtitle={banner.body}
          subtitleLineCount={2}
          leading={<IconTile icon={banner.icon} tone={banner.tone} />}
          actions={
            <IconButton
              icon={X}
              label={t('common.actions.dismiss')}
              variant="plain"
              onPress={onDismiss}
              style={styles.dismiss}
            />
          }
          onPress={() => {
            onDismiss();
            banner.onPress();
          }}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  positioner: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: { ...cardStyle, width: '100%', maxWidth: 440, boxShadow: shadows.floating },
  dismiss: { marginHorizontal: -spacing.md },
});
