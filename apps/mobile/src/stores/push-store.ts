import { create } from 'zustand';

import { usePreference } from './preference-store';

/** The result of the latest `PushService.register`, or null before the first. */
export const usePushStore = create<{ status: 'granted' | 'denied' | 'failed' | null }>(() => ({
  status: null,
}));

/** Whether the user wants push notifications on this device. */
export function usePushPreference(): [boolean, (isEnabled: boolean) => void] {
  return usePreference<boolean>('isPushEnabled', true);
}
