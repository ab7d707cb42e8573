import { getCalendarLayout, getGridLayout } from '../calendar-layout';

test.each([
  [320, true],
  [360, false],
  [820, false],
])('a week at width %d has isScrollable %s', (width, isScrollable) => {
  expect(getGridLayout(width, 7)).toMatchObject({ isScrollable });
});

test('a week column is a full touch target at every width', () => {
  const widths = Array.from({ length: 900 }, (_, index) => 300 + index);
  expect(widths.filter((width) => getGridLayout(width, 7).columnWidth < 44)).toEqual([]);
});

test.each([
  [375, false],
  [390, true],
])('the week strip at width %d has hasStripArrows %s', (width, hasStripArrows) => {
  expect(getCalendarLayout(width, 1)).toMatchObject({ hasStripArrows });
});
