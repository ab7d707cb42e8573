import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  advanceTime,
  launchApp,
  launchSignedInApp,
  showSection,
  terminateApp,
} from '../../../__tests__/support/render-app';
import {
  buildMembership,
  buildPage,
  createTestServer,
} from '../../../__tests__/support/test-server';
import { emitServerEvent } from '../../../__tests__/support/test-socket';
import { pressButton } from '../../../__tests__/support/user-actions';
import { buildAppointment } from './calendar-fixtures';

const membership = buildMembership({ timezone: 'America/New_York' });
let server;
let services;
let entries;

beforeEach(async () => {
  jest.setSystemTime(Date.parse('2027-03-20T09:00Z'));
  entries = [buildAppointment({ startUtc: '2027-03-20T15:00Z', endUtc: '2027-03-20T16:00Z' })];
  server = createTestServer(membership);
  server.onGet('/appointments').reply(() => [200, buildPage(entries)]);
  services = await launchSignedInApp({ membership });
});

async function showCalendar() {
  await showSection('Calendar');
  await screen.findByRole('button', { name: /^Studio interview/ });
}

function addSecondAppointment() {
  entries = [...entries, buildAppointment({ id: 'appointment-2', serviceName: 'Drone survey' })];
}

test('keeps the chosen timezone after a restart', async () => {
  await showCalendar();
  fireEvent.press(screen.getByRole('radio', { name: 'Mine · New York' }));
  await advanceTime(2000);

  await terminateApp();
  await launchApp({ services });
  await screen.findByTestId('main-navigation');
  await showCalendar();

  expect(screen.getByText('Today · New York (GMT-4)')).toBeOnTheScreen();
  expect(screen.getByText('11:00')).toBeOnTheScreen();
});

test('refetches on pull', async () => {
  await showCalendar();
  addSecondAppointment();

  fireEvent(screen.getByTestId('appointment-list').findByType(RefreshControl), 'refresh');

  expect(await screen.findByText('Drone survey')).toBeOnTheScreen();
});

test('refetches on appointment:changed', async () => {
  await showCalendar();
  addSecondAppointment();

  emitServerEvent('appointment:changed');

  expect(await screen.findByText('Drone survey')).toBeOnTheScreen();
});

test('reports a failed refresh and keeps the list', async () => {
  await showCalendar();
  server.onGet('/appointments').reply(500);

  fireEvent.press(screen.getByRole('button', { name: 'Refresh' }));

  expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Studio interview/ })).toBeOnTheScreen();
});

test('shows a busy entry that cannot be opened', async () => {
  const { startUtc, endUtc, memberIds } = buildAppointment();
  entries.push({ id: 'busy', visibility: 'busy', startUtc, endUtc, memberIds, resourceIds: [] });

  await showCalendar();

  expect(screen.getByText('Busy')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Busy/ })).toBeNull();
});

test('announces that an appointment is short of people', async () => {
  entries = [{ ...entries[0], requiredMembers: 2 }];
  await showCalendar();
  expect(screen.getByLabelText(/^Studio interview.*Short of people/)).toBeOnTheScreen();
});

test('draws the current time on today only', async () => {
  await showCalendar();
  fireEvent.press(screen.getByRole('tab', { name: 'Day' }));
  expect(await screen.findByTestId('now-line')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Next week' }));

  await screen.findByTestId('time-grid');
  expect(screen.queryByTestId('now-line')).toBeNull();
});

test('loads further pages to reach the highlighted appointment', async () => {
  const laterEntry = buildAppointment({ ...entries[0], id: 'later' });
  server
    .onGet('/appointments')
    .reply(({ params }) => [
      200,
      params.cursor ? buildPage([laterEntry]) : buildPage(entries, 'next'),
    ]);

  await showSection('Calendar', { date: '2027-03-20', highlightedId: 'later' });

  expect(await screen.findByText('Just booked')).toBeOnTheScreen();
});

test('counts the appointments of today only while today is selected', async () => {
  await showCalendar();
  await screen.findByText('1 appointment today');

  await pressButton('Next week');

  expect(screen.queryByText('1 appointment today')).toBeNull();
});

test('requests the appointments of the member chosen in the filter', async () => {
  await showCalendar();

  await pressButton('Team filter: Everyone');
  fireEvent.press(await screen.findByRole('radio', { name: /Maya Osei/ }));

  await waitFor(() => expect(server.history.get.at(-1).params.memberId).toBe('member-maya'));
});

test('shows times in the 12-hour clock of the locale', async () => {
  await terminateApp();
  await launchApp({
    services: { ...services, device: { ...services.device, getLocale: () => 'en-US' } },
  });
  await screen.findByTestId('main-navigation');

  await showCalendar();

  expect(screen.getByText(/^3:00\sPM$/)).toBeOnTheScreen();
});

test('a swipe on the week strip selects the next week', async () => {
  await showCalendar();
  fireGestureHandler(getByGestureTestId('week-swipe'), [
    { state: State.BEGAN },
    { state: State.ACTIVE },
    { state: State.END, translationX: -120 },
  ]);
  expect(await screen.findByRole('button', { name: /27 March/, selected: true })).toBeOnTheScreen();
});

describe('offline', () => {
  beforeEach(showCalendar);

  test('keeps the list and disables booking', () => {
    services.network.emit(false);

    expect(screen.getByRole('button', { name: /^Studio interview/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Book' })).toBeDisabled();
  });

  test('loads an uncached week on reconnect', async () => {
    services.network.emit(false);
    fireEvent.press(screen.getByRole('tab', { name: 'Week' }));
    await screen.findByText('You’re offline');

    services.network.emit(true);

    expect(await screen.findByTestId('time-grid')).toBeOnTheScreen();
  });
});
