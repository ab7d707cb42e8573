import type { Board, Project } from '@slatebook/contracts';
import type { Tone } from '@slatebook/design-tokens';

export type ProjectStatus = Project['status'];

/** In board order. */
export const PROJECT_STATUS_TONES: Record<ProjectStatus, Tone> = {
  inquiry: 'slate',
  booked: 'blue',
  pre_production: 'violet',
  shooting: 'amber',
  editing: 'pink',
  delivered: 'green',
  archived: 'slate',
};

export const PROJECT_STATUSES = Object.keys(PROJECT_STATUS_TONES) as ProjectStatus[];

/** Every status but Delivered and Archived, whose old dates would fill the top of the list. */
export const OPEN_FILTER = 'open';

/** `undefined` matches every status. */
export type StatusFilter = ProjectStatus | typeof OPEN_FILTER | undefined;

const CLOSED_STATUSES: ProjectStatus[] = ['delivered', 'archived'];

function matchesFilter(status: ProjectStatus, filter: StatusFilter): boolean {
  if (filter === OPEN_FILTER) return !CLOSED_STATUSES.includes(status);
  return filter === undefined || filter === status;
}

/** The count and the value of the projects in the columns that match `filter`. */
export function sumColumns(
  board: Board,
  filter: StatusFilter,
): Pick<Board, 'count' | 'totalValueMinor'> {
  const columns = board.columns.filter(({ status }) => matchesFilter(status, filter));
  return {
    count: columns.reduce((sum, column) => sum + column.count, 0),
    totalValueMinor: columns.reduce((sum, column) => sum + column.totalValueMinor, 0),
  };
}
