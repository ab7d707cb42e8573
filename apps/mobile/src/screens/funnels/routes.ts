import type { OpportunityFilters } from '../../api/opportunities-api';
import type { FeatureRoutes } from '../../navigation/route-types';
import { FunnelDetailsScreen } from './FunnelDetailsScreen';
import { FunnelEditorScreen } from './FunnelEditorScreen';
import { FunnelsScreen } from './FunnelsScreen';
import { OpportunitiesScreen } from './OpportunitiesScreen';
import { OpportunityDetailsScreen } from './OpportunityDetailsScreen';
import { OpportunityEditorScreen } from './OpportunityEditorScreen';

export type FunnelParams = {
  Funnels: undefined;
  FunnelDetails: { funnelId: string };
  FunnelEditor: { funnelId?: string } | undefined;
  Opportunities: { title: string; filters: OpportunityFilters };
  OpportunityDetails: { opportunityId: string };
  OpportunityEditor:
    { opportunityId?: string; funnelId?: string; stageId?: string; contactId?: string } | undefined;
};

export const funnelRoutes: FeatureRoutes = {
  sections: { Funnels: FunnelsScreen },
  details: {
    FunnelDetails: FunnelDetailsScreen,
    Opportunities: OpportunitiesScreen,
    OpportunityDetails: OpportunityDetailsScreen,
  },
  editors: { FunnelEditor: FunnelEditorScreen, OpportunityEditor: OpportunityEditorScreen },
  links: {
    opportunities: { section: 'Funnels', screen: 'OpportunityDetails', idParam: 'opportunityId' },
  },
};
