import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { secureStorage } from '../storage';

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const service = 'com.slatebook.app.tokens';

test('stores a secret for this device only', async () => {
  await secureStorage.setItem('tokens', 'secret');
  expect(setGenericPassword).toHaveBeenCalledWith('tokens', 'secret', {
    service,
    accessible: 'this-device-only',
  });
});

test.each([
  [{ password: 'secret' }, 'secret'],
  [false, null],
])('reads %j as %j', async (credentials, expected) => {
  getGenericPassword.mockResolvedValue(credentials);
  expect(await secureStorage.getItem('tokens')).toBe(expected);
});

test('removes a secret', async () => {
  await secureStorage.removeItem('tokens');
  expect(resetGenericPassword).toHaveBeenCalledWith({ service });
});
