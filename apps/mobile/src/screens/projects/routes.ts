import type { Project } from '@slatebook/contracts';

import type { FeatureRoutes } from '../../navigation/route-types';
import { ProjectDetailsScreen } from './ProjectDetailsScreen';
import { ProjectEditorScreen } from './ProjectEditorScreen';
import { ProjectsScreen } from './ProjectsScreen';

export type ProjectParams = {
  Projects: { status?: Project['status']; overdue?: boolean } | undefined;
  ProjectDetails: { projectId: string };
  ProjectEditor:
    | {
        projectId?: string;
        /** After saving, opens the unfiltered board at the project's column. */
        revealsOnBoard?: boolean;
        contactId?: string;
        title?: string;
        valueMinor?: number;
        shootDate?: string;
        notes?: string;
        status?: Project['status'];
      }
    | undefined;
};

export const projectRoutes: FeatureRoutes = {
  sections: { Projects: ProjectsScreen },
  details: { ProjectDetails: ProjectDetailsScreen },
  editors: { ProjectEditor: ProjectEditorScreen },
  links: { projects: { section: 'Projects', screen: 'ProjectDetails', idParam: 'projectId' } },
};
