import { colors, radii, shadows, sizes, spacing } from '@slatebook/design-tokens';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface ToggleRowProps extends Omit<TouchableProps, 'children'> {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
  /** A quiet label with no padding, for use outside a `RowGroup`. */
  isCompact?: boolean;
}

export function ToggleRow({
  label,
  description,
  value,
  onChange,
  isCompact,
  style,
  ...props
}: ToggleRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
      style={[styles.row, !isCompact && styles.padded, style]}
      {...props}
    >
      <View style={styles.texts}>
        <AppText variant={isCompact ? 'secondary' : 'bodyStrong'}>{label}</AppText>
        {description ? <AppText variant="secondary">{description}</AppText> : null}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  padded: { minHeight: sizes.row, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  texts: { flex: 1 },
  track: {
    width: 46,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.controlOutline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.control,
  },
});
