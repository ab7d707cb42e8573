import type { CalendarEntry } from '@slatebook/contracts';

import { convertToInterval, hasOverlap, projectInterval } from './day-geometry';
import type { Day, Interval, TimeAxis } from './day-geometry';
import { layOutOverlaps, type Placement } from './overlap-layout';
import { HOUR_MS } from './wall-clock';

// A shorter block would have no room for its title.
const MIN_BLOCK_LENGTH_MS = HOUR_MS / 2;
const DEFAULT_FIRST_POSITION = 8 * HOUR_MS;

/** `start` and `end` are axis positions. */
export interface GridBlock extends Interval, Placement {
  entry: CalendarEntry;
}

/** A block for each entry that covers any part of `day`. */
export function layOutBlocks(entries: CalendarEntry[], axis: TimeAxis, day: Day): GridBlock[] {
  const items = entries
    .filter((entry) => hasOverlap(convertToInterval(entry), day))
    .map((entry) => {
      const positions = projectInterval(axis, day, convertToInterval(entry));
      const start = Math.min(positions.start, axis.length - MIN_BLOCK_LENGTH_MS);
      return { entry, start, end: Math.max(positions.end, start + MIN_BLOCK_LENGTH_MS) };
    });
  return layOutOverlaps(items);
}

/** The axis position at which a grid opens: the hour of its first block, or else 08:00. */
export function getInitialPosition(blocks: Interval[]): number {
  // A block that continues from the previous day counts only if it ends before the default.
  const positions = blocks
    .filter(({ start, end }) => start > 0 || end <= DEFAULT_FIRST_POSITION)
    .map(({ start }) => start - (start % HOUR_MS));
  return positions.length > 0 ? Math.min(...positions) : DEFAULT_FIRST_POSITION;
}

/** How far the text of a block that starts before `initialPosition` moves to be in view. */
export function getTextOffset({ start, end }: Interval, initialPosition: number): number {
  return Math.max(0, Math.min(initialPosition, end - HOUR_MS) - start);
}
