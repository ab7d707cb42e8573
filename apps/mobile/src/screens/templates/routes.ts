import type { FeatureRoutes } from '../../navigation/route-types';
import type { Channel } from '../conversations/channels';
import { TemplateDetailsScreen } from './TemplateDetailsScreen';
import { TemplateEditorScreen } from './TemplateEditorScreen';
import { TemplatesScreen } from './TemplatesScreen';

export type TemplateParams = {
  Templates: undefined;
  TemplateDetails: { templateId: string };
  TemplateEditor: { templateId?: string; channel?: Channel } | undefined;
};

export const templateRoutes: FeatureRoutes = {
  details: { Templates: TemplatesScreen, TemplateDetails: TemplateDetailsScreen },
  editors: { TemplateEditor: TemplateEditorScreen },
};
