import { sizes, spacing } from '@slatebook/design-tokens';

export const COLUMN_COUNT = 7;
export const BOARD_GUTTER = spacing.gutter;
export const COLUMN_GAP = spacing.md;
export const COLUMN_PADDING = 10;
const COLUMN_HEADER_HEIGHT = sizes.touchTarget;
const CARD_GAP = 10;
export const STATUS_CHIPS_HEIGHT = 52;
export const STATUS_GRID_INSET = spacing.md;
/** The column indexes in each row of the status grid. The longest name is in the shorter row. */
export const STATUS_GRID_ROWS = [
  [0, 1, 2],
  [3, 4, 5, 6],
];

const WIDE_COLUMN_WIDTH = 256;
const MAX_PAGED_COLUMN_WIDTH = 380;
/** The width beside a paged column, in which the start of the next one shows. */
const PAGED_COLUMN_MARGIN = 40;
const CARD_HEIGHT = 154;
/** The part of `CARD_HEIGHT` that is text, and so grows with the font scale. */
const CARD_TEXT_HEIGHT = 100;
/** How far outside the board a release still counts as a drop. */
const CANCEL_MARGIN = 32;

export interface Point {
  x: number;
  y: number;
}

/** Cards have one height, so the UI thread finds any slot by arithmetic, with no measuring. */
export interface BoardGeometry {
  width: number;
  height: number;
  /** The phone layout: columns snap one by one, under the status chips. */
  isPaged: boolean;
  columnWidth: number;
  columnHeight: number;
  columnStride: number;
  headerHeight: number;
  cardHeight: number;
  cardStride: number;
  /** The y of each column's first card. The status grid covers everything above it. */
  listTop: number;
}

export interface BoardOffsets {
  horizontal: number;
  /** By column index. */
  vertical: number[];
}

export interface Slot {
  columnIndex: number;
  index: number;
}

export interface DropTarget extends Slot {
  isStatusGrid: boolean;
}

export function computeGeometry(
  width: number,
  height: number,
  isPaged: boolean,
  fontScale: number,
): BoardGeometry {
  const columnWidth = isPaged
    ? Math.min(MAX_PAGED_COLUMN_WIDTH, width - BOARD_GUTTER - PAGED_COLUMN_MARGIN)
    : Math.round(WIDE_COLUMN_WIDTH * fontScale);
  const columnTop = isPaged ? STATUS_CHIPS_HEIGHT : 0;
  const headerHeight = Math.round(COLUMN_HEADER_HEIGHT * fontScale);
  const cardHeight = Math.round(CARD_HEIGHT + CARD_TEXT_HEIGHT * (fontScale - 1));
  return {
    width,
    height,
    isPaged,
    columnWidth,
    columnHeight: height - columnTop,
    columnStride: columnWidth + COLUMN_GAP,
    headerHeight,
    cardHeight,
    cardStride: cardHeight + CARD_GAP,
    listTop: columnTop + headerHeight,
  };
}

export function clampIndex(index: number, count: number): number {
  'worklet';
  return Math.max(0, Math.min(count - 1, index));
}

/** The top left corner of a card in `slot`, relative to the board. */
export function getSlotPosition(geometry: BoardGeometry, offsets: BoardOffsets, slot: Slot): Point {
  'worklet';
  const { columnIndex, index } = slot;
  return {
    x: BOARD_GUTTER + COLUMN_PADDING + columnIndex * geometry.columnStride - offsets.horizontal,
    y: geometry.listTop + index * geometry.cardStride - (offsets.vertical[columnIndex] ?? 0),
  };
}

function findColumnIndex(geometry: BoardGeometry, offsets: BoardOffsets, x: number): number {
  'worklet';
  // On a phone the left gutter belongs to the visible column, not to the one off screen.
  const contentX = Math.max(x, geometry.isPaged ? BOARD_GUTTER : 0) + offsets.horizontal;
  const index = Math.floor((contentX - BOARD_GUTTER + COLUMN_GAP / 2) / geometry.columnStride);
  return clampIndex(index, COLUMN_COUNT);
}

