import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { launchSignedInApp, showDetail, terminateApp } from '../../../__tests__/support/render-app';
import {
  buildMembership,
  buildPage,
  createTestServer,
  getRequestBodies,
} from '../../../__tests__/support/test-server';
import { emitServerEvent } from '../../../__tests__/support/test-socket';
import { pressButton } from '../../../__tests__/support/user-actions';
import { buildService } from '../../calendar/__tests__/calendar-fixtures';
import {
  buildConversation,
  buildMessage,
  buildPreview,
  CONVERSATION_ID,
} from './conversation-fixtures';

const PATH = `/conversations/${CONVERSATION_ID}`;
const MESSAGES_PATH = `${PATH}/messages`;
let server;

async function openThread({ conversation = {}, messages = [], membership, services } = {}) {
  server = createTestServer(membership);
  server.onGet(PATH).reply(200, buildConversation(conversation));
  server.onGet(MESSAGES_PATH).reply(200, buildPage(messages));
  const launchedServices = await launchSignedInApp({ membership, services });
  await showDetail('Conversations', 'Thread', { conversationId: CONVERSATION_ID });
  await screen.findByText('Amara Nwosu');
  return launchedServices;
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

function typeMessage(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

function sendMessage(text) {
  typeMessage(text);
  fireEvent.press(getButton('Send'));
}

function getSentRequests() {
  return getRequestBodies(server, 'post', MESSAGES_PATH);
}

async function sendWithoutResponse(text) {
  server.onPost(MESSAGES_PATH).timeout();
  sendMessage(text);
  await screen.findByText(/didn’t reach Slatebook/);
}

test('shows a message before the server answers', async () => {
  await openThread();
  server.onPost(MESSAGES_PATH).reply(() => new Promise(() => {}));
  sendMessage('On our way');
  expect(await screen.findByText(/Sending$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('a double tap sends once', async () => {
  await openThread();
  server.onPost(MESSAGES_PATH).timeout();
  typeMessage('On our way');
  const sendButton = getButton('Send');
  act(() => {
    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
  });
  await screen.findByText(/Not sent$/);
  expect(getSentRequests()).toHaveLength(1);
});

test('Retry repeats an unacknowledged request with the same key', async () => {
  await openThread();
  await sendWithoutResponse('On our way');
  fireEvent.press(getButton('Retry'));
  await waitFor(() => expect(getSentRequests()).toHaveLength(2));
  expect(getSentRequests()[1]).toEqual(getSentRequests()[0]);
});

test('a stored message replaces the outbox entry whose response was lost', async () => {
  await openThread();
  await sendWithoutResponse('On our way');
  const [{ idempotencyKey }] = getSentRequests();
  const stored = buildMessage({ body: 'On our way', idempotencyKey });
  server.onGet(MESSAGES_PATH).reply(200, buildPage([stored]));
  emitServerEvent('message:new');
  await screen.findByText(/· Sent$/);
  expect(screen.getAllByText('On our way')).toHaveLength(1);
});

test('Retry of a failed delivery queues the stored message again', async () => {
  await openThread({ messages: [buildMessage({ status: 'failed', error: 'undeliverable' })] });
  server.onPost('/messages/message-1/retry').reply(200, buildMessage({ status: 'queued' }));
  await screen.findByText('The network couldn’t deliver this message.');
  fireEvent.press(getButton('Retry'));
  await waitFor(() =>
    expect(server.history.post.map(({ url }) => url)).toEqual(['/messages/message-1/retry']),
  );
});

test('a rejected message shows the reason and returns to the composer on Edit', async () => {
  await openThread();
  server.onPost(MESSAGES_PATH).reply(422, { code: 'window_closed' });
  sendMessage('On our way');
  await screen.findByText(/The 24 hours to reply on chat are over/);
  fireEvent.press(getButton('Edit'));
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('On our way');
});

test('the draft and the outbox survive a restart', async () => {
  const services = await openThread();
  await sendWithoutResponse('On our way');
  typeMessage('Half a thought');
  await terminateApp();
  await openThread({ services });
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
  expect(screen.getByText('On our way')).toBeOnTheScreen();
});

test('offers only templates once the window expires on screen', async () => {
  const chatWindowEndsAt = new Date(Date.now() + 30_000).toISOString();
  await openThread({ conversation: { chatWindowEndsAt } });
  expect(screen.getByText('1 min left to reply without a template')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  expect(screen.getByText(/last wrote over 24 hours ago/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('explains a channel that the contact lacks', async () => {
  await openThread({ conversation: { availableChannels: ['chat', 'email'] } });
  fireEvent.press(screen.getByRole('tab', { name: 'SMS' }));
  expect(screen.getByText(/Amara has no phone number/)).toBeOnTheScreen();
});

test('refuses text over the limit of the channel', async () => {
  await openThread({ conversation: { defaultChannel: 'sms' } });
  typeMessage('a'.repeat(1601));
  expect(getButton('Send')).toBeDisabled();
});

test('disables sending while offline', async () => {
  const services = await openThread();
  typeMessage('On our way');
  services.network.emit(false);
  expect(getButton('Send')).toBeDisabled();
});

test('keeps the draft when the device has no SMS composer', async () => {
  const services = await openThread({ conversation: { defaultChannel: 'sms', smsMode: 'device' } });
  server.onPost(`${PATH}/device-sms`).reply(200, { phone: '+447700900123', body: 'Late' });
  services.links.openSmsComposer.mockRejectedValue(new Error('No handler for sms:'));
  typeMessage('Late');
  fireEvent.press(getButton('Open in Messages'));
  await screen.findByText(/This device can’t send texts/);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Late');
});

test('shows an unapproved template without letting it be sent', async () => {
  await openThread();
  const preview = buildPreview({ approval: 'pending', missingVariables: [] });
  server.onGet('/templates/previews').reply(200, buildPage([preview]));
  fireEvent.press(getButton('Choose a template'));
  await screen.findByText('An owner has to approve this first.');
  expect(getButton('Send to Amara')).toBeDisabled();
});

test('fills a template from the chosen appointment', async () => {
  await openThread();
  const appointmentChoices = ['Consultation', 'Shoot'].map((serviceName) => ({
    id: `appointment-${serviceName}`,
    serviceName,
    startUtc: '2037-06-12T09:00:00Z',
    timezone: 'Europe/London',
  }));
  const listed = buildPreview({ appointmentChoices, missingVariables: ['appointment_time'] });
  const chosen = { ...listed, appointmentId: 'appointment-Shoot', missingVariables: [] };
  server.onGet('/templates/previews').reply(200, buildPage([listed]));
  server.onPost('/templates/template-1/preview').reply(200, chosen);
  server.onPost(MESSAGES_PATH).reply(201, buildMessage());
  await pressButton('Choose a template');
  await pressButton(/^Appointment/);
  fireEvent.press(await screen.findByRole('radio', { name: /^Shoot/ }));
  await waitFor(() => expect(getButton('Send to Amara')).toBeEnabled());
  await pressButton('Send to Amara');
  expect(getSentRequests()).toMatchObject([{ appointmentId: 'appointment-Shoot' }]);
});

test('Copy link copies the chat link', async () => {
  const services = await openThread();
  const url = 'https://api.test/chat/key';
  server.onGet(`${PATH}/chat-link`).reply(200, { url, isMuted: false, noticeChannel: 'email' });
  await pressButton(/conversation options$/);
  await pressButton(/^Chat link/);
  await pressButton('Copy link');
  expect(services.sharing.copyText).toHaveBeenCalledWith(url);
});

test('Book opens the appointment editor with the contact', async () => {
  await openThread();
  server.onGet('/services').reply(200, buildPage([buildService()]));
  server.onGet('/resources').reply(200, buildPage([]));
  server.onGet('/contacts/contact-amara').reply(200, buildConversation().contact);
  await pressButton('Book');
  expect(await screen.findByRole('button', { name: 'Contact: Amara Nwosu' })).toBeOnTheScreen();
});

test('marks the conversation read through the newest message', async () => {
  const messages = [buildMessage({ id: 'newest', direction: 'in' }), buildMessage()];
  await openThread({ conversation: { unreadCount: 1 }, messages });
  await waitFor(() =>
    expect(getRequestBodies(server, 'post', `${PATH}/read`)).toEqual([{ messageId: 'newest' }]),
  );
});

test('clears the awaiting-reply state without a message', async () => {
  await openThread({ conversation: { isAwaitingReply: true }, messages: [buildMessage()] });
  server.onPost(`${PATH}/mark-answered`).reply(204);
  server.onGet(PATH).reply(200, buildConversation());
  fireEvent.press(await screen.findByRole('button', { name: 'Mark as answered' }));
  await waitFor(() => expect(screen.queryByText('Mark as answered')).toBeNull());
});

test('Call opens the dialer', async () => {
  const services = await openThread();
  await pressButton('Call');
  expect(services.links.openUrl).toHaveBeenCalledWith('tel:+447700900123');
});

test('hides Book from a member without the calendar', async () => {
  const permissions = ['contacts.all', 'conversations'];
  await openThread({ membership: buildMembership({ role: 'member', permissions }) });
  expect(screen.queryByRole('button', { name: 'Book' })).toBeNull();
});
