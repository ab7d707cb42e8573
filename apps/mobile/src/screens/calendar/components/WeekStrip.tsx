import { durations, spacing } from '@slatebook/design-tokens';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { MIN_STRIP_DAYS_WIDTH } from '../calendar-layout';
import { getWeekDates } from '../day-geometry';
import { formatWeek } from '../time-text';
import type { CalendarState } from '../useCalendarState';
import { StepButton } from './DateStepper';
import { DayButton } from './DayButton';

const PAN_THRESHOLD = 12;
const MIN_SWIPE_DISTANCE = 48;

interface WeekStripProps {
  calendar: CalendarState;
  hasArrows: boolean;
}

/** The days of the selected week. A swipe changes the week, as the arrows do. */
export function WeekStrip({ calendar, hasArrows }: WeekStripProps) {
  const formatters = useFormatters();
  const { date: selectedDate, today, stepDate } = calendar;
  // The week view has the days in its own header.
  const isWeekView = calendar.view === 'week';
  const showsArrows = hasArrows || isWeekView;

  const translateX = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));
  const gesture = Gesture.Pan()
    .withTestId('week-swipe')
    .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
    .onUpdate(({ translationX }) => translateX.set(translationX))
    .onEnd(({ translationX }, isSuccessful) => {
      if (isSuccessful && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        // The new week enters from the opposite side.
        translateX.set(-translationX);
        scheduleOnRN(stepDate, 'week' as const, -Math.sign(translationX));
      }
      translateX.set(withTiming(0, { duration: durations.normal }));
    });

  return (
    <View style={[styles.strip, showsArrows && styles.stripWithArrows]}>
      {showsArrows && <StepButton calendar={calendar} direction="previous" unit="week" isSlim />}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={[styles.viewport, !isWeekView && styles.dayViewport]}>
          <Animated.View style={[styles.days, animatedStyle]}>
            {isWeekView ? (
              <AppText variant="bodyStrong" isCentered style={styles.weekTitle}>
                {formatWeek(selectedDate, formatters)}
              </AppText>
            ) : (
              getWeekDates(selectedDate).map((date) => (
                <DayButton
                  key={date}
                  date={date}
                  isToday={date === today}
                  isSelected={date === selectedDate}
                  onPress={() => calendar.setDate(date)}
                />
              ))
            )}
          </Animated.View>
        </View>
      </GestureDetector>
      {showsArrows && <StepButton calendar={calendar} direction="next" unit="week" isSlim />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
  },
  stripWithArrows: { paddingHorizontal: spacing.xs },
  viewport: { flex: 1, overflow: 'hidden' },
  // On a small phone, the days extend into the gutters.
  dayViewport: { minWidth: MIN_STRIP_DAYS_WIDTH },
  days: { flexDirection: 'row' },
  // As tall as the days, so that the controls below stay when the view changes.
  weekTitle: { flex: 1, paddingVertical: spacing.lg },
});
