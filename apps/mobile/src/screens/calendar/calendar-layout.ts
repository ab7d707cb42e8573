import { sizes, spacing } from '@slatebook/design-tokens';

const MIN_REGULAR_WIDTH = 600;
const MIN_UNABRIDGED_WIDTH = 360;
const MIN_FULL_HEADER_WIDTH = 860;
const MIN_GUTTER_WIDTH = 500;
const HOUR_AXIS_WIDTHS = { narrow: 42, regular: 54 };
/** Fits a word of a service's name, and leaves half a column in view at 320 points. */
const SCROLLING_COLUMN_WIDTH = 76;
const GRID_BORDER_WIDTH = 1;
/** `hitSlop` extends it to a full touch target. */
export const SLIM_STEP_BUTTON_WIDTH = 36;
export const MIN_STRIP_DAYS_WIDTH = 7 * sizes.touchTarget;

export interface CalendarLayout {
  /** The phone's arrangement, with a week strip under the header. */
  isCompact: boolean;
  /** Drops secondary text and icons. */
  isNarrow: boolean;
  /** The header has room for Previous, Today and Next beside the longest date. */
  hasHeaderStepper: boolean;
  /** The week strip has room for two arrows beside seven full touch targets. */
  hasStripArrows: boolean;
}

export function getCalendarLayout(width: number, fontScale: number): CalendarLayout {
  const stripWidth = MIN_STRIP_DAYS_WIDTH + 2 * (SLIM_STEP_BUTTON_WIDTH + spacing.xs);
  return {
    isCompact: width < MIN_REGULAR_WIDTH,
    isNarrow: width / fontScale < MIN_UNABRIDGED_WIDTH,
    hasHeaderStepper: width / fontScale >= MIN_FULL_HEADER_WIDTH,
    hasStripArrows: width >= stripWidth,
  };
}

export interface GridLayout {
  margin: number;
  axisWidth: number;
  columnWidth: number;
  /** The columns scroll sideways, because each would otherwise be under a touch target. */
  isScrollable: boolean;
}

/** Divides `width` between the margins, the hour axis and `dayCount` columns. */
export function getGridLayout(width: number, dayCount: number): GridLayout {
  const isPhoneWeek = dayCount > 1 && width < MIN_GUTTER_WIDTH;
  const margin = isPhoneWeek ? spacing.xs : spacing.gutter;
  const axisWidth = HOUR_AXIS_WIDTHS[isPhoneWeek ? 'narrow' : 'regular'];
  const fittedWidth = (width - 2 * (margin + GRID_BORDER_WIDTH) - axisWidth) / dayCount;
  const isScrollable = fittedWidth < sizes.touchTarget;
  const columnWidth = isScrollable ? SCROLLING_COLUMN_WIDTH : fittedWidth;
  return { margin, axisWidth, columnWidth, isScrollable };
}
