import type { Member } from '@slatebook/contracts';
import type { Tone } from '@slatebook/design-tokens';

type InvitationStatus = 'pending' | 'expired' | 'failed';

export const INVITATION_TONES: Record<InvitationStatus, Tone> = {
  pending: 'blue',
  expired: 'amber',
  failed: 'red',
};

export function getInvitationStatus(member: Member): InvitationStatus {
  if (member.invitationEmailStatus === 'failed') return 'failed';
  return member.isInvitationExpired ? 'expired' : 'pending';
}

/** An invited person is known by address until they join. */
export function getDisplayName({ status, name, email }: Member): string {
  return status === 'invited' ? email : name || email;
}

export function isOnlyOwner(member: Member, team: Member[]): boolean {
  const owners = team.filter(({ role, status }) => role === 'owner' && status === 'active');
  return owners.length === 1 && owners[0]?.id === member.id;
}
