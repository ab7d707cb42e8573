import type { Membership } from '@slatebook/contracts';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';

import { createQueryClient } from '../api/query-client';
import { createPersistOptions, getCacheScope } from '../api/query-persistence';
import { connectRealtime } from '../api/realtime';
import { MembershipContext } from '../hooks/useMembership';
import { usePlatformServices } from '../services/platform-services';
import { WorkspaceNavigator } from './WorkspaceNavigator';

interface WorkspaceRootProps {
  membership: Membership;
}

/** Owns the cache and the socket of one cache scope. Key it by `getCacheScope(membership)`. */
export function WorkspaceRoot({ membership }: WorkspaceRootProps) {
  const { storage, device } = usePlatformServices();
  const [client] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions(storage, getCacheScope(membership), device.getAppVersion()),
  );
  const { workspaceId } = membership;

  useEffect(() => connectRealtime(client, workspaceId), [client, workspaceId]);
  useEffect(() => () => client.clear(), [client]);

  return (
    <MembershipContext value={membership}>
      <PersistQueryClientProvider client={client} persistOptions={persistOptions}>
        <WorkspaceNavigator />
      </PersistQueryClientProvider>
    </MembershipContext>
  );
}
