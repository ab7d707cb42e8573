import { spacing } from '@slatebook/design-tokens';
import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 66;

/** What the navigator tells a screen about the pane that it is shown in. */
export interface Pane {
  backControl: 'back' | 'close' | 'none';
  hasTabBar: boolean;
  /** A tablet's detail, shown together with its tab's first screen. */
  isBesideList?: boolean;
  goBack(): void;
}

/** For content outside a navigator, such as a sheet. */
export const DETACHED_PANE: Pane = {
  backControl: 'none',
  hasTabBar: false,
  goBack: () => undefined,
};

export const PaneContext = createContext(DETACHED_PANE);

export function usePane(): Pane {
  return useContext(PaneContext);
}

export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** The height at the bottom of the screen that the tab bar or the home indicator covers. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const tabBarOffset = useTabBarOffset();
  return usePane().hasTabBar ? tabBarOffset + TAB_BAR_HEIGHT : bottom;
}
