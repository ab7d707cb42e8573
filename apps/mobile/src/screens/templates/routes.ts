import type { FeatureRoutes } from '../../navigation/route-types';

export type TemplateParams = {
  Templates: undefined;
  TemplateEditor: { templateId?: string } | undefined;
};

export const templateRoutes: FeatureRoutes = {};
