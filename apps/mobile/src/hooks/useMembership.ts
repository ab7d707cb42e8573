import type { Membership, Workspace } from '@slatebook/contracts';
import { createContext, useContext } from 'react';

import { hasAccess, type Access } from '../utils/access';

export const MembershipContext = createContext<Membership | null>(null);

/** The signed-in member of the open workspace. */
export function useMembership(): Membership {
  const membership = useContext(MembershipContext);
  if (!membership) throw new Error('useMembership requires MembershipContext.');
  return membership;
}

export function useWorkspace(): Workspace {
  return useMembership().workspace;
}

export function useAccess(access: Access): boolean {
  return hasAccess(useMembership(), access);
}
