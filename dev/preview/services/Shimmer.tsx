import type { ShimmerProps } from '../../../apps/mobile/src/services/views';

/** The shapes without the native shimmer. */
export function Shimmer({ children }: ShimmerProps) {
  return children;
}
