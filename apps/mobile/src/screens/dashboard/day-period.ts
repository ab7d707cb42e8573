import { formatInTimeZone } from 'date-fns-tz';

export type DayPeriod = 'morning' | 'afternoon' | 'evening';

export function getDayPeriod(nowMs: number, timezone: string): DayPeriod {
  const hour = Number(formatInTimeZone(nowMs, timezone, 'H'));
  if (hour >= 4 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}
