import { create } from 'zustand';

/** The idempotency keys of the refused calls whose sheet was closed since the app started. */
export const useSeenRefusalStore = create<{ seenKeys: string[] }>(() => ({ seenKeys: [] }));

export function showRefusedCalls(): void {
  useSeenRefusalStore.setState({ seenKeys: [] });
}

export function markRefusalsSeen(seenKeys: string[]): void {
  useSeenRefusalStore.setState({ seenKeys });
}
