import { durations, shadows, sizes, spacing } from '@slatebook/design-tokens';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, cardStyle, IconButton, IconTile, Touchable } from '../../../components';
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
        <Touchable
          style={styles.content}
          onPress={() => {
            onDismiss();
            banner.onPress();
          }}
        >
          <IconTile icon={banner.icon} tone={banner.tone} size={40} />
          <View style={styles.texts}>
            <AppText variant="bodyStrong" numberOfLines={1}>
              {banner.title}
            </AppText>
            {banner.body ? (
              <AppText variant="secondary" numberOfLines={2}>
                {banner.body}
              </AppText>
            ) : null}
          </View>
        </Touchable>
        <IconButton
          icon={X}
          label={t('common.actions.dismiss')}
          variant="plain"
          onPress={onDismiss}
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
  banner: {
    ...cardStyle,
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 440,
    paddingRight: spacing.xs,
    boxShadow: shadows.floating,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
