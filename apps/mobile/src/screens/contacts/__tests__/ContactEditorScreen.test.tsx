import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  launchSignedInApp,
  resizeWindow,
  showEditor,
  TABLET_SIZE,
} from '../../../__tests__/support/render-app';
import { createTestServer, getRequestBodies } from '../../../__tests__/support/test-server';
import { buildContact } from './contact-fixtures';

const contact = buildContact();
const contactPath = `/contacts/${contact.id}`;
let server;
let services;

beforeEach(async () => {
  server = createTestServer();
  server.onGet(contactPath).reply(200, contact);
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
