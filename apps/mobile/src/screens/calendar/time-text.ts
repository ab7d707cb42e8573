import type { Slot } from '@slatebook/contracts';

import type { Formatters } from '../../hooks/useFormatters';
import { i18n } from '../../i18n';
import {
  addDaysToKey,
  formatUtcOffset,
  getDateKey,
  getTimezoneCity,
  type DateKey,
} from '../../utils/dates';
import { getDay, getWeekDates } from './day-geometry';
import { MINUTE_MS } from './wall-clock';

/** For example `45 min`, `1 h 30 min` or `2 d 4 h`. */
export function formatDuration(totalMinutes: number): string {
  const parts = [
    ['days', Math.floor(totalMinutes / (24 * 60))],
    ['hours', Math.floor(totalMinutes / 60) % 24],
    ['minutes', totalMinutes % 60],
  ] as const;
  return parts
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => i18n.t(`calendar.duration.${unit}`, { count }))
    .join(' ');
}

/** Whether the locale's times have a day period, such as AM or PM. */
export function has12HourClock({ formatTime }: Formatters): boolean {
  return formatTime(0, 'UTC').length > 'HH:mm'.length;
}

/** A full hour, for example `09:00` or `9 AM`. */
export function formatHour(instant: number, timezone: string, formatters: Formatters): string {
  const text = formatters.formatTime(instant, timezone);
  return has12HourClock(formatters) ? text.replace(/:00(?=\s)/, '') : text;
}

export function getDurationMin({ startUtc, endUtc }: Slot): number {
  return Math.ceil((Date.parse(endUtc) - Date.parse(startUtc)) / MINUTE_MS);
}

/**
 * For example `10:00–12:00 GMT+1`. Dates are added when the slot ends on another day, and each
 * end gets its own offset across a DST transition.
 */
export function formatTimeRange(slot: Slot, timezone: string, formatters: Formatters): string {
  const describeInstant = (instant: string) => ({
    date: getDateKey(instant, timezone),
    time: formatters.formatTime(instant, timezone),
    offset: formatUtcOffset(timezone, instant),
  });
  const start = describeInstant(slot.startUtc);
  const end = describeInstant(slot.endUtc);
  const startText = start.offset === end.offset ? start.time : `${start.time} ${start.offset}`;
  const endText = `${end.time} ${end.offset}`;
  if (start.date === end.date) return `${startText}–${endText}`;
  const { formatDate } = formatters;
  return `${formatDate(start.date)} ${startText} – ${formatDate(end.date)} ${endText}`;
}

/** `formatTimeRange` that always has a date, for example `Tue 15 Jun, 10:00–12:00 GMT+1`. */
export function formatSlot(slot: Slot, timezone: string, formatters: Formatters): string {
  const date = getDateKey(slot.startUtc, timezone);
  const timeRange = formatTimeRange(slot, timezone, formatters);
  if (date !== getDateKey(slot.endUtc, timezone)) return timeRange;
  return `${formatters.formatRelativeDate(date, 'medium', timezone)}, ${timeRange}`;
}

/** For example `London (GMT+1)`, or `London (GMT+1 to GMT)` if the offset changes in the dates. */
export function formatDatesTimezone(dates: DateKey[], timezone: string): string {
  const days = dates.map((date) => getDay(date, timezone));
  const from = formatUtcOffset(timezone, Math.min(...days.map(({ start }) => start)));
  const to = formatUtcOffset(timezone, Math.max(...days.map(({ end }) => end)) - 1);
  const offsetText = from === to ? from : i18n.t('calendar.timezone.change', { from, to });
  return `${getTimezoneCity(timezone)} (${offsetText})`;
}

/** The week that contains `date`, for example `14 Jun – 20 Jun`. */
export function formatWeek(date: DateKey, { formatDate }: Formatters): string {
  const [monday = date] = getWeekDates(date);
  return `${formatDate(monday)} – ${formatDate(addDaysToKey(monday, 6))}`;
}
