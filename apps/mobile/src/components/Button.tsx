import { colors, radii, sizes, spacing, tones } from '@slatebook/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { text: colors.onPrimary, fill: colors.primary, border: colors.primary },
  secondary: { text: colors.text, fill: colors.surface, border: colors.fieldBorder },
  danger: { text: colors.onPrimary, fill: tones.red.text, border: tones.red.text },
  plain: { text: colors.primary, fill: colors.transparent, border: colors.transparent },
  plainDanger: { text: tones.red.text, fill: colors.transparent, border: colors.transparent },
};

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  /** `header` matches the height of an `IconButton`; `small` is a pill for use inside a row. */
  size?: 'regular' | 'header' | 'small';
  isLoading?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  isLoading,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const { text, fill, border } = VARIANTS[variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      hitSlop={isSmall ? spacing.xs : undefined}
      style={[styles.button, styles[size], { backgroundColor: fill, borderColor: border }, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={text} />}
      {!isLoading && icon && <Icon icon={icon} size={isSmall ? 15 : 18} color={text} />}
      <AppText
        variant={isSmall ? 'secondaryStrong' : 'bodyStrong'}
        color={text}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  regular: { minHeight: sizes.button },
  header: { minHeight: sizes.touchTarget },
  small: { minHeight: 36, gap: 6, paddingHorizontal: spacing.md, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
