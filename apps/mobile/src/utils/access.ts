import type { Member } from '@slatebook/contracts';

export type Permission = Member['permissions'][number];
export type Access = Permission | 'contacts' | 'owner' | 'member';

/** Decides what to show. The server enforces the same rules on every request. */
export function hasAccess(member: Pick<Member, 'role' | 'permissions'>, access: Access): boolean {
  if (access === 'member' || member.role === 'owner') return true;
  if (access === 'contacts') return member.permissions.some((name) => name.startsWith('contacts.'));
  return member.permissions.some((name) => name === access);
}
