import fc from 'fast-check';

import { layOutOverlaps } from '../overlap-layout';
import { PROPERTY_OPTIONS } from './calendar-fixtures';

const itemsArbitrary = fc
  .array(fc.tuple(fc.nat(40), fc.integer({ min: 1, max: 12 })), { minLength: 1, maxLength: 14 })
  .map((pairs) => pairs.map(([start, length], id) => ({ id, start, end: start + length })));

function assertForLayouts(checkLayout) {
  fc.assert(
    fc.property(itemsArbitrary, (items) => checkLayout(layOutOverlaps(items), items)),
    PROPERTY_OPTIONS,
  );
}

function listItemsAt(items, position) {
  return items.filter(({ start, end }) => start <= position && position < end);
}

test('items that only touch each take the full width', () => {
  const layout = layOutOverlaps([
    { start: 10, end: 11 },
    { start: 11, end: 12 },
  ]);

  expect(layout.map(({ columnCount }) => columnCount)).toEqual([1, 1]);
});

test('an item widens into the free columns beside it', () => {
  const layout = layOutOverlaps([
    { start: 0, end: 6 },
    { start: 0, end: 2 },
    { start: 0, end: 2 },
    { start: 3, end: 5 },
  ]);

  expect(layout.at(-1)).toMatchObject({ columnIndex: 1, columnSpan: 2, columnCount: 3 });
});

test('every item is laid out once', () => {
  assertForLayouts((layout, items) =>
    expect([...layout].sort((first, second) => first.id - second.id)).toMatchObject(items),
  );
});

test('simultaneous items lie side by side within the full width', () => {
  assertForLayouts((layout) => {
    for (const { start } of layout) {
      const edges = listItemsAt(layout, start)
        .sort((first, second) => first.columnIndex - second.columnIndex)
        .flatMap(({ columnIndex, columnSpan, columnCount }) => [
          columnIndex / columnCount,
          (columnIndex + columnSpan) / columnCount,
        ]);

      expect([0, ...edges, 1]).toEqual([0, ...edges, 1].sort((first, second) => first - second));
    }
  });
});

test('the column count equals the largest number of simultaneous items', () => {
  assertForLayouts((layout, items) => {
    const expectedCount = Math.max(...items.map(({ start }) => listItemsAt(items, start).length));

    expect(Math.max(...layout.map(({ columnCount }) => columnCount))).toBe(expectedCount);
  });
});
