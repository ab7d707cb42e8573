import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { badgeHooks } from './feature-routes';
import { openSection } from './navigation-actions';
import { getTabName, SECTIONS, type AppSection } from './sections';

export interface TabItemProps {
  section: AppSection;
  isSelected: boolean;
  onPress(): void;
}

export function getFocusedSection({ state }: BottomTabBarProps): AppSection | undefined {
  return SECTIONS.find(({ name }) => getTabName(name) === state.routes[state.index]?.name);
}

/** Switches to the tab as it was left. Pressing the open tab returns to its first screen. */
export function pressTab(barProps: BottomTabBarProps, section: AppSection): void {
  if (section === getFocusedSection(barProps)) openSection(section.name);
  else barProps.navigation.navigate(getTabName(section.name));
}

const useNoBadge = () => 0;

/** `section` must not change during the life of the calling component: it selects a hook. */
export function useTabItem({ section, isSelected, onPress }: TabItemProps) {
  const { t } = useTranslation();
  const useBadgeCount = badgeHooks[section.name] ?? useNoBadge;
  const count = useBadgeCount();
  const label = t(`common.sections.${section.name}`);
  const accessibleName = count ? t('common.unreadSection', { section: label, count }) : label;
  const touchableProps = {
    role: 'tab',
    'aria-label': accessibleName,
    'aria-selected': isSelected,
    onPress,
  } as const;
  return { label, count, touchableProps };
}
