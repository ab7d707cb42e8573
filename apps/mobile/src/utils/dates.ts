import { formatInTimeZone } from 'date-fns-tz';

/** A calendar date as `yyyy-MM-dd`. It belongs to no timezone. */
export type DateKey = string;
/** A `Date`, epoch milliseconds or an ISO 8601 string with an offset. */
export type Instant = Date | number | string;

const DAY_MS = 24 * 60 * 60 * 1000;

const DATE_STYLES = {
  short: { day: 'numeric', month: 'short' },
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  month: { month: 'long' },
  weekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const formatCache = new Map<string, Intl.DateTimeFormat>();

/** Constructing a format is slow on Hermes, so each is built once. */
function getDateTimeFormat(locale: string, options: Intl.DateTimeFormatOptions) {
  const cacheKey = locale + JSON.stringify(options);
  const format = formatCache.get(cacheKey) ?? new Intl.DateTimeFormat(locale, options);
  formatCache.set(cacheKey, format);
  return format;
}

export function getDateKey(instant: Instant, timezone: string): DateKey {
  return formatInTimeZone(new Date(instant), timezone, 'yyyy-MM-dd');
}

export function addDaysToKey(date: DateKey, dayCount: number): DateKey {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Positive when `to` is after `from`. */
export function countDaysBetween(from: DateKey, to: DateKey): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function isInCurrentYear(date: DateKey): boolean {
  return Number(date.slice(0, 4)) === new Date().getFullYear();
}

/** Adds the year when it is not the current one. */
export function formatDateKey(date: DateKey, style: DateStyle, locale: string): string {
  const hasYear = style !== 'weekday' && !isInCurrentYear(date);
  const year = hasYear ? 'numeric' : undefined;
  const format = getDateTimeFormat(locale, { ...DATE_STYLES[style], year, timeZone: 'UTC' });
  return format.format(Date.parse(date));
}

export function formatTime(instant: Instant, timezone: string, locale: string): string {
  const format = getDateTimeFormat(locale, { timeStyle: 'short', timeZone: timezone });
  return format.format(new Date(instant));
}

export function getTimezoneCity(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** For example `GMT`, `GMT+1` or `GMT+5:30`. */
export function formatUtcOffset(timezone: string, instant: Instant): string {
  const offset = formatInTimeZone(new Date(instant), timezone, 'xxx');
  return offset === '+00:00' ? 'GMT' : `GMT${offset.replace(/^([+-])0/, '$1').replace(':00', '')}`;
}

/** For example `London (GMT+1)`. */
export function formatTimezone(timezone: string, instant: Instant = Date.now()): string {
  return `${getTimezoneCity(timezone)} (${formatUtcOffset(timezone, instant)})`;
}
