import {
  buildAccessToken,
  createTestServer,
  WORKSPACE_ID,
} from '../../__tests__/support/test-server';
import { useConnectionStore } from '../../stores/connection-store';
import { clearSession, useSessionStore } from '../../stores/session-store';
import { apiClient } from '../client';

const newTokens = { accessToken: buildAccessToken(), refreshToken: 'second' };
let server;

function storeTokens(accessToken) {
  useSessionStore.setState({
    tokens: { accessToken, refreshToken: 'first' },
    workspaceId: WORKSPACE_ID,
  });
}

function getStoredTokens() {
  return useSessionStore.getState().tokens;
}

beforeEach(() => {
  server = createTestServer();
  server
    .onGet('/contacts')
    .reply(({ headers }) => [
      headers.Authorization === `Bearer ${newTokens.accessToken}` ? 200 : 401,
      'rows',
    ]);
  useConnectionStore.setState(useConnectionStore.getInitialState());
  storeTokens(buildAccessToken());
});

test('sends the workspace header', async () => {
  await apiClient.get('/me');
  expect(server.history.get[0].headers['X-Workspace-Id']).toBe(WORKSPACE_ID);
});

test('refreshes an expired token before sending', async () => {
  server.onPost('/auth/refresh').reply(200, newTokens);
  storeTokens(buildAccessToken(-1));
  await apiClient.get('/contacts');
  expect(server.history.get).toHaveLength(1);
});

test('concurrent 401s share one refresh', async () => {
  server.onPost('/auth/refresh').reply(200, newTokens);
  expect(await Promise.all([apiClient.get('/contacts'), apiClient.get('/contacts')])).toEqual([
    'rows',
    'rows',
  ]);
  expect(server.history.post).toHaveLength(1);
});

test('signs out when the refresh token is refused', async () => {
  server.onPost('/auth/refresh').reply(401, { code: 'refresh_token_invalid' });
  await expect(apiClient.get('/contacts')).rejects.toMatchObject({ status: 401 });
  expect(getStoredTokens()).toBeNull();
});

test('signs out when the refreshed token is refused too', async () => {
  server.onPost('/auth/refresh').reply(200, { ...newTokens, accessToken: buildAccessToken() });
  await expect(apiClient.get('/contacts')).rejects.toMatchObject({ status: 401 });
  expect(getStoredTokens()).toBeNull();
});

test('stays signed in when the refresh gets no response', async () => {
  server.onPost('/auth/refresh').networkError();
  await expect(apiClient.get('/contacts')).rejects.toMatchObject({ code: 'offline' });
  expect(getStoredTokens().refreshToken).toBe('first');
});

test('a refresh that ends after sign-out does not restore the session', async () => {
  server.onPost('/auth/refresh').reply(() => {
    clearSession();
    return [200, newTokens];
  });
  await apiClient.get('/contacts');
  expect(getStoredTokens()).toBeNull();
});

test('a network error marks the server unreachable', async () => {
  server.onGet('/projects').networkError();
  await expect(apiClient.get('/projects')).rejects.toMatchObject({ code: 'offline' });
  expect(useConnectionStore.getState().isServerReachable).toBe(false);
});

test('a timeout does not mark the server unreachable', async () => {
  server.onGet('/projects').timeout();
  await expect(apiClient.get('/projects')).rejects.toMatchObject({ code: 'timeout' });
  expect(useConnectionStore.getState().isServerReachable).toBe(true);
});
