import { screen } from '@testing-library/react-native';

import { launchSignedInApp, showSection } from '../../__tests__/support/render-app';
import { buildMembership, buildPage, createTestServer } from '../../__tests__/support/test-server';
import { buildContact } from '../../screens/contacts/__tests__/contact-fixtures';

const CRASH_TITLE = 'This screen couldn’t be shown';
const contact = buildContact();

beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const server = createTestServer();
  server.onGet('/contacts').reply(200, { ...buildPage([contact]), total: 1 });
  await launchSignedInApp({ membership: buildMembership({ timezone: 'Unknown/Zone' }) });
});

afterEach(() => jest.restoreAllMocks());

test('the dashboard, which throws in an unknown timezone, shows a message', async () => {
  expect(await screen.findByText(CRASH_TITLE)).toBeOnTheScreen();
});

test('the other tabs stay usable', async () => {
  await showSection('Contacts');
  expect(await screen.findByText(contact.fullName)).toBeOnTheScreen();
});
