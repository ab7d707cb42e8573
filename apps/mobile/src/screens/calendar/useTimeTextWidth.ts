import { useFontScale } from '../../hooks/useFontScale';
import { useFormatters } from '../../hooks/useFormatters';
import { has12HourClock } from './time-text';

const WIDTHS = { hours24: 46, hours12: 68 };

/** The width of the longest time in body text, at the current locale and font scale. */
export function useTimeTextWidth(): number {
  return WIDTHS[has12HourClock(useFormatters()) ? 'hours12' : 'hours24'] * useFontScale();
}
