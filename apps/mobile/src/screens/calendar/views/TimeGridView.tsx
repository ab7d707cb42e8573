import { getWeekDates } from '../day-geometry';
import type { CalendarState } from '../useCalendarState';
import { useDaysQuery } from '../useDaysQuery';
import { GridFallback } from './GridFallback';
import { TimeGrid } from './TimeGrid';

interface TimeGridViewProps {
  calendar: CalendarState;
  width: number;
  isCompact: boolean;
}

/** The day and week views. */
export function TimeGridView({ calendar, width, isCompact }: TimeGridViewProps) {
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
      isCompact={isCompact}
    />
  );
}
