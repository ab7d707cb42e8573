import {
  CommonActions,
  createNavigationContainerRef,
  useNavigation,
  useNavigationState,
} from '@react-navigation/native';

import { useIsWide } from '../hooks/useLayout';
import type {
  AppNavigation,
  AppParamList,
  ScreenName,
  ScreenParams,
  SectionName,
} from './route-types';
import { getTabName } from './sections';

/** For code outside any screen, such as a `Host` or a toast action. */
export const navigationRef = createNavigationContainerRef<AppParamList>();

/** `navigate` opens a detail in the current tab, or an editor over the app. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

function navigateInTab(section: SectionName, target: object): void {
  const params = { screen: getTabName(section), params: target };
  navigationRef.dispatch(CommonActions.navigate('Main', params, { pop: true }));
}

/** Switches to a tab's first screen, closing any editor. */
export function openSection<Name extends SectionName>(
  section: Name,
  params?: ScreenParams[Name],
): void {
  navigateInTab(section, { screen: section, params, pop: true });
}

/** Switches to a tab and opens a detail in it, closing any editor. */
export function openDetail<Name extends ScreenName>(
  section: SectionName,
  screen: Name,
  params?: ScreenParams[Name],
): void {
  navigateInTab(section, { screen, params, initial: false });
}

/** The detail that a tablet shows beside the current tab's list, for highlighting its row. */
export function useOpenDetail(): { name: string; params?: Record<string, unknown> } | undefined {
  const route = useNavigationState((state) => state.routes[1]);
  return useIsWide() && route
    ? { name: route.name, params: route.params as Record<string, unknown> }
    : undefined;
}
