import type { PaginatedContactList } from '@slatebook/contracts';

import { apiClient } from '../apps/mobile/src/api/client';
import type { PushMessage, PushService } from '../apps/mobile/src/services/push';
import { useSessionStore } from '../apps/mobile/src/stores/session-store';
import { showErrorToast } from '../apps/mobile/src/stores/toast-store';
import { buildRecordLink } from '../apps/mobile/src/utils/record-links';

export const fakePushSettings = { isPermissionDenied: false };

const listeners = new Set<(message: PushMessage) => void>();
let isRegistered = false;

export const fakePush: PushService = {
  async register() {
    isRegistered = !fakePushSettings.isPermissionDenied;
    return isRegistered ? 'granted' : 'denied';
  },
  onMessage(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  async unregister() {
    isRegistered = false;
  },
};

/** Emits a notification that links to the first contact of the open workspace. */
export async function emitTestNotification(wasTapped: boolean): Promise<void> {
  const { workspaceId } = useSessionStore.getState();
  if (!workspaceId || !isRegistered || fakePushSettings.isPermissionDenied) {
    return showErrorToast('Fake push: this device is not registered.');
  }
  const [contact] = (await apiClient.get<PaginatedContactList>('/contacts', { limit: 1 })).results;
  if (!contact) return showErrorToast('Fake push: the workspace has no contact to link to.');

  const link = buildRecordLink({ collection: 'contacts', recordId: contact.id, workspaceId });
  const message = { title: 'Test notification', body: `Open ${contact.fullName}`, link, wasTapped };
  listeners.forEach((listener) => listener(message));
}
