import type { FeatureRoutes } from '../../navigation/route-types';

export type CustomFieldParams = { CustomFields: undefined };

export const customFieldRoutes: FeatureRoutes = {};
