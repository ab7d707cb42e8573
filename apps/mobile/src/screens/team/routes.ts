import type { FeatureRoutes } from '../../navigation/route-types';
import { AccessChangeHost } from './AccessChangeHost';
import { MemberAccessEditorScreen } from './MemberAccessEditorScreen';
import { MemberDetailsScreen } from './MemberDetailsScreen';
import { MemberInvitationScreen } from './MemberInvitationScreen';
import { MemberRemovalScreen } from './MemberRemovalScreen';
import { TeamScreen } from './TeamScreen';

export type TeamParams = {
  Team: undefined;
  MemberDetails: { memberId: string };
  MemberInvitation: undefined;
  MemberAccessEditor: { memberId: string };
  MemberRemoval: { memberId: string };
};

export const teamRoutes: FeatureRoutes = {
  sections: { Team: TeamScreen },
  details: { MemberDetails: MemberDetailsScreen },
  editors: {
    MemberInvitation: MemberInvitationScreen,
    MemberAccessEditor: MemberAccessEditorScreen,
    MemberRemoval: MemberRemovalScreen,
  },
  Host: AccessChangeHost,
};
