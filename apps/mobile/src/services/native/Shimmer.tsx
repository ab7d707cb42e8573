import { colors } from '@slatebook/design-tokens';
import { useReducedMotion } from 'react-native-reanimated';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';

import type { ShimmerProps } from '../views';

export function Shimmer({ children }: ShimmerProps) {
  return (
    <SkeletonPlaceholder
      enabled={!useReducedMotion()}
      backgroundColor={colors.track}
      highlightColor={colors.surfaceMuted}
      speed={1200}
    >
      {children}
    </SkeletonPlaceholder>
  );
}
