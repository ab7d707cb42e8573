import { Passkey } from 'react-native-passkey';

import { passkeys } from '../passkeys';

jest.mock('react-native-passkey', () => ({ Passkey: { create: jest.fn(), get: jest.fn() } }));

test('fills in rawId and type', async () => {
  Passkey.create.mockResolvedValue({ id: 'abc', response: {} });
  expect(await passkeys.create({})).toEqual({
    id: 'abc',
    rawId: 'abc',
    type: 'public-key',
    response: {},
  });
});

test('a cancellation resolves with null', async () => {
  Passkey.get.mockRejectedValue({ error: 'UserCancelled' });
  expect(await passkeys.get({})).toBeNull();
});

test('another failure becomes an Error', async () => {
  Passkey.get.mockRejectedValue({ error: 'BadConfiguration', message: 'No associated domain' });
  await expect(passkeys.get({})).rejects.toThrow('BadConfiguration');
});
