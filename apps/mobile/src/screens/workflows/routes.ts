import type { FeatureRoutes } from '../../navigation/route-types';

export type WorkflowParams = { Workflows: undefined };

export const workflowRoutes: FeatureRoutes = {};
