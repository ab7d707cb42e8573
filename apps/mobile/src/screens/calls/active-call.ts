import type { Contact } from '@slatebook/contracts';

import { useMembership } from '../../hooks/useMembership';
import { usePreference } from '../../stores/preference-store';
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
