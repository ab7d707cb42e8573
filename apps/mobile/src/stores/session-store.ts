import type { Me, Membership, TokenPair } from '@slatebook/contracts';
import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';

export interface SessionState {
  tokens: TokenPair | null;
  me: Me | null;
  workspaceId: string | null;
}

const SIGNED_OUT: SessionState = { tokens: null, me: null, workspaceId: null };

export const useSessionStore = create<SessionState>(() => SIGNED_OUT);

export function selectMembership({ me, workspaceId }: SessionState): Membership | undefined {
  return me?.memberships.find((membership) => membership.workspaceId === workspaceId);
}

/** Stores the account. If the user has left the open workspace, opens their first one. */
export function setAccount(me: Me, preferredWorkspaceId?: string): void {
  useSessionStore.setState((state) => {
    if (!state.tokens) return state;
    const workspaceIds = me.memberships.map((membership) => membership.workspaceId);
    const workspaceId = workspaceIds.find(
      (id) => id === (preferredWorkspaceId ?? state.workspaceId),
    );
    return {
      me: replaceEqualDeep(state.me, me),
      workspaceId: workspaceId ?? workspaceIds[0] ?? null,
    };
  });
}

export function switchWorkspace(workspaceId: string): void {
  useSessionStore.setState({ workspaceId });
}

export function clearSession(): void {
  useSessionStore.setState(SIGNED_OUT);
}
