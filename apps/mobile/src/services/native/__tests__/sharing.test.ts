import { downloadFile } from '@dr.pogodin/react-native-fs';
import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';

import { sharing } from '../sharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  downloadFile: jest.fn(),
}));
jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const download = {
  url: 'https://api.test/export',
  headers: {},
  fileName: 'A/B contacts.csv',
  mime: 'text/csv',
};

beforeEach(() => jest.clearAllMocks());

test('copies text to the clipboard', () => {
  sharing.copyText('https://api.test/chat');
  expect(Clipboard.setString).toHaveBeenCalledWith('https://api.test/chat');
});

test('shares text without failing on a cancellation', async () => {
  await sharing.shareText('https://api.test/chat');
  expect(Share.open).toHaveBeenCalledWith({
    message: 'https://api.test/chat',
    failOnCancel: false,
  });
});

test('shares a download from the cache directory under a safe name', async () => {
  downloadFile.mockReturnValue({ promise: Promise.resolve({ statusCode: 200 }) });
  await sharing.shareDownload(download);
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/A-B-contacts.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

test('does not share an error response', async () => {
  downloadFile.mockReturnValue({ promise: Promise.resolve({ statusCode: 403 }) });
  await expect(sharing.shareDownload(download)).rejects.toThrow('403');
  expect(Share.open).not.toHaveBeenCalled();
});
