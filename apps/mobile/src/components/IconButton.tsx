import { colors, radii, shadows, sizes, spacing, tones } from '@slatebook/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { useBottomInset } from '../hooks/usePane';
import { useIsOnline } from '../stores/connection-store';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export const FAB_SIZE = 56;

const ICON_COLORS = {
  surface: colors.text,
  primary: colors.onPrimary,
  tinted: colors.primary,
  plain: colors.textSecondary,
};

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  variant?: keyof typeof ICON_COLORS;
}

export function IconButton({ icon, label, variant = 'surface', style, ...props }: IconButtonProps) {
  const isTinted = variant === 'tinted';
  return (
    <Touchable
      aria-label={label}
      hitSlop={isTinted ? spacing.xs : undefined}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      <Icon icon={icon} size={isTinted ? 18 : 20} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

interface FabProps {
  label: string;
  onPress(): void;
}

/** The floating create button. */
export function Fab({ label, onPress }: FabProps) {
  const bottom = useBottomInset() + spacing.lg;
  const isOnline = useIsOnline();
  return (
    <Touchable
      aria-label={label}
      requiresNetwork
      onPress={onPress}
      style={[
        styles.button,
        styles.primary,
        styles.fab,
        !isOnline && styles.offlineFab,
        { bottom },
      ]}
    >
      <Icon icon={Plus} size={24} color={colors.onPrimary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  surface: { backgroundColor: colors.surface, boxShadow: shadows.card },
  primary: { backgroundColor: colors.primary },
  tinted: { width: 36, height: 36, borderRadius: radii.tile, backgroundColor: tones.blue.tint },
  plain: {},
  fab: {
    position: 'absolute',
    right: spacing.gutter,
    width: FAB_SIZE,
    height: FAB_SIZE,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
  // Opaque, so that the rows under it do not show through.
  offlineFab: { opacity: 1, backgroundColor: colors.controlOutline },
});
