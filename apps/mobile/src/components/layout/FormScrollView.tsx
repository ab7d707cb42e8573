import { spacing } from '@slatebook/design-tokens';
import { createContext, useCallback, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, type ScrollViewProps } from 'react-native';
import type { View } from 'react-native';

type MeasurableView = Pick<View, 'measureInWindow'> | null;

/** An invalid field calls this with its view, and again whenever the function changes. */
export const ReportInvalidFieldContext = createContext<(field: MeasurableView) => void>(
  () => undefined,
);

interface FormScrollViewProps extends ScrollViewProps {
  /** After each increment, the first invalid field is scrolled into view. */
  submitCount?: number;
}

/** Scrolls the focused field into view once a `KeyboardAvoidingView` above has made room. */
export function FormScrollView({
  submitCount = 0,
  contentContainerStyle,
  ...props
}: FormScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const handledSubmitCountRef = useRef(0);

  const scrollIntoView = useCallback((view: MeasurableView) => {
    const scrollView = scrollRef.current;
    scrollView?.getNativeScrollRef()?.measureInWindow((_x, viewportTop, _width, viewportHeight) => {
      view?.measureInWindow((_left, top, _viewWidth, height) => {
        const topOverflow = viewportTop - top;
        const bottomOverflow = top + height + spacing.xxl - (viewportTop + viewportHeight);
        if (bottomOverflow > 0) scrollView.scrollTo({ y: offsetRef.current + bottomOverflow });
        else if (topOverflow > 0) scrollView.scrollTo({ y: offsetRef.current - topOverflow });
      });
    });
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollIntoView(TextInput.State.currentlyFocusedInput()),
    );
    return () => subscription.remove();
  }, [scrollIntoView]);

  // Effects run in tree order, so the first report is from the topmost field.
  const reportInvalidField = useCallback(
    (field: MeasurableView) => {
      if (handledSubmitCountRef.current === submitCount) return;
      handledSubmitCountRef.current = submitCount;
      scrollIntoView(field);
    },
    [submitCount, scrollIntoView],
  );

  return (
    <ReportInvalidFieldContext value={reportInvalidField}>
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
    </ReportInvalidFieldContext>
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
