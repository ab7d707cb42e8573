import { i18n } from '../../i18n';
import { joinDetails } from '../../utils/text';
import type { DayPeriod } from './day-period';

/** The mean width of a character in the title style, in points at font scale 1. */
const TITLE_CHARACTER_WIDTH = 13;
/** The longest workspace name that fits on one line of the narrowest header, with large text. */
const MAX_LEADING_NAME_LENGTH = 24;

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

/** A long `workspaceName` follows the date, so that truncation shortens only the name. */
export function formatSubtitle(workspaceName: string, date: string): string {
  return workspaceName.length > MAX_LEADING_NAME_LENGTH
    ? joinDetails(date, workspaceName)
    : joinDetails(workspaceName, date);
}
