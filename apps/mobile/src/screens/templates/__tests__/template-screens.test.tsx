import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { launchSignedInApp, showDetail, showEditor } from '../../../__tests__/support/render-app';
import {
  buildMembership,
  buildPage,
  createTestServer,
  getRequestBodies,
} from '../../../__tests__/support/test-server';
import { pressButton } from '../../../__tests__/support/user-actions';
import { buildTemplate, TEMPLATE_OPTIONS } from './template-fixtures';

const TEMPLATE_PATH = '/templates/template-1';
const PARAMS = { templateId: 'template-1' };
const editorMembership = buildMembership({ role: 'member', permissions: ['settings'] });

async function launchWithTemplate(overrides, membership) {
  const server = createTestServer(membership);
  server.onGet('/templates/variables').reply(200, TEMPLATE_OPTIONS);
  server.onGet(TEMPLATE_PATH).reply(200, buildTemplate(overrides));
  await launchSignedInApp({ membership });
  return server;
}

test('inserts a variable at the cursor and previews its example value', async () => {
  await launchWithTemplate();
  await showEditor('TemplateEditor');
  const input = await screen.findByLabelText('Message');
  fireEvent.changeText(input, 'Hi , welcome');
  fireEvent(input, 'selectionChange', { nativeEvent: { selection: { start: 3, end: 3 } } });
  await pressButton('Insert First name');
  expect(await screen.findByText('Hi [First name], welcome')).toBeOnTheScreen();
  expect(screen.getByText('26 of 1,024 characters')).toBeOnTheScreen();
});

test('applies the length limit of the selected channel', async () => {
  await launchWithTemplate({ channel: 'sms', body: 'x'.repeat(1030) });
  await showEditor('TemplateEditor', PARAMS);
  fireEvent.press(await screen.findByRole('tab', { name: 'Chat' }));
  expect(await screen.findByText('That’s 6 characters over the Chat limit.')).toBeOnTheScreen();
});

test('warns a member that an edit withdraws the approval', async () => {
  const server = await launchWithTemplate({}, editorMembership);
  server.onPatch(TEMPLATE_PATH).reply(200, buildTemplate());
  await showEditor('TemplateEditor', PARAMS);
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Hello');
  expect(await screen.findByText(/needs approving again/)).toBeOnTheScreen();
  await pressButton('Save template');
  await waitFor(() =>
    expect(getRequestBodies(server, 'patch', TEMPLATE_PATH)).toEqual([{ body: 'Hello' }]),
  );
});

test('offers approval to owners only', async () => {
  await launchWithTemplate({ approval: 'pending' }, editorMembership);
  await showDetail('Settings', 'TemplateDetails', PARAMS);
  await screen.findByText('Nobody can send this until an owner approves it.');
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

test('approves only the version on screen', async () => {
  const server = await launchWithTemplate({ approval: 'pending' });
  server.onPost(`${TEMPLATE_PATH}/approve`).reply(409, { code: 'template_changed' });
  await showDetail('Settings', 'TemplateDetails', PARAMS);
  await pressButton('Approve');
  expect(await screen.findByText(/Someone has just changed this template/)).toBeOnTheScreen();
  expect(getRequestBodies(server, 'post', `${TEMPLATE_PATH}/approve`)).toEqual([
    { updatedAt: buildTemplate().updatedAt },
  ]);
});

test('names the workflows that a deletion breaks', async () => {
  const server = await launchWithTemplate();
  const steps = [{ type: 'send_template', templateId: 'template-1' }];
  server.onGet('/workflows').reply(200, buildPage([{ id: 'workflow-1', name: 'Welcome', steps }]));
  await showDetail('Settings', 'TemplateDetails', PARAMS);
  await pressButton('More actions');
  await pressButton('Delete');
  expect(await screen.findByText(/A step in “Welcome” sends it/)).toBeOnTheScreen();
});
