import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { launchSignedInApp, showDetail, showEditor } from '../../../__tests__/support/render-app';
import {
  buildMembership,
  buildPage,
  createTestServer,
  getRequestBodies,
} from '../../../__tests__/support/test-server';
import { emitServerEvent } from '../../../__tests__/support/test-socket';
import { pressButton } from '../../../__tests__/support/user-actions';
import { navigationRef } from '../../../navigation/navigation-actions';
import { buildContact } from '../../contacts/__tests__/contact-fixtures';
import { buildCard } from '../../projects/__tests__/project-fixtures';

const STAGES = [
  { id: 'new', name: 'New enquiry', order: 0 },
  { id: 'quoted', name: 'Quoted', order: 1 },
];
const FUNNEL = {
  id: 'weddings',
  name: 'Weddings',
  stages: STAGES,
  formUrl: 'https://api.test/f/abc',
  formLeadsThisMonth: 0,
  defaultOwnerId: 'member-maya',
  openCount: 0,
  openValueMinor: 0,
};
const NO_TOTALS = { count: 0, totalMinor: 0 };
const BOARD = {
  funnel: FUNNEL,
  statusTotals: { open: NO_TOTALS, won: NO_TOTALS, lost: NO_TOTALS },
  stages: STAGES.map((stage) => ({ ...stage, ...NO_TOTALS, opportunities: [], nextCursor: null })),
};
const OPPORTUNITY = {
  id: 'rosa',
  funnelId: 'weddings',
  funnelName: 'Weddings',
  stageId: 'new',
  stageName: 'New enquiry',
  contactId: 'contact-rosa',
  contactName: 'Rosa Castillo',
  contactCompany: '',
  contactEmail: 'rosa@example.com',
  contactPhone: '',
  valueMinor: 320000,
  status: 'open',
  source: 'manual',
  eventDate: null,
  notes: '',
  stageEnteredAt: '2027-01-04T09:00:00Z',
  createdAt: '2027-01-04T09:00:00Z',
  updatedAt: '2027-01-04T09:00:00Z',
};
let server;

function launchWithFunnel(membership = buildMembership()) {
  server = createTestServer(membership);
  server.onGet('/funnels').reply(200, buildPage([FUNNEL]));
  server.onGet('/funnels/weddings').reply(200, FUNNEL);
  server.onGet('/funnels/weddings/board').reply(200, BOARD);
  server.onGet('/opportunities/rosa').reply(200, OPPORTUNITY);
  return launchSignedInApp({ membership });
}

function getStageNames() {
  return screen
    .getAllByTestId('stage')
    .map((stage) => within(stage).getByRole('heading').props.children);
}

/** Confirms a deletion whose socket event arrives before its response. */
async function confirmDeletionAfterEvent(recordPath, eventName) {
  let sendResponse;
  server.onDelete().reply(() => new Promise((resolve) => (sendResponse = resolve)));
  await pressButton('Delete');
  await waitFor(() => expect(sendResponse).toBeDefined());
  server.onGet(recordPath).reply(404, { code: 'not_found' });
  emitServerEvent(eventName);
  await waitFor(() => expect(screen.queryAllByRole('button', { name: /actions$/ })).toEqual([]));
  sendResponse([204]);
}

describe('a funnel', () => {
  let services;

  beforeEach(async () => {
    services = await launchWithFunnel();
    await showDetail('Funnels', 'FunnelDetails', { funnelId: 'weddings' });
  });

  test('shows a stage move at once, and reverts it when the server refuses', async () => {
    let sendResponse;
    server.onPost().reply(() => new Promise((resolve) => (sendResponse = resolve)));
    await pressButton('Actions for New enquiry');
    await pressButton('Move down');
    await waitFor(() => expect(sendResponse).toBeDefined());
    expect(getStageNames()).toEqual(['Quoted', 'New enquiry']);

    sendResponse([400, { fields: { stageIds: { code: 'stages_changed' } } }]);

    expect(await screen.findByText(/just changed the stages/)).toBeOnTheScreen();
    expect(getStageNames()).toEqual(['New enquiry', 'Quoted']);
  });

  test('adds a stage', async () => {
    server.onPost('/stages').reply(201, {});
    await pressButton('Add stage');
    fireEvent.changeText(await screen.findByLabelText('Stage name'), ' Signed ');
    await pressButton('Add');
    await waitFor(() =>
      expect(getRequestBodies(server, 'post', '/stages')).toEqual([
        { funnelId: 'weddings', name: 'Signed' },
      ]),
    );
  });

  test('shares the form link', async () => {
    await pressButton(/^Enquiry form/);
    await pressButton('Share form link');
    await waitFor(() => expect(services.sharing.shareText).toHaveBeenCalledWith(FUNNEL.formUrl));
  });

  test('reports a share sheet that fails to open', async () => {
    services.sharing.shareText.mockRejectedValue(new Error('No activity handles the intent.'));
    await pressButton(/^Enquiry form/);
    await pressButton('Share form link');
    expect(await screen.findByText(/couldn’t be shared/)).toBeOnTheScreen();
  });

  test('is renamed without sending its default owner', async () => {
    server.onPatch('/funnels/weddings').reply(200, FUNNEL);
    await showEditor('FunnelEditor', { funnelId: 'weddings' });
    fireEvent.changeText(await screen.findByLabelText('Funnel name'), 'Elopements');
    await pressButton('Save funnel');
    await waitFor(() =>
      expect(getRequestBodies(server, 'patch', '/funnels/weddings')).toEqual([
        { name: 'Elopements' },
      ]),
    );
  });

  test('has its default owner cleared', async () => {
    server.onPatch('/funnels/weddings').reply(200, FUNNEL);
    await showEditor('FunnelEditor', { funnelId: 'weddings' });
    await pressButton(/^Who gets its leads/);
    fireEvent.press(await screen.findByRole('radio', { name: 'No one' }));
    await pressButton('Save funnel');
    await waitFor(() =>
      expect(getRequestBodies(server, 'patch', '/funnels/weddings')).toEqual([
        { defaultOwnerId: null },
      ]),
    );
  });

  test('closes after its deletion, also when the socket event arrives first', async () => {
    await pressButton('Funnel actions');
    await pressButton('Delete funnel');
    await confirmDeletionAfterEvent('/funnels/weddings/board', 'funnel:changed');
    await screen.findByText('Weddings deleted');
    expect(navigationRef.getCurrentRoute().name).not.toBe('FunnelDetails');
  });
});

