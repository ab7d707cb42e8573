import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  launchSignedInApp,
  resizeWindow,
  showEditor,
  TABLET_SIZE,
} from '../../../__tests__/support/render-app';
import { buildPage, getRequestBodies } from '../../../__tests__/support/test-server';
import { buildCustomField } from './contact-fixtures';
import { contact, contactPath, createContactServer } from './contact-server';

let server;
let services;

beforeEach(async () => {
  server = createContactServer();
  services = await launchSignedInApp();
});

function pressSave() {
  fireEvent.press(screen.getByRole('button', { name: 'Save contact' }));
}

test('refuses a contact without an e-mail address or a phone number', async () => {
  await showEditor('ContactEditor');
  fireEvent.changeText(screen.getByLabelText('First name'), 'Mia');
  pressSave();
  expect(await screen.findByText('Add an e-mail address or a phone number.')).toBeOnTheScreen();
  expect(server.history.post).toEqual([]);
});

test('sends only the changed fields', async () => {
  server.onPatch(contactPath).reply(200, contact);
  await showEditor('ContactEditor', { contactId: contact.id });
  fireEvent.changeText(await screen.findByLabelText('Company'), 'Kite');
  pressSave();
  await waitFor(() =>
    expect(getRequestBodies(server, 'patch', contactPath)).toEqual([{ company: 'Kite' }]),
  );
});

test('asks before discarding typed input', async () => {
  await showEditor('ContactEditor');
  fireEvent.changeText(screen.getByLabelText('First name'), 'Mia');
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('keeps typed input across a layout breakpoint', async () => {
  await showEditor('ContactEditor');
  fireEvent.changeText(screen.getByLabelText('First name'), 'Mia');
  resizeWindow(TABLET_SIZE);
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Mia');
});

test('disables saving while offline', async () => {
  await showEditor('ContactEditor');
  services.network.emit(false);
  expect(screen.getByRole('button', { name: 'Save contact' })).toBeDisabled();
});

test('refuses a contact without a required custom value', async () => {
  server.onGet('/custom-fields').reply(200, buildPage([buildCustomField({ required: true })]));
  await showEditor('ContactEditor', { contactId: contact.id });
  await screen.findByLabelText('Venue (required)');
  pressSave();
  expect(await screen.findByText('This can’t be empty.')).toBeOnTheScreen();
  expect(server.history.patch).toEqual([]);
});

test('clears the address error once a phone number is typed', async () => {
  await showEditor('ContactEditor');
  pressSave();
  await screen.findByText('Add an e-mail address or a phone number.');
  fireEvent.changeText(screen.getByLabelText('Phone'), '020 7946 0958');
  await waitFor(() => expect(screen.queryByText(/Add an e-mail address/)).toBeNull());
});

test('a failed upload leaves the video empty and keeps the rest of the form', async () => {
  server.onGet('/custom-fields').reply(200, buildPage([buildCustomField({ kind: 'video' })]));
  server.onPost('/media').reply(201, { id: 'asset-1', uploadUrl: 'https://api.test/upload' });
  server.onPatch(contactPath).reply(200, contact);
  const file = { uri: 'file:///tour.mp4', name: 'tour.mp4', mime: 'video/mp4', sizeBytes: 1000 };
  services.files.pickVideo.mockResolvedValue({ status: 'picked', file });
  services.files.upload.mockRejectedValue(new Error('The connection was reset.'));
  await showEditor('ContactEditor', { contactId: contact.id });
  fireEvent.changeText(await screen.findByLabelText('Company'), 'Kite');
  fireEvent.press(await screen.findByRole('button', { name: 'Venue: Add a video' }));
  await screen.findByRole('button', { name: 'Retry' });
  pressSave();
  await waitFor(() =>
    expect(getRequestBodies(server, 'patch', contactPath)).toEqual([{ company: 'Kite' }]),
  );
});

test('opens a duplicate once the typed input is discarded', async () => {
  const duplicate = { id: contact.id, fullName: contact.fullName, matchedField: 'email' };
  server.onGet('/contacts/duplicates').reply(200, { duplicates: [duplicate] });
  await showEditor('ContactEditor');
  fireEvent.changeText(screen.getByLabelText('E-mail'), contact.email);
  fireEvent.press(await screen.findByRole('button', { name: 'View Amara Nwosu' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));
  expect(await screen.findByRole('heading', { name: 'Amara Nwosu' })).toBeOnTheScreen();
});
