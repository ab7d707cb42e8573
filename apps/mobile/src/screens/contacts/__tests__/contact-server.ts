import { createTestServer } from '../../../__tests__/support/test-server';
import { buildContact } from './contact-fixtures';

export const contact = buildContact();
export const contactPath = `/contacts/${contact.id}`;

/** Creates a test server that serves the details of `contact`. */
export function createContactServer() {
  const server = createTestServer();
  server.onGet(contactPath).reply(200, { ...contact, videos: [] });
  return server;
}
