import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { launchSignedInApp, showDetail, showEditor } from '../../../__tests__/support/render-app';
import {
  buildMembership,
  buildPage,
  createTestServer,
  getRequestBodies,
} from '../../../__tests__/support/test-server';
import { pressButton } from '../../../__tests__/support/user-actions';
import { showBoard } from './board-actions';
import { buildBoard, buildProject } from './project-fixtures';

const PATH = '/projects/Atlas';
const DELIVERABLES = [
  { id: 'teaser', text: 'Teaser', done: false },
  { id: 'film', text: 'Film', done: false },
];
let server;

async function launchWithProject(overrides = {}, membership = buildMembership()) {
  server = createTestServer(membership);
  server.onGet(PATH).reply(200, buildProject('Atlas', overrides));
  server.onGet('/projects/board').reply(200, buildBoard({ booked: ['Atlas'] }));
  server.onGet('/appointments').reply(200, buildPage([]));
  server.onAny(new RegExp(`^${PATH}`)).reply(200, buildProject('Atlas', overrides));
  return launchSignedInApp({ membership });
}

async function showDetails(overrides, membership) {
  const services = await launchWithProject(overrides, membership);
  await showDetail('Projects', 'ProjectDetails', { projectId: 'Atlas' });
  await screen.findByText('Deliverables');
  return services;
}

async function showProjectEditor(overrides, membership) {
  await launchWithProject(overrides, membership);
  await showEditor('ProjectEditor', { projectId: 'Atlas' });
  await screen.findByLabelText('Title');
}

function expectRequest(method, path, body) {
  return waitFor(() => expect(getRequestBodies(server, method, path)).toEqual([body]));
}

describe('details', () => {
  test('calls the client', async () => {
    const { links } = await showDetails();
    await act(async () =>
      fireEvent.press(screen.getByRole('button', { name: 'Call Amara Nwosu' })),
    );
    expect(links.openUrl).toHaveBeenCalledWith('tel:+447700900123');
  });

  test('shows only the name of a client that the member cannot see', async () => {
    await showDetails(
      { visibleContact: null },
      buildMembership({ role: 'member', permissions: ['projects', 'conversations'] }),
    );
    expect(screen.getByText('Amara Nwosu')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Amara Nwosu/ })).toBeNull();
  });

  test('shows who changed the status', async () => {
    const change = {
      id: 'change',
      fromStatus: 'inquiry',
      toStatus: 'booked',
      actorName: 'Dev Kapoor',
      createdAt: '2026-06-12T08:12:00Z',
    };
    await showDetails({ statusHistory: [change] });
    expect(screen.getByText('Inquiry to Booked')).toBeOnTheScreen();
    expect(screen.getByText(/^Dev Kapoor · 12 Jun.*09:12$/)).toBeOnTheScreen();
  });

  test('archives by a move', async () => {
    await showDetails();
    await pressButton('More actions');
    await pressButton('Archive');
    await expectRequest('post', `${PATH}/move`, { status: 'archived', afterId: null });
  });

  test('opens the copy after duplicating', async () => {
    await showDetails();
    const copy = buildProject('copy', { title: 'Atlas (copy)' });
    server.resetHandlers();
    server.onPost(`${PATH}/duplicate`).reply(201, copy);
    server.onGet().reply(() => new Promise(() => {}));
    await pressButton('More actions');
    await pressButton('Duplicate');
    expect(await screen.findByRole('heading', { name: 'Atlas (copy)' })).toBeOnTheScreen();
  });

  test('deletes only after confirmation', async () => {
    await showDetails();
    await pressButton('More actions');
    await pressButton('Delete');
    await screen.findByText('Delete “Atlas”?');
    expect(server.history.delete).toEqual([]);
    await pressButton('Delete');
    expect(await screen.findByText('“Atlas” deleted')).toBeOnTheScreen();
  });
});

test('a member without a contacts permission is offered no new project', async () => {
  await launchWithProject({}, buildMembership({ role: 'member', permissions: ['projects'] }));
  await showBoard();
  expect(screen.getByText('Atlas')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: /^(New|Add) project/ })).toEqual([]);
});

describe('deliverables', () => {
  beforeEach(() => showDetails({ deliverables: DELIVERABLES }));

  function failWrites() {
    server.resetHandlers();
    server.onAny().reply(500);
  }

  test('a tick shows at once and reverts when saving fails', async () => {
    failWrites();
    fireEvent.press(screen.getByRole('checkbox', { name: 'Film' }));
    expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
    expect(await screen.findByText('0 of 2 done')).toBeOnTheScreen();
  });

  test('a new item keeps its text when saving fails', async () => {
    failWrites();
    fireEvent.changeText(screen.getByLabelText('Add a deliverable'), 'Drone reel');
    await pressButton('Save deliverable');
    await screen.findByTestId('toast');
    await waitFor(() =>
      expect(screen.getByLabelText('Add a deliverable')).toHaveDisplayValue('Drone reel'),
    );
  });

  test('an item is renamed in place', async () => {
    await pressButton('Actions for Film');
    await pressButton('Rename');
    fireEvent.changeText(await screen.findByLabelText('Deliverable name'), 'Feature');
    await pressButton('Save deliverable');
    await expectRequest('patch', `${PATH}/deliverables/film`, { text: 'Feature' });
  });

  test('an item moves without a gesture', async () => {
    await pressButton('Actions for Teaser');
    await pressButton('Move down');
    await expectRequest('post', `${PATH}/deliverables/teaser/move`, { afterId: 'film' });
  });
});

describe('editor', () => {
  function buildMembershipWithCurrency(currency, currencyDigits) {
    return buildMembership({
      workspace: { ...buildMembership().workspace, currency, currencyDigits },
    });
  }

  test.each([
    ['JPY', 0, '250000', 250000],
    ['KWD', 3, '1.005', 1005],
    ['GBP', 2, '19.99', 1999],
    ['GBP', 2, '4,800', 480000],
  ])(
    'sends only the changed value, typed in %s with %d digits as %s',
    async (currency, digits, text, valueMinor) => {
      await showProjectEditor({}, buildMembershipWithCurrency(currency, digits));
      fireEvent.changeText(screen.getByLabelText('Value'), text);
      await pressButton('Save project');
      await expectRequest('patch', PATH, { valueMinor });
    },
  );

  test('refuses a fraction of a yen', async () => {
    await showProjectEditor({}, buildMembershipWithCurrency('JPY', 0));
    fireEvent.changeText(screen.getByLabelText('Value'), '10.5');
    await pressButton('Save project');
    expect(await screen.findByText(/^Enter a whole amount/)).toBeOnTheScreen();
    expect(server.history.patch).toEqual([]);
  });

  test('shows an inline error when the shoot date moves past the due date', async () => {
    await showProjectEditor({ dueDate: '2027-06-11' });
    await pressButton(/^Shoot date:/);
    fireEvent(screen.getByTestId('date-time-picker'), 'confirm', '2027-06-12');
    expect(
      await screen.findByText('The due date can’t be before the shoot date.'),
    ).toBeOnTheScreen();
  });
});
