import type { Project } from '@slatebook/contracts';

import type { FeatureRoutes } from '../../navigation/route-types';

export type ProjectParams = {
  Projects: { status?: Project['status']; overdue?: boolean } | undefined;
  ProjectDetails: { projectId: string };
  ProjectEditor:
    | {
        projectId?: string;
        contactId?: string;
        title?: string;
        valueMinor?: number;
        shootDate?: string;
        status?: Project['status'];
      }
    | undefined;
};

export const projectRoutes: FeatureRoutes = {};