function findGridColumnIndex(geometry: BoardGeometry, point: Point): number {
  'worklet';
  const row = STATUS_GRID_ROWS[point.y < geometry.listTop / 2 ? 0 : 1] ?? [];
  const fraction = (point.x - STATUS_GRID_INSET) / (geometry.width - 2 * STATUS_GRID_INSET);
  return row[clampIndex(Math.floor(fraction * row.length), row.length)] ?? 0;
}

export function findCardSlot(
  geometry: BoardGeometry,
  offsets: BoardOffsets,
  cardCounts: number[],
  point: Point,
): Slot | null {
  'worklet';
  const columnIndex = findColumnIndex(geometry, offsets, point.x);
  const firstCard = getSlotPosition(geometry, offsets, { columnIndex, index: 0 });
  const index = Math.floor((point.y - firstCard.y) / geometry.cardStride);
  const isInColumn =
    point.x >= firstCard.x - COLUMN_PADDING && point.x <= firstCard.x + geometry.columnWidth;
  const isOnCard =
    isInColumn &&
    point.y >= geometry.listTop &&
    index >= 0 &&
    index < (cardCounts[columnIndex] ?? 0);
  return isOnCard ? { columnIndex, index } : null;
}

export interface DragPosition {
  origin: Slot;
  pointer: Point;
  /** The pointer's position within the dragged card. */
  grabOffset: Point;
}

/** Null means that a release cancels the drag. `index` does not count the dragged card. */
export function findDropTarget(
  geometry: BoardGeometry,
  offsets: BoardOffsets,
  cardCounts: number[],
  position: DragPosition,
): DropTarget | null {
  'worklet';
  const { origin, pointer, grabOffset } = position;
  if (pointer.y < -CANCEL_MARGIN || pointer.x < -CANCEL_MARGIN) return null;
  if (geometry.isPaged && pointer.y < geometry.listTop)
    return { columnIndex: findGridColumnIndex(geometry, pointer), index: 0, isStatusGrid: true };

  const columnIndex = findColumnIndex(geometry, offsets, pointer.x);
  const firstCard = getSlotPosition(geometry, offsets, { columnIndex, index: 0 });
  const cardTop = Math.min(pointer.y, geometry.height) - grabOffset.y;
  const slotCount = (cardCounts[columnIndex] ?? 0) + (columnIndex === origin.columnIndex ? 0 : 1);
  const index = clampIndex(Math.round((cardTop - firstCard.y) / geometry.cardStride), slotCount);
  return { columnIndex, index, isStatusGrid: false };
}

export function isSameSlot(first: Slot | null, second: Slot | null): boolean {
  'worklet';
  return first?.columnIndex === second?.columnIndex && first?.index === second?.index;
}

/** Whether a drop on `target` changes anything. A card's own status in the grid does not. */
export function isMove(origin: Slot, target: DropTarget): boolean {
  'worklet';
  return target.isStatusGrid
    ? target.columnIndex !== origin.columnIndex
    : !isSameSlot(origin, target);
}

/** The gap stays at the origin while the pointer is over no column. */
export function getGapSlot(origin: Slot, target: DropTarget | null): Slot {
  'worklet';
  return target && !target.isStatusGrid ? target : origin;
}

/** Where the card in `slot` is drawn while the one from `origin` is held over `gap`. */
export function getDisplayedIndex(slot: Slot, origin: Slot, gap: Slot): number {
  'worklet';
  const isGapColumn = slot.columnIndex === gap.columnIndex;
  if (isSameSlot(slot, origin)) return isGapColumn ? gap.index : slot.index;
  const isBelowOrigin = slot.columnIndex === origin.columnIndex && slot.index > origin.index;
  const index = isBelowOrigin ? slot.index - 1 : slot.index;
  return isGapColumn && index >= gap.index ? index + 1 : index;
}

/** From -1 at `start` to 1 at `end`, and 0 further than `zoneSize` from both. */
export function getEdgeFactor(
  position: number,
  start: number,
  end: number,
  zoneSize: number,
): number {
  'worklet';
  const startDepth = Math.max(0, start + zoneSize - position);
  const endDepth = Math.max(0, position - (end - zoneSize));
  return Math.max(-1, Math.min(1, (endDepth - startDepth) / zoneSize));
}
