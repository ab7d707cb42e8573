import type { Me } from '@slatebook/contracts';

import { CreateWorkspaceStep } from './components/CreateWorkspaceStep';
import { NameStep } from './components/NameStep';

interface OnboardingScreenProps {
  me: Me;
}

export function OnboardingScreen({ me }: OnboardingScreenProps) {
  return me.name ? <CreateWorkspaceStep /> : <NameStep />;
}
