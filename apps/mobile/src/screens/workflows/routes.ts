import type { FeatureRoutes } from '../../navigation/route-types';
import { WorkflowEditorScreen } from './WorkflowEditorScreen';
import { WorkflowsScreen } from './WorkflowsScreen';

export type WorkflowParams = {
  Workflows: undefined;
  WorkflowEditor: { workflowId?: string; preset?: 'followUp' } | undefined;
};

export const workflowRoutes: FeatureRoutes = {
  details: { Workflows: WorkflowsScreen },
  editors: { WorkflowEditor: WorkflowEditorScreen },
};
