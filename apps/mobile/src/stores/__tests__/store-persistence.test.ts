import { buildMe, WORKSPACE_ID } from '../../__tests__/support/test-server';
import { createTestServices } from '../../__tests__/support/test-services';
import { DRAFT_KEY_PREFIX } from '../draft-store';
import { usePreferenceStore } from '../preference-store';
import { setAccount, useSessionStore } from '../session-store';
import { persistStores } from '../store-persistence';

test('removal from a workspace deletes its drafts from the device', async () => {
  const services = createTestServices();
  useSessionStore.setState({ tokens: { accessToken: 'a', refreshToken: 'r' }, me: buildMe() });
  const stopPersisting = persistStores(services);
  usePreferenceStore.setState({ [`${DRAFT_KEY_PREFIX}1`]: { workspaceId: WORKSPACE_ID } });
  setAccount({ ...buildMe(), memberships: [] });
  stopPersisting();
  expect(await services.storage.getItem('preferences')).toBe('{}');
});
