import { create } from 'zustand';

interface ConnectionState {
  isDeviceConnected: boolean;
  isServerReachable: boolean;
  /** When the server last answered in this run, in epoch milliseconds. */
  lastResponseAt: number | null;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  isDeviceConnected: true,
  isServerReachable: true,
  lastResponseAt: null,
}));

export function selectIsOnline(state: ConnectionState): boolean {
  return state.isDeviceConnected && state.isServerReachable;
}

export function useIsOnline(): boolean {
  return useConnectionStore(selectIsOnline);
}
