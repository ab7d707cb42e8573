import type { CalendarEntry } from '@slatebook/contracts';
import { colors, spacing } from '@slatebook/design-tokens';
import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { cardStyle } from '../../../components';
import { useBottomInset } from '../../../hooks/usePane';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { getGridLayout } from '../calendar-layout';
import { DayButton } from '../components/DayButton';
import { TodayButtonSpacer } from '../components/TodayButton';
import { buildTimeAxis, getDay, getWeekDates, listHourMarks } from '../day-geometry';
import { getInitialPosition, layOutBlocks } from '../grid-blocks';
import { useCalendarRefresh } from '../useCalendarRefresh';
import type { CalendarState } from '../useCalendarState';
import { convertToHeight, DayColumn } from './DayColumn';
import { HourLabel } from './HourLabel';
import { useInitialScroll } from './useInitialScroll';

const LABEL_OVERHANG = 8;

interface TimeGridProps {
  calendar: CalendarState;
  width: number;
  entries: CalendarEntry[];
  isCompact: boolean;
}

/** A column for each day beside an hour axis. The axis and the day header stay while it scrolls. */
export function TimeGrid({ calendar, width, entries, isCompact }: TimeGridProps) {
  const { date, today, timezone, memberId } = calendar;
  const isWeek = calendar.view === 'week';
  const { days, axis, marks } = useMemo(() => {
    const days = (isWeek ? getWeekDates(date) : [date]).map((key) => getDay(key, timezone));
    const axis = buildTimeAxis(days, timezone);
    return { days, axis, marks: listHourMarks(axis, axis.longestDay, timezone) };
  }, [date, isWeek, timezone]);
  const columns = days.map((day) => ({ day, blocks: layOutBlocks(entries, axis, day) }));
  const { margin, axisWidth, columnWidth, isScrollable } = getGridLayout(width, days.length);
  const columnsWidth = columnWidth * days.length;
  const marginBottom = useBottomInset() + spacing.md;

  const initialPosition = getInitialPosition(columns.flatMap(({ blocks }) => blocks));
  const verticalScrollProps = useInitialScroll({ y: convertToHeight(initialPosition) });
  const selectedIndex = days.findIndex((day) => day.date === date);
  const horizontalScrollProps = useInitialScroll({
    x: isScrollable ? selectedIndex * columnWidth : 0,
  });
  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    scrollX.set(contentOffset.x),
  );
  const headerStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));

  return (
    <View style={[styles.card, { marginHorizontal: margin, marginBottom }]}>
      {isWeek && (
        <View style={[styles.header, { paddingLeft: axisWidth }]}>
          <View style={styles.headerViewport}>
            <Animated.View style={[styles.row, { width: columnsWidth }, headerStyle]}>
              {days.map((day) => (
                <DayButton
                  key={day.date}
                  date={day.date}
                  isToday={day.date === today}
                  isSelected={day.date === today}
                  onPress={() => {
                    calendar.setDate(day.date);
                    calendar.setView('day');
                  }}
                />
              ))}
            </Animated.View>
          </View>
        </View>
      )}
      <ScrollView
        {...verticalScrollProps}
        testID="time-grid"
        refreshControl={useRefreshControl(useCalendarRefresh())}
        contentContainerStyle={styles.content}
      >
        <View style={[styles.row, { height: convertToHeight(axis.length) }]}>
          {marks.map((mark) => (
            <View
              key={mark.instant}
              style={[styles.hourLine, { left: axisWidth, top: convertToHeight(mark.position) }]}
            />
          ))}
          <View style={[styles.hourLine, { left: axisWidth, top: convertToHeight(axis.length) }]} />
          <View style={{ width: axisWidth }}>
            {marks.map((mark) => (
              <HourLabel
                key={mark.instant}
                mark={mark}
                marks={marks}
                timezone={timezone}
                style={[styles.label, { top: convertToHeight(mark.position) - LABEL_OVERHANG }]}
              />
            ))}
          </View>
          <Animated.ScrollView
            {...horizontalScrollProps}
            horizontal
            scrollEnabled={isScrollable}
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={1}
            onScroll={handleScroll}
            contentContainerStyle={{ width: columnsWidth }}
          >
            {columns.map(({ day, blocks }) => (
              <DayColumn
                key={day.date}
                axis={axis}
                day={day}
                blocks={blocks}
                initialPosition={initialPosition}
                timezone={timezone}
                memberId={memberId}
                width={columnWidth}
              />
            ))}
          </Animated.ScrollView>
        </View>
        {isCompact && <TodayButtonSpacer />}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardStyle, flex: 1, overflow: 'hidden', marginTop: spacing.sm },
  header: { paddingVertical: spacing.xs, borderBottomWidth: 1, borderBottomColor: colors.divider },
  headerViewport: { overflow: 'hidden' },
  content: { paddingVertical: spacing.lg },
  row: { flexDirection: 'row' },
  hourLine: { position: 'absolute', right: 0, height: 1, backgroundColor: colors.divider },
  label: { left: 0, right: spacing.xs, alignItems: 'flex-end' },
});
