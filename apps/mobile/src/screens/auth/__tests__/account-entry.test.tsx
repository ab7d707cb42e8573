import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { launchApp } from '../../../__tests__/support/render-app';
import {
  buildAccessToken,
  buildMe,
  createTestServer,
  getRequestBodies,
} from '../../../__tests__/support/test-server';
import { createTestServices } from '../../../__tests__/support/test-services';
import { pressButton } from '../../../__tests__/support/user-actions';

const VERIFY_PATH = '/auth/passkey/sign-in/verify';
let server;

beforeEach(() => {
  const tokens = { accessToken: buildAccessToken(), refreshToken: 'refresh-token' };
  server = createTestServer();
  server.onPost('/auth/passkey/sign-in/options').reply(200, { challengeId: 'id', publicKey: {} });
  server.onPost(VERIFY_PATH).reply(200, tokens);
  server.onPost('/auth/code').reply(204);
  server.onPost('/auth/verify').reply(200, tokens);
  server.onGet('/me/passkeys').reply(200, { results: [], nextCursor: null });
});

function launchWithPasskeys(get = jest.fn()) {
  const passkeys = { isSupported: () => true, create: jest.fn(), get };
  return launchApp({ services: createTestServices({ passkeys }) });
}

async function requestCode() {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), 'maya@example.com');
  await pressButton('E-mail me a code');
  return screen.findByLabelText('Code');
}

async function signInWithCode() {
  fireEvent.changeText(await requestCode(), '123456');
}

test('cancelling the passkey prompt leaves the code form without an error', async () => {
  const { passkeys } = await launchWithPasskeys(jest.fn(async () => null));
  await pressButton('Use a passkey');
  await waitFor(() => expect(passkeys.get).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Use a passkey', disabled: false });
  expect(screen.UNSAFE_queryByProps({ role: 'alert' })).toBeNull();
  expect(getRequestBodies(server, 'post', VERIFY_PATH)).toEqual([]);
});

test('an authenticator failure is explained', async () => {
  await launchWithPasskeys(() => Promise.reject(new Error('No screen lock')));
  await pressButton('Use a passkey');
  expect(await screen.findByText(/Your device couldn’t finish that/)).toBeOnTheScreen();
});

test('both sign-in methods are disabled while offline', async () => {
  const { network } = await launchWithPasskeys();
  network.emit(false);
  expect(screen.getByRole('button', { name: 'Use a passkey' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'E-mail me a code' })).toBeDisabled();
});

test('a complete code is not submitted while offline', async () => {
  const { network } = await launchApp();
  const codeField = await requestCode();
  network.emit(false);
  await act(async () => fireEvent.changeText(codeField, '123456'));
  expect(getRequestBodies(server, 'post', '/auth/verify')).toEqual([]);
  expect(screen.queryByText(/Try again/)).toBeNull();
});

test('the Android back button returns from the code to the e-mail address', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await launchApp();
  await requestCode();
  platform.restore();
  const [, backListener] = addListener.mock.lastCall;
  await act(async () => backListener());
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('maya@example.com');
});

test('the passkey offer after a code sign-in can be dismissed', async () => {
  await launchWithPasskeys();
  await signInWithCode();
  await pressButton('Not now');
  expect(screen.queryByTestId('passkey-offer')).toBeNull();
});

test('a user without a workspace can delete their account', async () => {
  server.onGet('/me').reply(200, { ...buildMe(), memberships: [] });
  server.onGet('/me/deletion-preview').reply(200, { deletedWorkspaces: [], leftWorkspaces: [] });
  server.onPost('/me/delete').reply(204);
  await launchApp();
  await signInWithCode();
  await pressButton('Delete account');
  await pressButton('Delete my account');
  await pressButton('Delete for good');
  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'E-mail me a code' })).toBeOnTheScreen();
});
