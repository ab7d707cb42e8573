import MockAdapter from 'axios-mock-adapter';

import { transport } from '../../api/transport';

export const WORKSPACE_ID = '00000000-0000-4000-8000-000000000001';

export function buildAccessToken(lifetimeSeconds = 900) {
  const payload = { exp: Math.floor(Date.now() / 1000) + lifetimeSeconds, jti: Math.random() };
  return `header.${btoa(JSON.stringify(payload))}.signature`;
}

export function buildMembership(overrides = {}) {
  return {
    id: 'member-maya',
    workspaceId: WORKSPACE_ID,
    userId: 'user-maya',
    name: 'Maya Osei',
    email: 'maya@example.com',
    role: 'owner',
    permissions: [],
    timezone: 'Europe/London',
    status: 'active',
    workspace: {
      id: WORKSPACE_ID,
      name: 'Northlight Films',
      timezone: 'Europe/London',
      currency: 'GBP',
      currencyDigits: 2,
      phoneRegion: 'GB',
    },
    ...overrides,
  };
}

export function buildMe(membership = buildMembership()) {
  const { userId, email, name } = membership;
  return { id: userId, email, name, memberships: [membership], invitations: [] };
}

export function buildPage(results, nextCursor = null) {
  return { results, nextCursor };
}

/** An axios-mock-adapter on the app's transport. A request without a handler gets a 404. */
export function createTestServer(membership = buildMembership()) {
  const server = new MockAdapter(transport);
  server.onGet('/me').reply(200, buildMe(membership));
  server.onGet('/members').reply(200, buildPage([membership]));
  return server;
}

export function getRequestBodies(server, method, url) {
  const requests = server.history[method].filter((request) => request.url === url);
  return requests.map((request) => request.data && JSON.parse(request.data));
}
