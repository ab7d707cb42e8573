import { act, screen } from '@testing-library/react-native';

import { launchSignedInApp } from '../../../__tests__/support/render-app';
import {
  buildMembership,
  buildPage,
  createTestServer,
} from '../../../__tests__/support/test-server';
import { emitServerEvent } from '../../../__tests__/support/test-socket';
import { pressButton } from '../../../__tests__/support/user-actions';
import { navigationRef } from '../../../navigation/navigation-actions';

const DASHBOARD = {
  today: '2027-06-15',
  todayStartUtc: '2027-06-14T23:00:00Z',
  todayEndUtc: '2027-06-15T23:00:00Z',
  hasContacts: true,
  newLeadsWeek: 9,
  newLeadsMonth: 31,
  leadsPerWeek: [{ weekStart: '2027-06-14', count: 9 }],
  openCount: 14,
  openValueMinor: 4825000,
  wonThisMonthCount: 4,
  wonThisMonthMinor: 1290000,
  projectsByStatus: { booked: 3, editing: 2, archived: 7 },
  overdueProjectCount: 6,
  overdueProjects: [],
  appointmentsToday: 3,
  nextAppointmentStartUtc: null,
  todayAppointments: [],
  awaitingReplyCount: 8,
  awaitingReplyConversations: [],
};
let server;

function serveDashboard(overrides = {}) {
  server.onGet('/dashboard').reply(200, { ...DASHBOARD, ...overrides });
}

async function showDashboard(overrides = {}, membership = buildMembership()) {
  jest.setSystemTime(new Date('2027-06-15T22:59:00Z'));
  server = createTestServer(membership);
  serveDashboard(overrides);
  await launchSignedInApp({ membership });
}

test.each([
  ['New leads, 7 days: 9', 'Contacts', { newLeadDays: 7 }],
  ['31 in 30 days', 'Contacts', { newLeadDays: 30 }],
  [/^Open value: £48,250/, 'Opportunities', { filters: { status: 'open' } }],
  [/^Won this month: £12,900/, 'Opportunities', { filters: { wonThisMonth: true } }],
  ['Editing: 2', 'Projects', { status: 'editing' }],
  ['Overdue projects: See all 6', 'Projects', { overdue: true }],
  ['Awaiting a reply: See all 8', 'Conversations', { awaitingReply: true }],
])('%s opens %s with its filter', async (buttonName, name, params) => {
  await showDashboard();
  await pressButton(buttonName);
  expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params });
});

test('lists the appointments of the workspace day, without cancelled and busy ones', async () => {
  await showDashboard();
  server.onGet('/appointments').reply(200, buildPage([]));
  await pressButton(/^Appointments today: 3/);
  expect(server.history.get.find(({ url }) => url === '/appointments').params).toEqual({
    rangeStart: DASHBOARD.todayStartUtc,
    rangeEnd: DASHBOARD.todayEndUtc,
    excludeCancelled: true,
    excludeBusy: true,
  });
});

test('offers no booking to a member without a contacts permission', async () => {
  await showDashboard({}, buildMembership({ role: 'member', permissions: ['calendar'] }));
  server.onGet('/appointments').reply(200, buildPage([]));
  await pressButton(/^Appointments today/);
  await screen.findByText(/booked for today appear here/);
  expect(screen.queryByText('Book an appointment')).toBeNull();
});

test('a member without a contacts permission is not greeted as new', async () => {
  await showDashboard(
    { hasContacts: false },
    buildMembership({ role: 'member', permissions: ['calendar'] }),
  );
  await screen.findByText('Appointments today');
  expect(screen.queryByText('Welcome, Maya')).toBeNull();
});

test('leaves archived projects out of the total', async () => {
  await showDashboard();
  expect(await screen.findByText('5 on the board')).toBeOnTheScreen();
});

test('shows no card for a figure that the member may not see', async () => {
  await showDashboard(
    { openValueMinor: null, wonThisMonthMinor: null, overdueProjectCount: null },
    buildMembership({ role: 'member', permissions: ['calendar', 'conversations'] }),
  );
  expect(await screen.findByText('Appointments today')).toBeOnTheScreen();
  expect(screen.queryAllByText(/New leads|Open value|Won this|Projects|Overdue/)).toEqual([]);
});

test('refetches when a funnel changes', async () => {
  await showDashboard();
  await screen.findByText('£48,250');
  serveDashboard({ openValueMinor: 100000 });
  emitServerEvent('funnel:changed');
  expect(await screen.findByText('£1,000')).toBeOnTheScreen();
});

test('refetches at midnight in the workspace timezone', async () => {
  await showDashboard();
  await screen.findByText('£12,900');
  serveDashboard({ wonThisMonthMinor: 0, todayEndUtc: '2027-06-16T23:00:00Z' });
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(await screen.findByText('£0')).toBeOnTheScreen();
});
