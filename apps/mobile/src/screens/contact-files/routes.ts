import type { FeatureRoutes } from '../../navigation/route-types';

export type ContactFileParams = { ContactImport: undefined };

export const contactFileRoutes: FeatureRoutes = {};
