import { colors, durations, radii, shadows, sizes, spacing, tones } from '@slatebook/design-tokens';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useIsWide } from '../../hooks/useLayout';
import { TAB_BAR_HEIGHT, useTabBarOffset } from '../../hooks/usePane';
import { dismissToast, useToastStore } from '../../stores/toast-store';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export function ToastView() {
  const toast = useToastStore((state) => state.toast);
  const bottom = useTabBarOffset() + spacing.md + (useIsWide() ? 0 : TAB_BAR_HEIGHT);

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  if (!toast) return null;
  const { message, isError, action } = toast;
  return (
    <View style={[styles.positioner, { bottom }]}>
      <Animated.View
        testID="toast"
        entering={FadeIn.duration(durations.fast)}
        style={[styles.toast, isError && styles.error, !action && styles.passive]}
      >
        <Icon icon={isError ? TriangleAlert : CircleCheck} size={18} color={colors.onPrimary} />
        <AppText variant="secondaryStrong" color={colors.onPrimary} style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          >
            <AppText variant="bodyStrong" color={isError ? colors.onPrimary : colors.primaryMuted}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  positioner: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    width: '100%',
    maxWidth: 440,
    minHeight: sizes.field,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  error: { backgroundColor: tones.red.text },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
