import { addDaysToKey, type DateKey } from '../../../utils/dates';
import type { Interval } from '../day-geometry';
import { isSupportedDate } from '../supported-dates';
import { convertToWallClock, DAY_MS, findInstants, HOUR_MS, type WallClock } from '../wall-clock';

const MAX_DURATION_MS = 31 * DAY_MS;
const DEFAULT_START_TIME = '09:00';

/** What a pair of date and time fields shows. `instant` is null inside a DST gap. */
export interface TimeInput extends WallClock {
  instant: number | null;
}

export interface Schedule {
  start: TimeInput;
  end: TimeInput;
  /** The last valid elapsed time from start to end. A change of start keeps it. */
  durationMs: number;
}

type ScheduleErrorCode =
  'nonexistent_time' | 'out_of_range' | 'end_before_start' | 'duration_too_long';

export function createTimeInput(instant: number, timezone: string): TimeInput {
  return { ...convertToWallClock(instant, timezone), instant };
}

/** Resolves a repeated local time to its first occurrence later than `after`, if it has one. */
export function parseTimeInput(
  { date, time }: WallClock,
  timezone: string,
  after = -Infinity,
): TimeInput {
  const instants = findInstants({ date, time }, timezone);
  return {
    date,
    time,
    instant: instants.find((instant) => instant > after) ?? instants[0] ?? null,
  };
}

/** The end is `durationMs` of elapsed time after `start`, also across a DST transition. */
export function createSchedule(start: TimeInput, durationMs: number, timezone: string): Schedule {
  const end =
    start.instant === null ? start : createTimeInput(start.instant + durationMs, timezone);
  return { start, end, durationMs };
}

export function changeStart(schedule: Schedule, start: TimeInput, timezone: string): Schedule {
  if (start.instant === null) return { ...schedule, start };
  return createSchedule(start, schedule.durationMs, timezone);
}

export function changeEnd(schedule: Schedule, end: TimeInput): Schedule {
  const changed = { ...schedule, end };
  const interval = getScheduleInterval(changed);
  return interval ? { ...changed, durationMs: interval.end - interval.start } : changed;
}

export function findScheduleError({
  start,
  end,
}: Schedule): { field: 'start' | 'end'; code: ScheduleErrorCode } | undefined {
  if (start.instant === null) return { field: 'start', code: 'nonexistent_time' };
  if (!isSupportedDate(end.date)) return { field: 'end', code: 'out_of_range' };
  if (end.instant === null) return { field: 'end', code: 'nonexistent_time' };
  const durationMs = end.instant - start.instant;
  if (durationMs <= 0) return { field: 'end', code: 'end_before_start' };
  return durationMs > MAX_DURATION_MS ? { field: 'end', code: 'duration_too_long' } : undefined;
}

/** Null while the schedule has an error. */
export function getScheduleInterval(schedule: Schedule): Interval | null {
  const { instant: start } = schedule.start;
  const { instant: end } = schedule.end;
  return start === null || end === null || findScheduleError(schedule) ? null : { start, end };
}

/** 09:00 on `date`. For today, or without `date`, the next full hour once 09:00 has passed. */
export function getDefaultStart(
  date: DateKey | undefined,
  timezone: string,
  now: number,
): TimeInput {
  const current = convertToWallClock(now, timezone);
  const morning = { date: date ?? current.date, time: DEFAULT_START_TIME };
  if (morning.date !== current.date || current.time < morning.time) {
    return parseTimeInput(morning, timezone);
  }
  const nextHour = convertToWallClock(now + HOUR_MS, timezone);
  return nextHour.date === current.date
    ? parseTimeInput({ ...nextHour, time: `${nextHour.time.slice(0, 2)}:00` }, timezone)
    : parseTimeInput({ ...morning, date: addDaysToKey(current.date, 1) }, timezone);
}
