import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { createQueryClient } from '../api/query-client';
import { getCacheScope } from '../api/query-persistence';
import { AccountLoadingScreen } from '../screens/auth/AccountLoadingScreen';
import { OnboardingScreen } from '../screens/auth/OnboardingScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { selectMembership, useSessionStore } from '../stores/session-store';
import { WorkspaceRoot } from './WorkspaceRoot';

/** The screens before a workspace is open. */
function EntryRoot() {
  const [client] = useState(createQueryClient);
  const isSignedIn = useSessionStore((state) => state.tokens !== null);
  const me = useSessionStore((state) => state.me);
  useEffect(() => () => client.clear(), [client]);

  const signedInScreen = me ? <OnboardingScreen me={me} /> : <AccountLoadingScreen />;
  return (
    <QueryClientProvider client={client}>
      {isSignedIn ? signedInScreen : <SignInScreen />}
    </QueryClientProvider>
  );
}

export function SessionRouter() {
  const membership = useSessionStore(selectMembership);
  const hasName = useSessionStore((state) => Boolean(state.me?.name));
  if (!membership || !hasName) return <EntryRoot />;
  return <WorkspaceRoot key={getCacheScope(membership)} membership={membership} />;
}