describe('an opportunity', () => {
  function serveStatusChange(action, status) {
    server.onPost(`/opportunities/rosa/${action}`).reply(() => {
      server.onGet('/opportunities/rosa').reply(200, { ...OPPORTUNITY, status });
      return [200, { ...OPPORTUNITY, status }];
    });
  }

  test('is created in the first stage, with its value in minor units', async () => {
    const contact = buildContact();
    await launchWithFunnel();
    server.onGet(`/contacts/${contact.id}`).reply(200, contact);
    server.onPost('/opportunities').reply(201, OPPORTUNITY);
    await showEditor('OpportunityEditor', { contactId: contact.id });
    fireEvent.changeText(await screen.findByLabelText('Value'), '4,800');
    await pressButton('Save opportunity');
    await screen.findByText('Opportunity saved');
    expect(getRequestBodies(server, 'post', '/opportunities')).toMatchObject([
      { contactId: contact.id, funnelId: 'weddings', stageId: 'new', valueMinor: 480000 },
    ]);
  });

  test('is read-only while lost, until it is reopened', async () => {
    await launchWithFunnel();
    serveStatusChange('lose', 'lost');
    serveStatusChange('reopen', 'open');
    await showDetail('Funnels', 'OpportunityDetails', { opportunityId: 'rosa' });
    await pressButton('Mark as lost');
    await screen.findByText('Reopen it to make changes.');
    expect(screen.queryAllByRole('button', { name: /^Edit opportunity|^Stage:/ })).toEqual([]);

    await pressButton('Reopen');

    expect(await screen.findByRole('button', { name: 'Edit opportunity' })).toBeOnTheScreen();
  });

  test('closes after its deletion, also when the socket event arrives first', async () => {
    await launchWithFunnel();
    await showDetail('Funnels', 'OpportunityDetails', { opportunityId: 'rosa' });
    await pressButton('More actions');
    await pressButton('Delete opportunity');
    await confirmDeletionAfterEvent('/opportunities/rosa', 'opportunity:changed');
    await screen.findByText('Opportunity deleted');
    expect(navigationRef.getCurrentRoute().name).not.toBe('OpportunityDetails');
  });

  test('cannot be added by a member without a contacts permission', async () => {
    await launchWithFunnel(buildMembership({ role: 'member', permissions: ['funnels'] }));
    await showDetail('Funnels', 'FunnelDetails', { funnelId: 'weddings' });
    await pressButton('Actions for Quoted');
    await screen.findByText('Rename stage');
    const options = { name: 'Add opportunity', includeHiddenElements: true };
    expect(screen.queryAllByRole('button', options)).toEqual([]);
  });

  test('links to the client’s project once won, instead of offering a first one', async () => {
    await launchWithFunnel();
    server.onGet('/opportunities/rosa').reply(200, { ...OPPORTUNITY, status: 'won' });
    server.onGet('/projects').reply(200, buildPage([buildCard('Rosa’s wedding')]));
    await showDetail('Funnels', 'OpportunityDetails', { opportunityId: 'rosa' });
    expect(await screen.findByRole('button', { name: /^Rosa’s wedding/ })).toBeOnTheScreen();
    expect(screen.queryByText('Create project')).toBeNull();
  });

  test('offers no project to a member without the projects permission', async () => {
    await launchWithFunnel(
      buildMembership({ role: 'member', permissions: ['contacts.all', 'funnels'] }),
    );
    serveStatusChange('win', 'won');
    await showDetail('Funnels', 'OpportunityDetails', { opportunityId: 'rosa' });
    await pressButton('Mark as won');
    await screen.findByText('Reopen it to make changes.');
    expect(screen.queryByText('Create project')).toBeNull();
  });
});
