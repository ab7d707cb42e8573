import fc from 'fast-check';

import {
  CONTACT_SCOPES,
  FEATURE_PERMISSIONS,
  getContactScope,
  setContactScope,
  summarizeAccess,
} from '../member-access';

const PROPERTY_OPTIONS = { seed: 8 };
const permissionLists = fc.shuffledSubarray([
  ...FEATURE_PERMISSIONS,
  'contacts.all',
  'contacts.assigned',
]);
const scopes = fc.constantFrom(...CONTACT_SCOPES);

test('getContactScope returns the scope that was set', () => {
  fc.assert(
    fc.property(permissionLists, scopes, (permissions, scope) => {
      expect(getContactScope(setContactScope(permissions, scope))).toBe(scope);
    }),
    PROPERTY_OPTIONS,
  );
});

test('setContactScope keeps the feature permissions', () => {
  const selectFeatures = (permissions) =>
    FEATURE_PERMISSIONS.filter((name) => permissions.includes(name));
  fc.assert(
    fc.property(permissionLists, scopes, (permissions, scope) => {
      expect(selectFeatures(setContactScope(permissions, scope))).toEqual(
        selectFeatures(permissions),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['owner', ['calendar'], 'Full access'],
  ['member', [], 'No access yet'],
  ['member', ['settings', 'contacts.assigned'], 'Own contacts, Studio set-up'],
  ['member', ['contacts.assigned', 'contacts.all'], 'All contacts'],
])('the role %s with %j is summarized as "%s"', (role, permissions, expected) => {
  expect(summarizeAccess({ role, permissions })).toBe(expected);
});
