import { i18n } from '../../i18n';
import type { DayPeriod } from './day-period';

/** The mean width of a character in the title style, in points at font scale 1. */
const TITLE_CHARACTER_WIDTH = 13;

/** Returns the greeting for `period`, or a shorter one if that would not fit in `maxWidth`. */
export function formatGreeting(name: string, period: DayPeriod, maxWidth: number): string {
  const greeting = i18n.t(`dashboard.greeting.${period}`, { name });
  const fitsOneLine = greeting.length * TITLE_CHARACTER_WIDTH <= maxWidth;
  return fitsOneLine ? greeting : i18n.t('dashboard.greeting.short', { name });
}
