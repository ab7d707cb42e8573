import type { Member } from '@slatebook/contracts';

import { i18n } from '../../i18n';
import type { Permission } from '../../utils/access';

export type MemberAccess = Pick<Member, 'role' | 'permissions'>;

export const CONTACT_SCOPES = ['all', 'assigned', 'none'] as const;
type ContactScope = (typeof CONTACT_SCOPES)[number];

export const FEATURE_PERMISSIONS = [
  'conversations',
  'calendar',
  'projects',
  'funnels',
  'settings',
] as const;
type FeaturePermission = (typeof FEATURE_PERMISSIONS)[number];

export const DEFAULT_ACCESS: MemberAccess = {
  role: 'member',
  permissions: ['calendar', 'contacts.assigned', 'conversations', 'projects'],
};

export function getContactScope(permissions: Permission[]): ContactScope {
  if (permissions.includes('contacts.all')) return 'all';
  return permissions.includes('contacts.assigned') ? 'assigned' : 'none';
}

/** The result is sorted, so that reverting a change gives an equal list. */
export function setPermission(
  permissions: Permission[],
  name: Permission,
  isGranted: boolean,
): Permission[] {
  const others = permissions.filter((other) => other !== name);
  return (isGranted ? [...others, name] : others).sort();
}

export function setContactScope(permissions: Permission[], scope: ContactScope): Permission[] {
  const withAll = setPermission(permissions, 'contacts.all', scope === 'all');
  return setPermission(withAll, 'contacts.assigned', scope === 'assigned');
}

interface AccessDescription {
  label: string;
  description: string;
}

export function describeContactScope(scope: ContactScope): AccessDescription {
  return {
    label: i18n.t(`team.contactScope.${scope}`),
    description: i18n.t(`team.contactScope.${scope}Description`),
  };
}

export function describePermission(name: FeaturePermission): AccessDescription {
  return {
    label: i18n.t(`team.permissions.${name}`),
    description: i18n.t(`team.permissions.${name}Description`),
  };
}

/** One entry for each thing that the member can use. */
export function describeAccess({ role, permissions }: MemberAccess): AccessDescription[] {
  if (role === 'owner') {
    const description = i18n.t('team.role.ownerDescription');
    return [{ label: i18n.t('team.access.full'), description }];
  }
  const scope = getContactScope(permissions);
  return [
    ...(scope === 'none' ? [] : [describeContactScope(scope)]),
    ...FEATURE_PERMISSIONS.filter((name) => permissions.includes(name)).map(describePermission),
  ];
}

export function summarizeAccess(access: MemberAccess): string {
  const labels = describeAccess(access).map(({ label }) => label);
  return labels.join(', ') || i18n.t('team.access.none');
}
