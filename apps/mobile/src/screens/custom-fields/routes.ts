import type { FeatureRoutes } from '../../navigation/route-types';
import { CustomFieldEditorScreen } from './CustomFieldEditorScreen';
import { CustomFieldsScreen } from './CustomFieldsScreen';

export type CustomFieldParams = {
  CustomFields: undefined;
  CustomFieldEditor: { fieldId?: string } | undefined;
};

export const customFieldRoutes: FeatureRoutes = {
  details: { CustomFields: CustomFieldsScreen },
  editors: { CustomFieldEditor: CustomFieldEditorScreen },
};
