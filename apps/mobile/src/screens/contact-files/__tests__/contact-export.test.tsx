import { screen, waitFor } from '@testing-library/react-native';

import { launchSignedInApp, showSection } from '../../../__tests__/support/render-app';
import { buildPage, createTestServer, WORKSPACE_ID } from '../../../__tests__/support/test-server';
import { pressButton } from '../../../__tests__/support/user-actions';

let sharing;

beforeEach(async () => {
  jest.setSystemTime(new Date('2027-06-15T23:30:00Z'));
  createTestServer()
    .onGet('/contacts')
    .reply(200, { ...buildPage([]), total: 0 });
  ({ sharing } = await launchSignedInApp());
  await showSection('Contacts');
});

async function exportContacts() {
  await pressButton('Import and export');
  await pressButton(/^Export contacts/);
}

test('shares a CSV named after the date in the workspace timezone', async () => {
  await exportContacts();
  await waitFor(() => expect(sharing.shareDownload).toHaveBeenCalled());
  expect(sharing.shareDownload.mock.calls[0][0]).toMatchObject({
    url: 'https://api.test/contacts/export',
    headers: { 'X-Workspace-Id': WORKSPACE_ID },
    fileName: 'contacts-2027-06-16.csv',
  });
});

test('reports a failed download', async () => {
  sharing.shareDownload.mockRejectedValue(new Error('The download failed with status 500.'));
  await exportContacts();
  expect(await screen.findByText(/^The export didn’t finish/)).toBeOnTheScreen();
});
