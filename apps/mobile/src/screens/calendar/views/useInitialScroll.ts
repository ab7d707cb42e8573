import { useRef } from 'react';
import type { ScrollView } from 'react-native';

/** Props that scroll a `ScrollView` to `offset` once, when its content is first measured. */
export function useInitialScroll(offset: { x: number } | { y: number }) {
  const ref = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
  function scrollOnce(contentWidth: number): void {
    if (hasScrolledRef.current || contentWidth === 0) return;
    hasScrolledRef.current = true;
    ref.current?.scrollTo({ ...offset, animated: false });
  }
  return { ref, onContentSizeChange: scrollOnce };
}
