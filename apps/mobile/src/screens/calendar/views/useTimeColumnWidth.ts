import { useFormatters } from '../../../hooks/useFormatters';

const WIDTHS = { hours24: 50, hours12: 72 };

/** The width of a column of times, which is larger where the locale adds AM and PM. */
export function useTimeColumnWidth(): number {
  const { formatTime } = useFormatters();
  return formatTime(0, 'UTC').length > 'HH:mm'.length ? WIDTHS.hours12 : WIDTHS.hours24;
}
