import { screen } from '@testing-library/react-native';

import { buildMembership, buildPage } from '../../../__tests__/support/test-server';
import { pressButton } from '../../../__tests__/support/user-actions';
import { buildService } from '../../calendar/__tests__/calendar-fixtures';
import { buildConversation } from './conversation-fixtures';
import { CONVERSATION_PATH, openThread } from './thread-support';

test('Copy link copies the chat link', async () => {
  const { server, services } = await openThread();
  const url = 'https://api.test/chat/key';
  server
    .onGet(`${CONVERSATION_PATH}/chat-link`)
    .reply(200, { url, isMuted: false, noticeChannel: 'email' });
  await pressButton(/conversation options$/);
  await pressButton(/^Chat link/);
  await pressButton('Copy link');
  expect(services.sharing.copyText).toHaveBeenCalledWith(url);
});

test('Book opens the appointment editor with the contact', async () => {
  const { server } = await openThread();
  server.onGet('/services').reply(200, buildPage([buildService()]));
  server.onGet('/resources').reply(200, buildPage([]));
  server.onGet('/contacts/contact-amara').reply(200, buildConversation().contact);
  await pressButton('Book');
  expect(await screen.findByRole('button', { name: 'Contact: Amara Nwosu' })).toBeOnTheScreen();
});

test('Call opens the dialer', async () => {
  const { services } = await openThread();
  await pressButton('Call');
  expect(services.links.openUrl).toHaveBeenCalledWith('tel:+447700900123');
});

test('hides Book from a member without the calendar', async () => {
  const permissions = ['contacts.all', 'conversations'];
  await openThread({ membership: buildMembership({ role: 'member', permissions }) });
  expect(screen.queryByRole('button', { name: 'Book' })).toBeNull();
});

test('offers Book in the menu of a narrow window', async () => {
  await openThread({ size: { width: 320, height: 640 } });
  expect(screen.queryByRole('button', { name: 'Book' })).toBeNull();
  await pressButton(/conversation options$/);
  expect(await screen.findByRole('button', { name: 'Book' })).toBeOnTheScreen();
});
