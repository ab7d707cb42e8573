import type { Slot } from '@slatebook/contracts';

import { addDaysToKey, type DateKey } from '../../utils/dates';
import { DAY_MS, findInstants, getUtcOffsetMs, MINUTE_MS } from './wall-clock';

// Every DST transition falls on a multiple of this from the start of its day.
const TRANSITION_STEP_MS = 15 * MINUTE_MS;
const HOUR_TIMES = Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, '0')}:00`);

/** Half-open, in milliseconds. */
export interface Interval {
  start: number;
  end: number;
}

/** A local day from its first instant to the next day's. */
export interface Day extends Interval {
  date: DateKey;
}

export interface HourMark {
  /** `HH:mm`. */
  time: string;
  instant: number;
  /** Milliseconds from the start of the axis. */
  position: number;
}

/**
 * The axis that several days share, as long as the longest of them. A shorter day skips the
 * difference at `gapPosition`, so that equal local times line up across a DST transition.
 */
export interface TimeAxis {
  length: number;
  gapPosition: number;
  longestDay: Day;
}

export function convertToInterval({ startUtc, endUtc }: Slot): Interval {
  return { start: Date.parse(startUtc), end: Date.parse(endUtc) };
}

export function convertToSlot({ start, end }: Interval): Slot {
  return { startUtc: new Date(start).toISOString(), endUtc: new Date(end).toISOString() };
}

export function getLength({ start, end }: Interval): number {
  return end - start;
}

export function hasOverlap(first: Interval, second: Interval): boolean {
  return first.start < second.end && second.start < first.end;
}

export function containsInstant({ start, end }: Interval, instant: number): boolean {
  return start <= instant && instant < end;
}

function getDayStart(date: DateKey, timezone: string): number {
  const [midnight] = findInstants({ date, time: '00:00' }, timezone);
  // Where a DST gap skips midnight, the day starts at midnight in the previous offset.
  return midnight ?? Date.parse(date) - getUtcOffsetMs(Date.parse(date) - DAY_MS, timezone);
}

export function getDay(date: DateKey, timezone: string): Day {
  const start = getDayStart(date, timezone);
  return { date, start, end: getDayStart(addDaysToKey(date, 1), timezone) };
}

/** Monday to Sunday of the week that contains `date`. */
export function getWeekDates(date: DateKey): DateKey[] {
  const weekdayIndex = (new Date(date).getUTCDay() + 6) % 7;
  return Array.from({ length: 7 }, (_, index) => addDaysToKey(date, index - weekdayIndex));
}

function findTransitionPosition(day: Day, timezone: string): number {
  const initialOffset = getUtcOffsetMs(day.start - 1, timezone);
  let instant = day.start;
  while (instant < day.end && getUtcOffsetMs(instant, timezone) === initialOffset) {
    instant += TRANSITION_STEP_MS;
  }
  return instant - day.start;
}

/** `days` must not be empty, and can contain at most one DST transition. */
export function buildTimeAxis(days: Day[], timezone: string): TimeAxis {
  const longestDay = days.reduce((first, second) =>
    getLength(second) > getLength(first) ? second : first,
  );
  const transitionDay = days.find((day) => getLength(day) !== DAY_MS);
  const gapPosition = transitionDay ? findTransitionPosition(transitionDay, timezone) : 0;
  return { length: getLength(longestDay), gapPosition, longestDay };
}

/** The part of the axis that `day` skips. It is empty for the longest day. */
export function getGap(axis: TimeAxis, day: Day): Interval {
  return { start: axis.gapPosition, end: axis.gapPosition + axis.length - getLength(day) };
}

export function getPosition(axis: TimeAxis, day: Day, instant: number): number {
  const elapsedMs = instant - day.start;
  return elapsedMs < axis.gapPosition ? elapsedMs : elapsedMs + getLength(getGap(axis, day));
}

/** The axis positions of the part of `interval` inside `day`. The two must overlap. */
export function projectInterval(axis: TimeAxis, day: Day, interval: Interval): Interval {
  const lastInstant = Math.min(interval.end, day.end) - 1;
  return {
    start: getPosition(axis, day, Math.max(interval.start, day.start)),
    end: getPosition(axis, day, lastInstant) + 1,
  };
}

/** Each full hour that occurs in `day`, in order. A repeated hour is listed twice. */
export function listHourMarks(axis: TimeAxis, day: Day, timezone: string): HourMark[] {
  const isRegularDay = getLength(day) === DAY_MS;
  // A timezone lookup is slow on Hermes, and a regular day needs none.
  const findHourInstants = (time: string) =>
    isRegularDay
      ? [day.start + Date.parse(`1970-01-01T${time}:00Z`)]
      : findInstants({ date: day.date, time }, timezone);
  return HOUR_TIMES.flatMap((time) =>
    findHourInstants(time).map((instant) => ({
      time,
      instant,
      position: getPosition(axis, day, instant),
    })),
  ).sort((first, second) => first.instant - second.instant);
}
