import { colors, sizes, spacing } from '@slatebook/design-tokens';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  titleColor?: string;
  subtitle?: string;
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** Content inside the pressable area, such as a pill or an amount. */
  trailing?: ReactNode;
  /** Controls of their own, outside the pressable area. */
  actions?: ReactNode;
  hasChevron?: boolean;
  /** The row's record is open in the detail pane. */
  isSelected?: boolean;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleLineCount = 1,
  leading,
  trailing,
  actions,
  hasChevron,
  isSelected,
  ...touchableProps
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} color={colors.textCaption} />}
    </>
  );
  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      {touchableProps.onPress ? (
        <Touchable style={styles.content} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content} testID={touchableProps.testID}>
          {content}
        </View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  selected: { backgroundColor: colors.surfaceSelected },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.lg,
  },
});
