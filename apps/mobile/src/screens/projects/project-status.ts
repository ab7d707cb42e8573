import type { Project } from '@slatebook/contracts';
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
