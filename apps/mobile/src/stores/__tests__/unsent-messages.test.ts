import { buildMembership } from '../../__tests__/support/test-server';
import { updateDraft } from '../draft-store';
import { addToOutbox } from '../outbox-store';
import { usePreferenceStore } from '../preference-store';
import { useSessionStore } from '../session-store';
import { discardInaccessibleMessages } from '../unsent-messages';

const owner = buildMembership();
const { workspaceId } = owner;

test.each([
  ['keeps them for a member with access', [owner], 2],
  ['deletes them after a removal', [], 0],
  [
    'deletes them without the permission',
    [buildMembership({ role: 'member', permissions: [] })],
    0,
  ],
])('drafts and outboxes: %s', (_name, memberships, expectedCount) => {
  useSessionStore.setState({ workspaceId });
  usePreferenceStore.setState({}, true);
  updateDraft('conversation-1', { channel: 'chat', body: 'Hello' });
  addToOutbox('conversation-1', { workspaceId, request: { idempotencyKey: 'key-1' } });
  discardInaccessibleMessages({ memberships });
  expect(Object.values(usePreferenceStore.getState()).filter(Boolean)).toHaveLength(expectedCount);
});
