import { spacing } from '@slatebook/design-tokens';
import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, type ScrollViewProps } from 'react-native';

/** Scrolls the focused field into view once a `KeyboardAvoidingView` above has made room. */
export function FormScrollView({ contentContainerStyle, ...props }: ScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);

  useEffect(() => {
    function revealFocusedInput(): void {
      const scrollView = scrollRef.current;
      scrollView?.getNativeScrollRef()?.measureInWindow((_x, viewTop, _width, viewHeight) => {
        TextInput.State.currentlyFocusedInput()?.measureInWindow((_left, top, _size, height) => {
          const overflow = top + height + spacing.xxl - (viewTop + viewHeight);
          if (overflow > 0) scrollView.scrollTo({ y: offsetRef.current + overflow });
        });
      });
    }
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={(event) => {
        offsetRef.current = event.nativeEvent.contentOffset.y;
      }}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
