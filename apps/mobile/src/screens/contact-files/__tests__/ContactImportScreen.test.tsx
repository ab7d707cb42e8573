import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { launchSignedInApp, showEditor } from '../../../__tests__/support/render-app';
import {
  buildPage,
  createTestServer,
  getRequestBodies,
  WORKSPACE_ID,
} from '../../../__tests__/support/test-server';

const FILE = { uri: 'file:///a.csv', name: 'Q&A list.csv', mime: 'text/csv', sizeBytes: 1000 };
const PREVIEW = {
  id: 'import-id',
  fileName: FILE.name,
  status: 'preview',
  errorCode: '',
  columns: [
    { index: 0, header: 'Name', samples: ['Mia'], target: 'full_name', customFieldId: null },
    { index: 1, header: 'Mail', samples: ['m@example.com'], target: 'email', customFieldId: null },
    { index: 2, header: 'Day', samples: ['01/02/2027'], target: 'ignore', customFieldId: null },
  ],
  defaultType: 'lead',
  dateOrder: '',
  decimalSeparator: '',
  rowCount: 2,
  processedCount: 0,
  createdCount: 0,
  matchedCount: 0,
  refusedCount: 0,
};
const CUSTOM_FIELDS = [
  { id: 'venue-id', label: 'Venue', kind: 'text' },
  { id: 'guests-id', label: 'Guests', kind: 'number' },
  { id: 'field-id', label: 'Anniversary', kind: 'date' },
];
const START_PATH = '/contact-imports/import-id/start';
let server;
let files;

beforeEach(async () => {
  server = createTestServer();
  server.onGet('/custom-fields').reply(200, buildPage(CUSTOM_FIELDS));
  ({ files } = await launchSignedInApp());
  files.pickDocument.mockResolvedValue({ status: 'picked', file: FILE });
  files.upload.mockResolvedValue({ status: 201, body: JSON.stringify(PREVIEW) });
  await showEditor('ContactImport');
});

async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

test('uploads with the workspace header and an encoded file name', async () => {
  await pressControl('Choose a file');
  await screen.findByText('Check the columns');
  expect(files.upload.mock.calls[0][0]).toMatchObject({
    url: 'https://api.test/contact-imports?fileName=Q%26A%20list.csv',
    headers: { 'X-Workspace-Id': WORKSPACE_ID },
  });
});

test('uploads a picked vCard file', async () => {
  const file = { ...FILE, name: 'Contacts.vcf', mime: 'text/vcard' };
  files.pickDocument.mockResolvedValue({ status: 'picked', file });
  await pressControl('Choose a file');
  await screen.findByText('Check the columns');
  expect(files.upload.mock.calls[0][0]).toMatchObject({ file, method: 'POST' });
});

test('refuses a file over 20 MB without uploading it', async () => {
  const file = { ...FILE, sizeBytes: 20 * 1024 * 1024 + 1 };
  files.pickDocument.mockResolvedValue({ status: 'picked', file });
  await pressControl('Choose a file');
  expect(await screen.findByText(/over 20 MB/)).toBeOnTheScreen();
  expect(files.upload).not.toHaveBeenCalled();
});

test.each([
  [413, '{"code":"too_many_rows"}', /more than 50,000 rows/],
  [413, '<html>Request Entity Too Large</html>', /over 20 MB/],
  [422, '{"code":"unreadable_file","details":{"lineNumber":7}}', /^Line 7 of that file/],
])('explains the response %s %s', async (status, body, expectedMessage) => {
  files.upload.mockResolvedValue({ status, body });
  await pressControl('Choose a file');
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('retries an interrupted upload', async () => {
  files.upload.mockRejectedValueOnce(new Error('Network failure'));
  await pressControl('Choose a file');
  await pressControl('Retry');
  expect(await screen.findByText('Check the columns')).toBeOnTheScreen();
});

async function startPendingUpload() {
  files.upload.mockReturnValue(new Promise(() => {}));
  await pressControl('Choose a file');
  await waitFor(() => expect(files.upload).toHaveBeenCalled());
  return files.upload.mock.calls[0][0];
}

test('shows upload progress', async () => {
  const { onProgress } = await startPendingUpload();
  act(() => onProgress(620));
  expect(await screen.findByText('Uploading · 62%')).toBeOnTheScreen();
});

test('aborts the upload on Cancel', async () => {
  const { signal } = await startPendingUpload();
  await pressControl('Cancel');
  await waitFor(() => expect(screen.queryByText(FILE.name)).toBeNull());
  expect(signal.aborted).toBe(true);
});

test('does not start without a column for the e-mail address or the phone number', async () => {
  await pressControl('Choose a file');
  await pressControl('Mail: E-mail');
  await pressControl('Don’t import', 'radio');
  expect(await screen.findByText(/^Choose a column for the e-mail/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 2 rows' })).toBeDisabled();
});

test('asks for the date order of a column mapped to a date field', async () => {
  server.onPost(START_PATH).reply(409, { code: 'import_in_progress' });
  await pressControl('Choose a file');
  await pressControl('Day: Don’t import');
  fireEvent.changeText(await screen.findByLabelText('Search'), 'Anniv');
  await pressControl(/^Anniversary/, 'radio');
  await pressControl(/^Date order/);
  await pressControl(/^Day first/, 'radio');
  await pressControl('Import 2 rows');
  await screen.findByText(/^Another import is running/);
  const [{ dateOrder, columns }] = getRequestBodies(server, 'post', START_PATH);
  expect(dateOrder).toBe('day_first');
  expect(columns[2]).toEqual({ index: 2, target: 'custom_field', customFieldId: 'field-id' });
});

test('reaches the result by polling when no socket event arrives', async () => {
  const running = { ...PREVIEW, status: 'running', processedCount: 1 };
  server.onPost(START_PATH).reply(200, running);
  server.onGet('/contact-imports/import-id').reply(200, running);
  await pressControl('Choose a file');
  await pressControl('Import 2 rows');
  await screen.findByText('1 of 2 rows');
  server.onGet('/contact-imports/import-id').reply(200, { ...running, status: 'completed' });
  await act(() => jest.advanceTimersByTimeAsync(3000));
  expect(await screen.findByText('Import finished')).toBeOnTheScreen();
});
