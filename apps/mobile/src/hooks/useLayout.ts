import { breakpoints } from '@slatebook/design-tokens';
import { useWindowDimensions } from 'react-native';

export type Layout = 'phone' | 'rail' | 'sidebar';

/** Follows the window's width, so rotation and split screen change it. */
export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  if (width >= breakpoints.sidebar) return 'sidebar';
  return width >= breakpoints.rail ? 'rail' : 'phone';
}

export function useIsWide(): boolean {
  return useLayout() !== 'phone';
}
