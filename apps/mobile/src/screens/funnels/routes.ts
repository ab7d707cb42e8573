import type { FeatureRoutes } from '../../navigation/route-types';

export type FunnelParams = { Funnels: undefined; OpportunityDetails: { opportunityId: string } };

export const funnelRoutes: FeatureRoutes = {};
