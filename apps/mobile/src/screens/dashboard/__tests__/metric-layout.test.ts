import { computeMetricLayout } from '../metric-layout';

test.each([
  ['£48,250', 280, 2, 1, 2],
  ['CHF 9,876,543,210.99', 280, 2, 1, 1],
  ['CHF 9,876,543,210.99', 704, 4, 1, 2],
  ['£1,248,250.50', 350, 2, 1, 2],
  ['£1,248,250.50', 350, 2, 1.3, 1],
])(
  '%s in a grid of %d points and up to %d columns, at font scale %d, gets %d columns',
  (value, gridWidth, maxColumnCount, fontScale, expectedColumnCount) => {
    const layout = computeMetricLayout({
      gridWidth,
      maxColumnCount,
      valueLength: value.length,
      fontScale,
    });
    expect(layout.columnCount).toBe(expectedColumnCount);
  },
);
