import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { colors, radii, shadows, sizes, spacing } from '@slatebook/design-tokens';
import { StyleSheet, View } from 'react-native';

import { AppText, CountBadge, Icon, Touchable } from '../components';
import { TAB_BAR_HEIGHT, useTabBarOffset } from '../hooks/usePane';
import { screensWithoutTabBar } from './feature-routes';
import { useAccessibleSections } from './sections';
import { getFocusedSection, pressTab, useTabItem, type TabItemProps } from './tab-items';

function TabBarItem(props: TabItemProps) {
  const { label, count, touchableProps } = useTabItem(props);
  const color = props.isSelected ? colors.primary : colors.textCaption;
  return (
    <Touchable style={[styles.item, props.isSelected && styles.selectedItem]} {...touchableProps}>
      <View>
        <Icon icon={props.section.icon} size={22} color={color} />
        <View style={styles.badge}>
          <CountBadge count={count} />
        </View>
      </View>
      <AppText variant="tabLabel" color={color} numberOfLines={1} allowFontScaling={false}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function FloatingTabBar(barProps: BottomTabBarProps) {
  const bottom = useTabBarOffset();
  const sections = useAccessibleSections().filter((section) => !section.isInMore);
  const focusedSection = getFocusedSection(barProps);
  const selectedName = focusedSection?.isInMore ? 'More' : focusedSection?.name;
  const focusedRoute = barProps.state.routes[barProps.state.index];
  if (focusedRoute && screensWithoutTabBar.has(getFocusedRouteNameFromRoute(focusedRoute) ?? ''))
    return null;

  return (
    <View role="tablist" testID="main-navigation" style={[styles.bar, { bottom }]}>
      {sections.map((section) => (
        <TabBarItem
          key={section.name}
          section={section}
          isSelected={section.name === selectedName}
          onPress={() => pressTab(barProps, section)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: '2.5%',
    right: '2.5%',
    flexDirection: 'row',
    height: TAB_BAR_HEIGHT,
    padding: 5,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: radii.bar,
    backgroundColor: colors.surfaceMuted,
    boxShadow: shadows.floating,
  },
  item: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: radii.card - 1,
  },
  selectedItem: { backgroundColor: colors.surface, boxShadow: shadows.card },
  badge: { position: 'absolute', top: -6, left: spacing.md + 2 },
});
