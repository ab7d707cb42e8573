import type { CalendarEntry } from '@slatebook/contracts';
import { colors, spacing } from '@slatebook/design-tokens';
import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { cardStyle } from '../../../components';
import { useBottomInset } from '../../../hooks/usePane';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { DayButton } from '../components/DayButton';
import { buildTimeAxis, getDay, getWeekDates, listHourMarks } from '../day-geometry';
import { getInitialPosition, layOutBlocks } from '../grid-blocks';
import { useCalendarRefresh } from '../useCalendarRefresh';
import type { CalendarState } from '../useCalendarState';
import { useDaysQuery } from '../useDaysQuery';
import { convertToHeight, DayColumn } from './DayColumn';
import { GridFallback } from './GridFallback';
import { HourLabel } from './HourLabel';
import { useInitialScroll } from './useInitialScroll';
import { useTimeColumnWidth } from './useTimeColumnWidth';

const LABEL_OVERHANG = 8;
const MIN_GUTTER_WIDTH = 500;

interface TimeGridViewProps {
  calendar: CalendarState;
  width: number;
}

function TimeGrid({ calendar, width, entries }: TimeGridViewProps & { entries: CalendarEntry[] }) {
  const { date, view, timezone, memberId } = calendar;
  const { days, axis, marks } = useMemo(() => {
    const days = (view === 'week' ? getWeekDates(date) : [date]).map((key) =>
      getDay(key, timezone),
    );
    const axis = buildTimeAxis(days, timezone);
    return { days, axis, marks: listHourMarks(axis, axis.longestDay, timezone) };
  }, [date, view, timezone]);
  const columns = days.map((day) => ({ day, blocks: layOutBlocks(entries, axis, day) }));
  const initialPosition = getInitialPosition(columns.flatMap(({ blocks }) => blocks));
  const scrollProps = useInitialScroll({ y: convertToHeight(initialPosition) });

  const isWeek = view === 'week';
  const margin = isWeek && width < MIN_GUTTER_WIDTH ? spacing.sm : spacing.gutter;
  const axisWidth = useTimeColumnWidth();
  const columnWidth = (width - 2 * (margin + cardStyle.borderWidth) - axisWidth) / days.length;
  const marginBottom = useBottomInset() + spacing.md;

  return (
    <View style={[styles.card, { marginHorizontal: margin, marginBottom }]}>
      {isWeek && (
        <View style={[styles.header, { paddingLeft: axisWidth }]}>
          {days.map((day) => (
            <DayButton
              key={day.date}
              date={day.date}
              isToday={day.date === calendar.today}
              isSelected={day.date === calendar.today}
              onPress={() => {
                calendar.setDate(day.date);
                calendar.setView('day');
              }}
            />
          ))}
        </View>
      )}
      <ScrollView
        {...scrollProps}
        testID="time-grid"
        refreshControl={useRefreshControl(useCalendarRefresh())}
        contentContainerStyle={styles.content}
      >
        <View style={[styles.grid, { height: convertToHeight(axis.length) }]}>
          {marks.map((mark) => (
            <View
              key={mark.instant}
              style={[styles.hourLine, { left: axisWidth, top: convertToHeight(mark.position) }]}
            />
          ))}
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
        </View>
      </ScrollView>
    </View>
  );
}

/** The day and week views. */
export function TimeGridView({ calendar, width }: TimeGridViewProps) {
  const { date, view, timezone, memberId } = calendar;
  const dates = view === 'week' ? getWeekDates(date) : [date];
  const firstDate = dates[0] ?? date;
  const query = useDaysQuery({ firstDate, lastDate: dates.at(-1), timezone, memberId });
  if (!query.data) return <GridFallback query={query} />;
  return (
    <TimeGrid
      key={`${view}/${firstDate}/${timezone}`}
      calendar={calendar}
      width={width}
      entries={query.data}
    />
  );
}

const styles = StyleSheet.create({
  card: { ...cardStyle, flex: 1, overflow: 'hidden', marginTop: spacing.sm },
  header: {
    flexDirection: 'row',
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  content: { paddingVertical: spacing.lg },
  grid: { flexDirection: 'row' },
  hourLine: { position: 'absolute', right: 0, height: 1, backgroundColor: colors.divider },
  label: { left: 0, right: 3, alignItems: 'flex-end' },
});
