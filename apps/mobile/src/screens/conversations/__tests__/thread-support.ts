import { screen } from '@testing-library/react-native';

import { launchSignedInApp, showDetail } from '../../../__tests__/support/render-app';
import {
  buildPage,
  createTestServer,
  getRequestBodies,
} from '../../../__tests__/support/test-server';
import { buildConversation, CONVERSATION_ID } from './conversation-fixtures';

export const CONVERSATION_PATH = `/conversations/${CONVERSATION_ID}`;
export const MESSAGES_PATH = `${CONVERSATION_PATH}/messages`;

export async function openThread({ conversation = {}, messages = [], ...launchOptions } = {}) {
  const server = createTestServer(launchOptions.membership);
  server.onGet(CONVERSATION_PATH).reply(200, buildConversation(conversation));
  server.onGet(MESSAGES_PATH).reply(200, buildPage(messages));
  const services = await launchSignedInApp(launchOptions);
  await showDetail('Conversations', 'Thread', { conversationId: CONVERSATION_ID });
  await screen.findByText('Amara Nwosu');
  return { server, services };
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function getSentRequests(server) {
  return getRequestBodies(server, 'post', MESSAGES_PATH);
}
