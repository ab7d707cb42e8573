import { spacing } from '@slatebook/design-tokens';

export const METRIC_CARD_PADDING = 14;
const CARD_BORDER_WIDTH = 1;
const MIN_VALUE_FONT_SIZE = 15;
const MAX_VALUE_FONT_SIZE = 25;
/** An upper bound of the mean width of a value's characters, relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.62;

interface MetricLayoutInput {
  gridWidth: number;
  maxColumnCount: number;
  /** The character count of the longest value. */
  valueLength: number;
  fontScale: number;
}

/**
 * Halves the column count until the longest value fits on one line at `MIN_VALUE_FONT_SIZE`.
 * `valueFontSize` includes `fontScale`.
 */
export function computeMetricLayout(input: MetricLayoutInput): {
  columnCount: number;
  valueFontSize: number;
} {
  const { gridWidth, maxColumnCount: columnCount, valueLength, fontScale } = input;
  const cardWidth = (gridWidth - spacing.md * (columnCount - 1)) / columnCount;
  const textWidth = cardWidth - 2 * (METRIC_CARD_PADDING + CARD_BORDER_WIDTH);
  const fittingFontSize = textWidth / (valueLength * CHARACTER_WIDTH_RATIO);
  if (columnCount > 1 && fittingFontSize < MIN_VALUE_FONT_SIZE * fontScale) {
    return computeMetricLayout({ ...input, maxColumnCount: Math.ceil(columnCount / 2) });
  }
  return { columnCount, valueFontSize: Math.min(MAX_VALUE_FONT_SIZE * fontScale, fittingFontSize) };
}
