import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { colors, radii, shadows, sizes, spacing } from '@slatebook/design-tokens';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Avatar, BrandMark, CountBadge, Icon, Touchable } from '../components';
import { useLayout } from '../hooks/useLayout';
import { useMembership } from '../hooks/useMembership';
import { openSection } from './navigation-actions';
import { useAccessibleSections } from './sections';
import { getFocusedSection, pressTab, useTabItem, type TabItemProps } from './tab-items';

const WIDTHS = { rail: 76, sidebar: 224 };

function SidebarItem({ hasLabel, ...props }: TabItemProps & { hasLabel: boolean }) {
  const { label, count, touchableProps } = useTabItem(props);
  const color = props.isSelected ? colors.primary : colors.textSecondary;
  return (
    <Touchable
      style={[styles.row, !hasLabel && styles.iconOnly, props.isSelected && styles.selected]}
      {...touchableProps}
    >
      <Icon icon={props.section.icon} size={hasLabel ? 20 : 22} color={color} />
      {hasLabel && (
        <AppText
          variant={props.isSelected ? 'bodyStrong' : 'body'}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          style={styles.fill}
        >
          {label}
        </AppText>
      )}
      <View style={!hasLabel && styles.cornerBadge}>
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}

/** The tablet's navigation: an icon rail, with labels when the window is wide enough. */
export function Sidebar(barProps: BottomTabBarProps) {
  const { t } = useTranslation();
  const { top, bottom, left } = useSafeAreaInsets();
  const { name, workspace } = useMembership();
  const hasLabels = useLayout() === 'sidebar';
  const sections = useAccessibleSections().filter((section) => section.name !== 'More');
  const focusedSection = getFocusedSection(barProps);
  const frame = {
    width: WIDTHS[hasLabels ? 'sidebar' : 'rail'] + left,
    paddingLeft: left,
    paddingTop: top + spacing.xl,
    paddingBottom: bottom + spacing.lg,
  };
  const edgeRowStyle = [styles.row, styles.edgeRow, !hasLabels && styles.iconOnly];

  return (
    <View style={[styles.sidebar, frame]}>
      <View style={edgeRowStyle}>
        <BrandMark size={34} />
        {hasLabels && <AppText variant="heading">{t('common.appName')}</AppText>}
      </View>
      <ScrollView showsVerticalScrollIndicator={false}>
        <View role="tablist" testID="main-navigation" style={styles.items}>
          {sections.map((section) => (
            <SidebarItem
              key={section.name}
              section={section}
              hasLabel={hasLabels}
              isSelected={section === focusedSection}
              onPress={() => pressTab(barProps, section)}
            />
          ))}
        </View>
      </ScrollView>
      <Touchable
        aria-label={`${name}, ${workspace.name}`}
        onPress={() => openSection('More')}
        style={edgeRowStyle}
      >
        <Avatar name={name} size={36} />
        {hasLabels && (
          <View style={styles.fill}>
            <AppText variant="bodyStrong" numberOfLines={1}>
              {name}
            </AppText>
            <AppText variant="caption" numberOfLines={1}>
              {workspace.name}
            </AppText>
          </View>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: {
    borderRightWidth: 1,
    borderRightColor: colors.fieldBorder,
    backgroundColor: colors.surfaceTranslucent,
  },
  items: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  edgeRow: { paddingHorizontal: spacing.gutter },
  iconOnly: { justifyContent: 'center', minHeight: sizes.button, paddingHorizontal: 0 },
  selected: { backgroundColor: colors.surface, boxShadow: shadows.card },
  fill: { flex: 1 },
  cornerBadge: { position: 'absolute', top: 2, right: 2 },
});
