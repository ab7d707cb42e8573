import { colors, radii, spacing, tones } from '@slatebook/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const CHIP_HIT_SLOP = { top: 5, bottom: 5 };
const APPEARANCES = {
  normal: { text: colors.text, fill: colors.surface, border: colors.fieldBorder },
  selected: { text: colors.onPrimary, fill: colors.text, border: colors.text },
  invalid: { text: tones.red.text, fill: tones.red.tint, border: tones.red.text },
};

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  count?: number;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Leave undefined for a chip that is an action and not a choice. */
  isSelected?: boolean;
  isInvalid?: boolean;
}

export function Chip({
  label,
  count,
  icon,
  trailingIcon,
  isSelected,
  isInvalid,
  style,
  ...props
}: ChipProps) {
  const selection = isSelected ? 'selected' : 'normal';
  const { text, fill, border } = APPEARANCES[isInvalid ? 'invalid' : selection];
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      hitSlop={CHIP_HIT_SLOP}
      style={[styles.chip, { backgroundColor: fill, borderColor: border }, style]}
      {...props}
    >
      {icon && <Icon icon={icon} size={15} color={text} />}
      <AppText variant="secondaryStrong" color={text} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {count !== undefined && (
        <AppText variant="secondary" color={isSelected ? text : undefined}>
          {count}
        </AppText>
      )}
      {trailingIcon && <Icon icon={trailingIcon} size={15} color={text} />}
    </Touchable>
  );
}

interface ChipListProps {
  children: ReactNode;
}

/** One line of chips that scrolls sideways. It spans the screen and has its own gutter. */
export function ChipRow({ children }: ChipListProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

/** Chips or pills that wrap onto several lines. */
export function ChipGroup({ children }: ChipListProps) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 34,
    maxWidth: 260,
    paddingHorizontal: 13,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: CHIP_HIT_SLOP.top },
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
