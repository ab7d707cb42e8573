import { colors, sizes, spacing } from '@slatebook/design-tokens';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFontScale } from '../hooks/useFontScale';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const MIN_TEXTS_WIDTH = 130;

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  titleColor?: string;
  /** 0 sets no limit, as it does for `subtitleLineCount`. */
  titleLineCount?: number;
  /** At the end of the title's line, such as a time. */
  titleTrailing?: ReactNode;
  subtitle?: string;
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** Content inside the pressable area, such as a pill or an amount. */
  trailing?: ReactNode;
  /** Moves `trailing` below the texts when it would leave them too narrow. */
  wrapsTrailing?: boolean;
  /** Controls of their own, outside the pressable area. */
  actions?: ReactNode;
  hasChevron?: boolean;
  /** The row's record is open in the detail pane. */
  isSelected?: boolean;
  /** A `secondary` title and no padding, for use outside a card. */
  isCompact?: boolean;
  /** More lines under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  titleLineCount = 2,
  titleTrailing,
  subtitle,
  subtitleLineCount = 1,
  leading,
  trailing,
  wrapsTrailing,
  actions,
  hasChevron,
  isSelected,
  isCompact,
  style,
  children,
  ...touchableProps
}: ListRowProps) {
  const flexBasis = MIN_TEXTS_WIDTH * useFontScale();
  const contentStyle = [
    styles.content,
    !isCompact && styles.padded,
    Boolean(actions) && styles.besideActions,
  ];
  const content = (
    <>
      {leading}
      <View style={[styles.body, wrapsTrailing && styles.wrappingBody]}>
        <View style={wrapsTrailing ? [styles.wrappingTexts, { flexBasis }] : styles.fill}>
          <View style={styles.titleLine}>
            <AppText
              variant={isCompact ? 'secondary' : 'bodyStrong'}
              color={titleColor}
              numberOfLines={titleLineCount}
              style={styles.fill}
            >
              {title}
            </AppText>
            {titleTrailing}
          </View>
          {subtitle ? (
            <AppText variant="secondary" numberOfLines={subtitleLineCount}>
              {subtitle}
            </AppText>
          ) : null}
          {children}
        </View>
        {trailing}
      </View>
      {hasChevron && <Icon icon={ChevronRight} size={18} color={colors.textCaption} />}
    </>
  );
  return (
    <View style={[styles.row, isSelected && styles.selected, style]}>
      {touchableProps.onPress ? (
        <Touchable style={contentStyle} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle} testID={touchableProps.testID}>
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
    minHeight: sizes.touchTarget,
  },
  padded: { minHeight: sizes.row, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  besideActions: { paddingRight: spacing.sm },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: spacing.md },
  wrappingBody: { flexWrap: 'wrap', rowGap: spacing.xs },
  wrappingTexts: { flexGrow: 1, flexShrink: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.lg,
  },
});
