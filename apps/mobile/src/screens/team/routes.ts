import type { FeatureRoutes } from '../../navigation/route-types';

export type TeamParams = { Team: undefined };

export const teamRoutes: FeatureRoutes = {};
