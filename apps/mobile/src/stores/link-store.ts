import { create } from 'zustand';

/** A `slatebook://` link that waits until the user is signed in and the navigator is mounted. */
export const useLinkStore = create<{ pendingUrl: string | null }>(() => ({ pendingUrl: null }));

export function openLink(url: string): void {
  useLinkStore.setState({ pendingUrl: url });
}
