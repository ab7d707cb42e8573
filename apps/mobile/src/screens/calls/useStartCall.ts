import type { Contact } from '@slatebook/contracts';

import { useWorkflows } from '../../api/workflows-api';
import { useMembership } from '../../hooks/useMembership';
import { i18n } from '../../i18n';
import { navigationRef } from '../../navigation/navigation-actions';
import { usePlatformServices } from '../../services/platform-services';
import { usePreference } from '../../stores/preference-store';
import { showToast } from '../../stores/toast-store';
import { createIdempotencyKey } from '../../utils/idempotency';

export type CallContact = Pick<Contact, 'id' | 'fullName' | 'phone'>;

/** A call whose outcome the member has not entered yet. */
export interface ActiveCall {
  contact: CallContact;
  idempotencyKey: string;
  occurredAt: string;
  hasDialerFailed: boolean;
}

/** Persisted, because the system may terminate the app while the dialer is in the foreground. */
export function useActiveCall() {
  return usePreference<ActiveCall | null>(`activeCall:${useMembership().id}`, null);
}

export function createActiveCall({ id, fullName, phone }: CallContact): ActiveCall {
  return {
    contact: { id, fullName, phone },
    idempotencyKey: createIdempotencyKey(),
    occurredAt: new Date().toISOString(),
    hasDialerFailed: false,
  };
}

function offerToAddPhone({ id, fullName }: CallContact): void {
  showToast({
    message: i18n.t('calls.noPhone', { name: fullName }),
    action: {
      label: i18n.t('calls.addPhone'),
      onPress: () => navigationRef.navigate('ContactEditor', { contactId: id }),
    },
  });
}

/**
 * Opens the dialer, then the call sheet behind it. The sheet does not wait for a foreground event:
 * the iOS call prompt and a device without a dialer never send the app to the background.
 */
export function useStartCall(): (contact: CallContact) => void {
  const { links } = usePlatformServices();
  const [, setActiveCall] = useActiveCall();
  // Caches the workflows, so that the sheet can offer them if the connection drops.
  useWorkflows();
  return (contact) => {
    if (!contact.phone) return offerToAddPhone(contact);
    const call = createActiveCall(contact);
    links.openUrl(`tel:${contact.phone}`).then(
      () => setActiveCall(call),
      () => setActiveCall({ ...call, hasDialerFailed: true }),
    );
  };
}
