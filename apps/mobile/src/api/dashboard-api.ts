import type { Dashboard } from '@slatebook/contracts';

import { useRecordQuery } from './queries';

export function useDashboard() {
  return useRecordQuery<Dashboard>({
    path: '/dashboard',
    refetchOn: ['contact:changed', 'project:changed'],
  });
}
