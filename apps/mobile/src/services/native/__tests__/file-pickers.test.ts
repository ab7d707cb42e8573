import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';

import { pickDocument, pickVideo } from '../file-pickers';

jest.mock('@dr.pogodin/react-native-fs', () => ({ stat: async () => ({ size: 2048 }) }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

test('describes a picked video', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///tmp/a.mov', fileName: 'a.mov', type: 'video/quicktime' }],
  });
  expect((await pickVideo()).file).toEqual({
    uri: 'file:///tmp/a.mov',
    name: 'a.mov',
    mime: 'video/quicktime',
    sizeBytes: 2048,
  });
});

test.each([
  [{ errorCode: 'permission' }, 'denied'],
  [{ didCancel: true }, 'cancelled'],
])('reports %j as %s', async (response, status) => {
  launchImageLibrary.mockResolvedValue(response);
  expect(await pickVideo()).toEqual({ status });
});

test('copies a content URI to a file', async () => {
  pick.mockResolvedValue([{ uri: 'content://documents/1', name: 'people.csv', type: 'text/csv' }]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///cache/people.csv' }]);
  expect((await pickDocument()).file.uri).toBe('file:///cache/people.csv');
});

test('a dismissed document picker is a cancellation', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await pickDocument()).toEqual({ status: 'cancelled' });
});
