import fc from 'fast-check';

import {
  appendLoadedPages,
  appendPage,
  applyMove,
  findPlacement,
  getAfterId,
} from '../../../api/board-updates';
import {
  computeGeometry,
  findCardSlot,
  findDropTarget,
  getDisplayedIndex,
  getEdgeFactor,
  getSlotPosition,
} from '../board/board-geometry';
import { buildBoard, buildCard } from './project-fixtures';

const PROPERTY_OPTIONS = { seed: 3, numRuns: 200 };
const board = buildBoard({ inquiry: ['A'], booked: ['B', 'C', 'D', 'E'], editing: ['F', 'G'] });
const cardCounts = board.columns.map(({ results }) => results.length);
const slots = board.columns.flatMap(({ results }, columnIndex) =>
  results.map((card, index) => ({ card, columnIndex, index })),
);
const phoneGeometry = computeGeometry(390, 640, true, 1);
const offsets = { horizontal: phoneGeometry.columnStride, vertical: [0, 0, 0, 0, 0, 0, 0] };

const dropArbitrary = fc
  .tuple(fc.constantFrom(...slots), fc.nat(6), fc.nat(4))
  .map(([origin, columnIndex, index]) => {
    const { status, results } = board.columns[columnIndex];
    const gap = {
      columnIndex,
      index: Math.min(index, results.filter((card) => card !== origin.card).length),
    };
    return {
      origin,
      gap,
      move: {
        project: origin.card,
        status,
        afterId: getAfterId(results, origin.card.id, gap.index),
      },
    };
  });

describe('a move', () => {
  test('leaves every other card where the drag displayed it', () => {
    fc.assert(
      fc.property(dropArbitrary, ({ origin, gap, move }) => {
        const { columns } = applyMove(board, move);
        expect(columns[gap.columnIndex].results[gap.index].id).toBe(origin.card.id);
        for (const slot of slots.filter((other) => other !== origin))
          expect(columns[slot.columnIndex].results[getDisplayedIndex(slot, origin, gap)]).toBe(
            slot.card,
          );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('changes nothing when applied again', () => {
    fc.assert(
      fc.property(dropArbitrary, ({ move }) => {
        const movedBoard = applyMove(board, move);
        expect(applyMove(movedBoard, move)).toEqual(movedBoard);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('is undone, with counts and totals, by a move to the previous placement', () => {
    fc.assert(
      fc.property(dropArbitrary, ({ move }) => {
        const undoMove = { project: move.project, ...findPlacement(board, move.project.id) };
        expect(applyMove(applyMove(board, move), undoMove)).toEqual(board);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('pagination', () => {
  const getBookedIds = ({ columns }) => columns[1].results.map(({ id }) => id);

  test('skips a card that the board already has', () => {
    const page = { results: [buildCard('F'), buildCard('H')], nextCursor: null };
    expect(getBookedIds(appendPage(board, 'booked', page))).toEqual(['B', 'C', 'D', 'E', 'H']);
  });

  test('a drag snapshot takes new pages and no other change', () => {
    const snapshot = buildBoard({ booked: ['A', 'B'] }, { booked: 'cursor' });
    const current = buildBoard({ booked: ['New', 'B', 'C'], editing: ['A'] });
    expect(getBookedIds(appendLoadedPages(snapshot, current))).toEqual(['A', 'B', 'C']);
  });
});

describe('hit testing', () => {
  const findTarget = (x, y) =>
    findDropTarget(phoneGeometry, offsets, cardCounts, {
      origin: { columnIndex: 1, index: 0 },
      pointer: { x, y },
      grabOffset: { x: 100, y: 70 },
    });

  test('finds a card at any scroll offset and font scale', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...slots),
        fc.nat(60),
        fc.constantFrom(1, 1.3, 1.6),
        ({ columnIndex, index }, offset, fontScale) => {
          const geometry = computeGeometry(950, 700, false, fontScale);
          const scrolled = {
            horizontal: columnIndex * geometry.columnStride,
            vertical: Array(7).fill(offset),
          };
          const { x, y } = getSlotPosition(geometry, scrolled, { columnIndex, index });
          expect(findCardSlot(geometry, scrolled, cardCounts, { x: x + 100, y: y + 70 })).toEqual({
            columnIndex,
            index,
          });
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('finds no card on the column header', () => {
    const scrolled = { ...offsets, vertical: Array(7).fill(200) };
    expect(
      findCardSlot(phoneGeometry, scrolled, cardCounts, { x: 100, y: phoneGeometry.listTop - 5 }),
    ).toBeNull();
  });

  test.each([
    [60, 20, 0],
    [195, 20, 1],
    [389, 20, 2],
    [0, 70, 3],
    [150, 70, 4],
    [240, 70, 5],
    [330, 70, 6],
  ])('the status grid at %d, %d is column %d', (x, y, columnIndex) => {
    expect(findTarget(x, y)).toEqual({ columnIndex, index: 0, isStatusGrid: true });
  });

  test('the left edge of a phone belongs to the visible column', () => {
    expect(findTarget(2, 200).columnIndex).toBe(1);
  });

  test('there is no target above the board', () => {
    expect(findTarget(100, -60)).toBeNull();
  });
});

test.each([
  [-20, -1],
  [20, -0.5],
  [200, 0],
  [380, 0.5],
  [500, 1],
])('the auto-scroll factor at %d of 400 is %d', (position, expected) => {
  expect(getEdgeFactor(position, 0, 400, 40)).toBe(expected);
});
