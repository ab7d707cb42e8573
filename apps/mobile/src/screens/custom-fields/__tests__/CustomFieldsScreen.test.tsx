import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { launchSignedInApp, showDetail } from '../../../__tests__/support/render-app';
import {
  buildPage,
  createTestServer,
  getRequestBodies,
} from '../../../__tests__/support/test-server';
import { pressButton } from '../../../__tests__/support/user-actions';
import { buildCustomField } from '../../contacts/__tests__/contact-fixtures';

const venueField = buildCustomField();
const songField = buildCustomField({ id: 'field-song', label: 'Song' });
let server;

beforeEach(async () => {
  server = createTestServer();
  server.onGet('/custom-fields').reply(200, buildPage([venueField, songField]));
  server.onPost().reply(200, {});
  await launchSignedInApp();
  await showDetail('Settings', 'CustomFields');
});

test('creates a select field with its options', async () => {
  await pressButton('Add field');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Package');
  await pressButton('Kind: Text');
  fireEvent.press(await screen.findByRole('radio', { name: /^Choice/ }));
  fireEvent.changeText(await screen.findByLabelText('Option 1'), 'Half day');
  await pressButton('Save field');
  await waitFor(() =>
    expect(getRequestBodies(server, 'post', '/custom-fields')).toEqual([
      { label: 'Package', kind: 'select', required: false, options: ['Half day'] },
    ]),
  );
});

test('Move up sends the new order', async () => {
  await pressButton('Actions for Song');
  await pressButton('Move up');
  await waitFor(() =>
    expect(getRequestBodies(server, 'post', '/custom-fields/reorder')).toEqual([
      { fieldIds: [songField.id, venueField.id] },
    ]),
  );
});

test('removes a field after a confirmation that counts its contacts', async () => {
  server.onGet('/custom-fields/field-song/usage').reply(200, { contactCount: 1, options: [] });
  server.onDelete().reply(204);
  await pressButton('Actions for Song');
  await pressButton('Remove');
  await screen.findByText(/It will be cleared from 1 contact\./);
  await pressButton('Remove');
  await waitFor(() =>
    expect(server.history.delete).toMatchObject([{ url: '/custom-fields/field-song' }]),
  );
});
