import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  launchApp,
  launchSignedInApp,
  showDetail,
  terminateApp,
} from '../../../__tests__/support/render-app';
import {
  buildMe,
  buildMembership,
  buildPage,
  getRequestBodies,
} from '../../../__tests__/support/test-server';
import { pressButton } from '../../../__tests__/support/user-actions';
import { useCallQueueStore } from '../../../stores/call-queue-store';
import { buildActivity } from '../../contacts/__tests__/contact-fixtures';
import { contact, contactPath, createContactServer } from '../../contacts/__tests__/contact-server';
import { useSeenRefusalStore } from '../seen-refusal-store';
import { REPLAY_INTERVAL_MS } from '../useCallReplay';

const callsPath = `${contactPath}/calls`;
const followUp = { id: 'workflow-1', name: 'Follow-up', trigger: 'call_logged', steps: [] };
let server;
let services;

beforeEach(async () => {
  server = createContactServer();
  server.onGet(`${contactPath}/activities`).reply(200, buildPage([]));
  server.onGet('/workflows').reply(200, buildPage([followUp]));
  server.onPost(callsPath).reply(201, buildActivity({ kind: 'call' }));
  services = await launchSignedInApp();
  await showDetail('Contacts', 'ContactDetails', { contactId: contact.id });
  fireEvent.press(await screen.findByRole('tab', { name: 'Activity' }));
  await screen.findByText('Nothing has happened yet');
});

afterEach(terminateAndResetStores);

async function terminateAndResetStores() {
  await terminateApp();
  useCallQueueStore.setState({}, true);
  useSeenRefusalStore.setState({ seenKeys: [] });
}

async function submitSheet() {
  fireEvent.press(await screen.findByRole('radio', { name: 'No answer' }));
  fireEvent.changeText(screen.getByLabelText('Notes'), 'Try after six');
  await pressButton('Log call');
}

async function logCall() {
  await pressButton('Call');
  await submitSheet();
}

function waitForReplayInterval() {
  return act(() => jest.advanceTimersByTimeAsync(REPLAY_INTERVAL_MS));
}

function listSentCalls() {
  return getRequestBodies(server, 'post', callsPath);
}

test('offers to log the call when no dialer opens', async () => {
  services.links.openUrl.mockRejectedValue(new Error('No app handles tel:.'));
  await pressButton('Call');
  expect(await screen.findByText(/If you ring \+44 7700 900123 from another/)).toBeOnTheScreen();
});

test('asks for the outcome after the app was terminated during the call', async () => {
  await pressButton('Call');
  await terminateAndResetStores();
  await launchApp({ services });
  expect(await screen.findByText('Call with Amara Nwosu')).toBeOnTheScreen();
});

test('refuses a call without an outcome', async () => {
  await pressButton('Call');
  await pressButton('Log call');
  expect(screen.getByText('Choose how the call went.')).toBeOnTheScreen();
  expect(listSentCalls()).toEqual([]);
});

test('preselects the workflow that is running for the contact', async () => {
  const run = { id: 'run-1', workflowId: followUp.id, status: 'running' };
  server.onGet(`/contacts/${contact.id}/workflow-runs`).reply(200, buildPage([run]));
  await pressButton('Call');
  await screen.findByRole('button', { name: 'Workflow: Follow-up' });
  await submitSheet();
  await waitFor(() => expect(listSentCalls()).toMatchObject([{ workflowId: followUp.id }]));
});

test('replays an offline call once after a restart, with its original time', async () => {
  services.network.emit(false);
  await logCall();
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  const loggedAt = Date.now();
  await terminateAndResetStores();
  jest.setSystemTime(loggedAt + 60_000);

  await launchApp({ services });
  await screen.findByText('Call with Amara Nwosu logged');
  await terminateAndResetStores();
  await launchApp({ services });
  await waitForReplayInterval();

  expect(listSentCalls()).toMatchObject([{ outcome: 'no_answer', body: 'Try after six' }]);
  expect(Date.parse(listSentCalls()[0].occurredAt)).toBeLessThanOrEqual(loggedAt);
});

test.each([
  ['user', { id: 'member-ben', userId: 'user-ben' }],
  ['workspace', { id: 'member-other', workspaceId: 'workspace-other' }],
])('does not replay a call under another %s', async (_scope, overrides) => {
  services.network.emit(false);
  await logCall();
  await terminateAndResetStores();

  const membership = buildMembership(overrides);
  server.onGet('/me').reply(200, buildMe(membership));
  await launchSignedInApp({ services, membership });
  await waitForReplayInterval();
  expect(listSentCalls()).toEqual([]);

  await terminateAndResetStores();
  server.onGet('/me').reply(200, buildMe());
  await launchSignedInApp({ services });
  await waitFor(() => expect(listSentCalls()).toHaveLength(1));
});

test('repeats the idempotency key after a timeout', async () => {
  server.onPost(callsPath).timeout();
  await logCall();
  await waitFor(() => expect(listSentCalls()).toHaveLength(1));
  server.onPost(callsPath).reply(201, buildActivity({ kind: 'call' }));
  await waitForReplayInterval();
  await waitForReplayInterval();
  const [firstRequest, ...laterRequests] = listSentCalls();
  expect(laterRequests).toEqual([firstRequest]);
});

test('keeps showing a refused call after a restart, without sending it again', async () => {
  server.onPost(callsPath).reply(404, { code: 'not_found' });
  await logCall();
  await screen.findByText('This contact has been deleted.');
  await terminateAndResetStores();
  await launchApp({ services });
  expect(await screen.findByText('Try after six')).toBeOnTheScreen();
  expect(listSentCalls()).toHaveLength(1);
});

test('logs a call without its workflow once the server has refused that', async () => {
  server.onPost(callsPath).reply(400, { fields: { workflowId: { code: 'does_not_exist' } } });
  await pressButton('Call');
  await pressButton('Workflow: None');
  fireEvent.press(await screen.findByRole('radio', { name: 'Follow-up' }));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await submitSheet();
  await screen.findByText(/Its workflow has been deleted/);
  server.onPost(callsPath).reply(201, buildActivity({ kind: 'call' }));
  await pressButton('Log without workflow');
  await screen.findByText('Call with Amara Nwosu logged');
  expect(listSentCalls().map((call) => call.workflowId)).toEqual([followUp.id, null]);
});

test('keeps the sheet open when the call cannot be stored', async () => {
  await pressButton('Call');
  jest.spyOn(services.storage, 'setItem').mockImplementation(async (key) => {
    if (key.startsWith('call-queue')) throw new Error('The disk is full.');
  });
  await submitSheet();
  expect(screen.getByText(/couldn’t be saved on this device/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Try after six');
});

test('deleting the account removes its unsent calls from the device', async () => {
  server.onPost(callsPath).timeout();
  server.onGet('/me/deletion-preview').reply(200, { deletedWorkspaces: [], leftWorkspaces: [] });
  server.onPost('/me/delete').reply(204);
  const getStoredText = () => [...services.storage.values.values()].join();
  await logCall();
  expect(getStoredText()).toContain('Try after six');
  await showDetail('Settings', 'DeleteAccount');
  await pressButton('Delete my account');
  await pressButton('Delete for good');
  await waitFor(() => expect(getStoredText()).not.toContain('Try after six'));
});
