import type { Project } from '@slatebook/contracts';

import { i18n } from '../../i18n';

export type ProjectType = Project['type'];

export const PROJECT_TYPES = ['wedding', 'corporate', 'event', 'commercial', 'other'] as const;

export function getTypeOptions(): { value: ProjectType; label: string }[] {
  return PROJECT_TYPES.map((value) => ({ value, label: i18n.t(`projects.type.${value}`) }));
}

export function getStarterChecklist(type: ProjectType): string[] {
  return i18n.t(`projects.starters.${type}`, { returnObjects: true });
}
