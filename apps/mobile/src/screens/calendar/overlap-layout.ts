import { hasOverlap, type Interval } from './day-geometry';

export interface Placement {
  columnIndex: number;
  /** The adjacent columns that the item fills, its own included. */
  columnSpan: number;
  columnCount: number;
}

/** Splits items sorted by start into the groups that are connected by overlaps. */
function groupIntoClusters<Item extends Interval>(sortedItems: Item[]): Item[][] {
  const clusters: Item[][] = [];
  let clusterEnd = -Infinity;
  for (const item of sortedItems) {
    if (item.start >= clusterEnd) clusters.push([]);
    clusters.at(-1)?.push(item);
    clusterEnd = Math.max(clusterEnd, item.end);
  }
  return clusters;
}

function layOutCluster<Item extends Interval>(cluster: Item[]): (Item & Placement)[] {
  const columns: Item[][] = [];
  const collidesWith = (item: Item, column: Item[]) =>
    column.some((other) => hasOverlap(item, other));
  const assignments = cluster.map((item) => {
    const freeIndex = columns.findIndex((column) => !collidesWith(item, column));
    const columnIndex = freeIndex === -1 ? columns.length : freeIndex;
    (columns[columnIndex] ??= []).push(item);
    return { item, columnIndex };
  });
  return assignments.map(({ item, columnIndex }) => {
    const blockedIndex = columns.findIndex(
      (column, index) => index > columnIndex && collidesWith(item, column),
    );
    const endIndex = blockedIndex === -1 ? columns.length : blockedIndex;
    const columnSpan = endIndex - columnIndex;
    return { ...item, columnIndex, columnSpan, columnCount: columns.length };
  });
}

/** Puts overlapping items side by side in the fewest columns. Returns them sorted by start. */
export function layOutOverlaps<Item extends Interval>(items: Item[]): (Item & Placement)[] {
  const sortedItems = [...items].sort(
    (first, second) => first.start - second.start || second.end - first.end,
  );
  return groupIntoClusters(sortedItems).flatMap(layOutCluster);
}
