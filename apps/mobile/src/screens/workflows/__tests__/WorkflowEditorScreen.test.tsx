import {
  fireEvent,
  screen,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';

import { launchSignedInApp, showEditor } from '../../../__tests__/support/render-app';
import {
  buildMembership,
  buildPage,
  createTestServer,
  getRequestBodies,
} from '../../../__tests__/support/test-server';
import { pressButton } from '../../../__tests__/support/user-actions';
import { TEMPLATE_OPTIONS } from '../../templates/__tests__/template-fixtures';

const WORKFLOW_PATH = '/workflows/workflow-1';
const tagStep = { type: 'add_tag', tag: 'wedding' };
const delayStep = { type: 'delay', minutes: 60 };
const assignStep = { type: 'assign_owner', memberId: 'jo', memberName: 'Jo Park', problem: null };

async function openWorkflow(steps, membership) {
  const workflow = {
    id: 'workflow-1',
    name: 'Welcome',
    trigger: 'manual',
    steps,
    stopOnReply: false,
    runningCount: 0,
  };
  const server = createTestServer(membership);
  server.onGet(WORKFLOW_PATH).reply(200, workflow);
  server.onPatch(WORKFLOW_PATH).reply(200, workflow);
  await launchSignedInApp({ membership });
  await showEditor('WorkflowEditor', { workflowId: workflow.id });
  return server;
}

async function expectSaveRequest(server, expected) {
  await pressButton('Save workflow');
  await waitFor(() => expect(getRequestBodies(server, 'patch', WORKFLOW_PATH)).toEqual([expected]));
}

test('sends no steps for a rename', async () => {
  const server = await openWorkflow([tagStep, assignStep]);
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Hello');
  await expectSaveRequest(server, { name: 'Hello' });
});

test('moves a step through its menu', async () => {
  const server = await openWorkflow([tagStep, delayStep]);
  await pressButton('Actions for step 2');
  await pressButton('Move up');
  await screen.findByRole('button', { name: 'Step 1: Wait 1 hour' });
  await expectSaveRequest(server, { steps: [delayStep, tagStep] });
});

test('adds one step for a double press', async () => {
  const server = await openWorkflow([]);
  await pressButton('Add a step');
  await pressButton(/^Wait/);
  const addButton = await screen.findByRole('button', { name: 'Add step' });
  fireEvent.press(addButton);
  fireEvent.press(addButton);
  await waitForElementToBeRemoved(() => screen.queryByLabelText('How long'));
  await expectSaveRequest(server, { steps: [{ type: 'delay', minutes: 24 * 60 }] });
});

test('changes a tag step to a suggested tag', async () => {
  const server = await openWorkflow([tagStep]);
  server.onGet('/contacts/tags').reply(200, { tags: ['wedding-2027'] });
  await pressButton(/^Step 1/);
  fireEvent.press(await screen.findByRole('checkbox', { name: 'wedding-2027' }));
  await pressButton('Update step');
  await waitForElementToBeRemoved(() => screen.queryByLabelText('Tag'));
  await expectSaveRequest(server, { steps: [{ type: 'add_tag', tag: 'wedding-2027' }] });
});

test('a template step opens the template editor when there are no templates', async () => {
  const server = await openWorkflow([]);
  server.onGet('/templates').reply(200, buildPage([]));
  server.onGet('/templates/variables').reply(200, TEMPLATE_OPTIONS);
  await pressButton('Add a step');
  await pressButton(/^Send a template/);
  await pressButton('New template');
  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});

test('deletes a workflow after confirmation', async () => {
  const server = await openWorkflow([]);
  server.onDelete(WORKFLOW_PATH).reply(204);
  await pressButton('Delete workflow');
  await pressButton('Delete');
  expect(await screen.findByText('Workflow deleted')).toBeOnTheScreen();
});

test('shows a server error on the step that it names', async () => {
  const server = await openWorkflow([tagStep, assignStep]);
  const fields = { 'steps.1.memberId': { code: 'does_not_exist' } };
  server.onPatch(WORKFLOW_PATH).reply(400, { code: 'invalid', fields });
  await pressButton('Save workflow');
  await screen.findByText(/Fix the step/);
  expect(screen.getByRole('button', { name: /^Step 2/ })).toHaveTextContent(/no longer available/);
});

test('disables saving an assignment without access to all contacts', async () => {
  await openWorkflow([assignStep], buildMembership({ role: 'member', permissions: ['settings'] }));
  await screen.findByText(/Only someone who can see all contacts/);
  expect(screen.getByRole('button', { name: 'Save workflow' })).toBeDisabled();
});
