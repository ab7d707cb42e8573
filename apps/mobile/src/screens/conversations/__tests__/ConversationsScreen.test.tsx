import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { launchSignedInApp, showDetail, showSection } from '../../../__tests__/support/render-app';
import { buildPage, createTestServer } from '../../../__tests__/support/test-server';
import { emitServerEvent } from '../../../__tests__/support/test-socket';
import { buildContact } from '../../contacts/__tests__/contact-fixtures';
import { buildConversation, buildMessage } from './conversation-fixtures';

let server;

beforeEach(() => {
  server = createTestServer();
  const lastMessage = buildMessage({ channel: 'sms', direction: 'in', body: 'We’re here' });
  const conversation = buildConversation({ unreadCount: 2, lastMessage });
  server.onGet('/conversations').reply(200, buildPage([conversation]));
  server.onGet('/conversations/unread').reply(200, { unreadCount: 2, conversationCount: 1 });
});

function getLatestFilters() {
  return server.history.get.findLast(({ url }) => url === '/conversations').params;
}

test('labels a row with its unread count, channel and last message', async () => {
  await launchSignedInApp();
  await showSection('Conversations');
  const name = /^Amara Nwosu · 2 unread · SMS · We’re here/;
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test.each([
  [200, 1],
  [500, 0],
])(
  'after HTTP %i for the totals, “Nothing unread” shows %i times',
  async (status, expectedCount) => {
    server.onGet('/conversations/unread').reply(status, { unreadCount: 0, conversationCount: 0 });
    await launchSignedInApp();
    await showSection('Conversations');
    await screen.findByText('Amara Nwosu');
    expect(screen.queryAllByText('Nothing unread')).toHaveLength(expectedCount);
  },
);

test('updates the tab badge when a message arrives', async () => {
  await launchSignedInApp();
  await screen.findByRole('tab', { name: 'Conversations, 2 unread' });
  server.onGet('/conversations/unread').reply(200, { unreadCount: 3, conversationCount: 1 });
  emitServerEvent('message:new');
  expect(await screen.findByRole('tab', { name: 'Conversations, 3 unread' })).toBeOnTheScreen();
});

test('the awaitingReply param replaces the current search', async () => {
  await launchSignedInApp();
  await showSection('Conversations');
  fireEvent.changeText(screen.getByLabelText('Search conversations'), 'Noor');
  await waitFor(() => expect(getLatestFilters()).toMatchObject({ search: 'Noor' }));
  await showSection('Conversations', { awaitingReply: true });
  await waitFor(() =>
    expect(getLatestFilters()).toMatchObject({ search: '', awaitingReply: true }),
  );
  expect(screen.getByLabelText('Search conversations')).toHaveDisplayValue('');
});

test('Message on a contact opens their thread', async () => {
  await launchSignedInApp();
  const contact = buildContact();
  const conversation = buildConversation();
  server.onGet(`/contacts/${contact.id}`).reply(200, { ...contact, videos: [] });
  server.onPost('/conversations', { contactId: contact.id }).reply(200, conversation);
  server.onGet(`/conversations/${conversation.id}`).reply(200, conversation);
  server
    .onGet(`/conversations/${conversation.id}/messages`)
    .reply(200, buildPage([buildMessage({ body: 'See you at the barn' })]));
  await showDetail('Contacts', 'ContactDetails', { contactId: contact.id });
  fireEvent.press(await screen.findByRole('button', { name: 'Message' }));
  expect(await screen.findByText('See you at the barn')).toBeOnTheScreen();
});

test('closing the picker asks before it discards a typed contact', async () => {
  await launchSignedInApp();
  await showSection('Conversations');
  fireEvent.press(screen.getByRole('button', { name: 'New conversation' }));
  fireEvent.press(await screen.findByRole('button', { name: 'New contact' }));
  fireEvent.changeText(screen.getByLabelText('First name'), 'Noor');
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});
