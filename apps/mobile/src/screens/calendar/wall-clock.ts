import { formatInTimeZone } from 'date-fns-tz';

import type { DateKey } from '../../utils/dates';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A local date and time that belongs to no timezone. */
export interface WallClock {
  date: DateKey;
  /** `HH:mm`. */
  time: string;
}

/**
 * Only the offset token of date-fns-tz is independent of the device's timezone. Its other tokens
 * and its conversions pass through a local `Date`, which is wrong inside the device's DST gap.
 */
export function getUtcOffsetMs(instant: number, timezone: string): number {
  return -Date.parse(`1970-01-01T00:00:00${formatInTimeZone(instant, timezone, 'xxx')}`);
}

export function convertToWallClock(instant: number, timezone: string): WallClock {
  const text = new Date(instant + getUtcOffsetMs(instant, timezone)).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

/** The instants with this local time, in order: none in a DST gap, and two in a repeated hour. */
export function findInstants({ date, time }: WallClock, timezone: string): number[] {
  const naiveInstant = Date.parse(`${date}T${time}:00Z`);
  const offsets = new Set(
    [-DAY_MS, DAY_MS].map((shift) => getUtcOffsetMs(naiveInstant + shift, timezone)),
  );
  return [...offsets]
    .filter((offset) => getUtcOffsetMs(naiveInstant - offset, timezone) === offset)
    .map((offset) => naiveInstant - offset);
}
