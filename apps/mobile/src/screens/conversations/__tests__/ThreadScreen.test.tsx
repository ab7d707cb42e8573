import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { terminateApp } from '../../../__tests__/support/render-app';
import { buildPage, getRequestBodies } from '../../../__tests__/support/test-server';
import { emitServerEvent } from '../../../__tests__/support/test-socket';
import { buildConversation, buildMessage } from './conversation-fixtures';
import {
  CONVERSATION_PATH,
  getButton,
  getSentRequests,
  MESSAGES_PATH,
  openThread,
} from './thread-support';

function typeMessage(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

function sendMessage(text) {
  typeMessage(text);
  fireEvent.press(getButton('Send'));
}

async function sendWithoutResponse(server, text) {
  server.onPost(MESSAGES_PATH).timeout();
  sendMessage(text);
  await screen.findByText(/didn’t reach Slatebook/);
}

test('shows a message before the server answers', async () => {
  const { server } = await openThread();
  server.onPost(MESSAGES_PATH).reply(() => new Promise(() => {}));
  sendMessage('On our way');
  expect(await screen.findByText(/Sending$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('a double tap sends once', async () => {
  const { server } = await openThread();
  server.onPost(MESSAGES_PATH).timeout();
  typeMessage('On our way');
  const sendButton = getButton('Send');
  act(() => {
    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
  });
  await screen.findByText(/Not sent$/);
  expect(getSentRequests(server)).toHaveLength(1);
});

test('Retry repeats an unacknowledged request with the same key', async () => {
  const { server } = await openThread();
  await sendWithoutResponse(server, 'On our way');
  fireEvent.press(getButton('Retry'));
  await waitFor(() => expect(getSentRequests(server)).toHaveLength(2));
  expect(getSentRequests(server)[1]).toEqual(getSentRequests(server)[0]);
});

test('a stored message replaces the outbox entry whose response was lost', async () => {
  const { server } = await openThread();
  await sendWithoutResponse(server, 'On our way');
  const [{ idempotencyKey }] = getSentRequests(server);
  const stored = buildMessage({ body: 'On our way', idempotencyKey });
  server.onGet(MESSAGES_PATH).reply(200, buildPage([stored]));
  emitServerEvent('message:new');
  await screen.findByText(/· Sent$/);
  expect(screen.getAllByText('On our way')).toHaveLength(1);
});

test('Retry of a failed delivery queues the stored message again', async () => {
  const { server } = await openThread({
    messages: [buildMessage({ status: 'failed', error: 'undeliverable' })],
  });
  server.onPost('/messages/message-1/retry').reply(200, buildMessage({ status: 'queued' }));
  await screen.findByText('The network couldn’t deliver this message.');
  fireEvent.press(getButton('Retry'));
  await waitFor(() =>
    expect(server.history.post.map(({ url }) => url)).toEqual(['/messages/message-1/retry']),
  );
});

test('a rejected message shows the reason and returns to the composer on Edit', async () => {
  const { server } = await openThread();
  server.onPost(MESSAGES_PATH).reply(422, { code: 'window_closed' });
  sendMessage('On our way');
  await screen.findByText(/The 24 hours to reply on chat are over/);
  fireEvent.press(getButton('Edit'));
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('On our way');
});

test('the draft and the outbox survive a restart', async () => {
  const { server, services } = await openThread();
  await sendWithoutResponse(server, 'On our way');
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
  const { services } = await openThread();
  typeMessage('On our way');
  services.network.emit(false);
  expect(getButton('Send')).toBeDisabled();
});

test('keeps the draft when the device has no SMS composer', async () => {
  const { server, services } = await openThread({
    conversation: { defaultChannel: 'sms', smsMode: 'device' },
  });
  server
    .onPost(`${CONVERSATION_PATH}/device-sms`)
    .reply(200, { phone: '+447700900123', body: 'Late' });
  services.links.openSmsComposer.mockRejectedValue(new Error('No handler for sms:'));
  typeMessage('Late');
  fireEvent.press(getButton('Open in Messages'));
  await screen.findByText(/This device can’t send texts/);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Late');
});

test('marks the conversation read through the newest message', async () => {
  const messages = [buildMessage({ id: 'newest', direction: 'in' }), buildMessage()];
  const { server } = await openThread({ conversation: { unreadCount: 1 }, messages });
  await waitFor(() =>
    expect(getRequestBodies(server, 'post', `${CONVERSATION_PATH}/read`)).toEqual([
      { messageId: 'newest' },
    ]),
  );
});

test('clears the awaiting-reply state without a message', async () => {
  const { server } = await openThread({
    conversation: { isAwaitingReply: true },
    messages: [buildMessage()],
  });
  server.onPost(`${CONVERSATION_PATH}/mark-answered`).reply(204);
  server.onGet(CONVERSATION_PATH).reply(200, buildConversation());
  fireEvent.press(await screen.findByRole('button', { name: 'Mark as answered' }));
  await waitFor(() => expect(screen.queryByText('Mark as answered')).toBeNull());
});

test('offers the chat link when no notice can reach the contact', async () => {
  const contact = { ...buildConversation().contact, email: '' };
  await openThread({
    conversation: { contact, smsMode: 'device', isChatWindowOpen: false, chatWindowEndsAt: null },
  });
  expect(getButton('Share the chat link')).toBeOnTheScreen();
});
