import { i18n } from '../../i18n';
import type { DayPeriod } from './day-period';

/** The mean width of a character in the title style, in points at font scale 1. */
const TITLE_CHARACTER_WIDTH = 13;

/** Returns the longest greeting that fits on one line of `maxWidth` points. */
export function formatGreeting(name: string, period: DayPeriod, maxWidth: number): string {
  const greetings = [
    i18n.t(`dashboard.greeting.${period}`, { name }),
    i18n.t('dashboard.greeting.short', { name }),
  ];
  return (
    greetings.find((greeting) => greeting.length * TITLE_CHARACTER_WIDTH <= maxWidth) ??
    i18n.t('dashboard.greeting.withoutName')
  );
}
