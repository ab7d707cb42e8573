import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  launchSignedInApp,
  resizeWindow,
  showSection,
} from '../../../__tests__/support/render-app';
import { buildPage, getRequestBodies } from '../../../__tests__/support/test-server';
import { emitServerEvent } from '../../../__tests__/support/test-socket';
import { pressButton } from '../../../__tests__/support/user-actions';
import { UNDO_DURATION_MS } from '../useContactDeletion';
import { buildActivity, buildContact, buildDeletionSummary } from './contact-fixtures';
import { contact, contactPath, createContactServer } from './contact-server';

let server;
let services;

beforeEach(async () => {
  server = createContactServer();
  server
    .onGet('/contacts')
    .reply(200, { ...buildPage([contact]), total: 5000, isTotalCapped: true });
  server.onGet('/contacts/tags').reply(200, { tags: ['wedding'] });
  server.onGet(`${contactPath}/deletion-summary`).reply(200, buildDeletionSummary());
  server.onDelete(contactPath).reply(204);
  services = await launchSignedInApp();
  await showSection('Contacts');
  await screen.findByText('Amara Nwosu');
});

function waitForListParams(expectedParams) {
  const listRequests = () => server.history.get.filter(({ url }) => url === '/contacts');
  return waitFor(() => expect(listRequests().at(-1).params).toEqual(expectedParams));
}

async function deleteContact() {
  await pressButton(/Amara Nwosu/);
  await pressButton('More actions');
  await pressButton('Delete contact');
  await pressButton('Delete');
  await screen.findByText('Amara Nwosu deleted');
}

test('marks a capped total', () => {
  expect(screen.getByText('5,000+ people')).toBeOnTheScreen();
});

test('hides the search field when there are no contacts', async () => {
  server.onGet('/contacts').reply(200, { ...buildPage([]), total: 0 });
  emitServerEvent('contact:changed');
  await screen.findByText('No contacts yet');
  expect(screen.queryByRole('searchbox')).toBeNull();
});

test('combines the type, tag and owner filters', async () => {
  fireEvent.press(screen.getByRole('checkbox', { name: 'Leads' }));
  await pressButton('Tag');
  await pressButton('wedding');
  await pressButton('Owner');
  fireEvent.press(await screen.findByRole('radio', { name: 'Maya Osei' }));
  await waitForListParams({ type: 'lead', tag: 'wedding', ownerId: 'member-maya' });
});

test('the new leads filter replaces the others', async () => {
  fireEvent.changeText(screen.getByRole('searchbox'), 'ama');
  await waitForListParams({ search: 'ama' });
  await showSection('Contacts', { newLeadDays: 7 });
  await waitForListParams({ newLeadDays: 7 });
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
});

test('the new leads filter can be removed', async () => {
  await showSection('Contacts', { newLeadDays: 7 });
  await pressButton('Remove filter: New leads, last 7 days');
  expect(screen.queryByText('New leads, last 7 days')).toBeNull();
});

test('a listed contact can be called offline before its details were fetched', async () => {
  services.network.emit(false);
  await pressButton(/Amara Nwosu/);
  await pressButton('Call');
  expect(services.links.openUrl).toHaveBeenCalledWith('tel:+447700900123');
});

test('Call offers to add a missing phone number', async () => {
  server.onGet(contactPath).reply(200, { ...contact, phone: '', videos: [] });
  await pressButton(/Amara Nwosu/);
  await waitFor(() => expect(screen.queryByText('+44 7700 900123')).toBeNull());
  await pressButton('Call');
  await pressButton('Add one');
  expect(await screen.findByRole('button', { name: 'Save contact' })).toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
  const nextContact = buildContact({ id: 'contact-noor', fullName: 'Noor Haddad' });
  server
    .onGet('/contacts')
    .reply(({ params }) => [
      200,
      { ...(params.cursor ? buildPage([nextContact]) : buildPage([contact], 'page-2')), total: 2 },
    ]);
  emitServerEvent('contact:changed');
  await screen.findByText('2 people');
  fireEvent(screen.getByText('Amara Nwosu'), 'endReached');
  expect(await screen.findByText('Noor Haddad')).toBeOnTheScreen();
});

test('offers Undo for 10 seconds', async () => {
  await deleteContact();
  await act(() => jest.advanceTimersByTimeAsync(UNDO_DURATION_MS - 1000));
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('Undo names the appointments that are no longer free', async () => {
  const appointment = {
    id: 'appointment-1',
    serviceName: 'Consultation',
    startUtc: '2037-06-12T09:00:00Z',
  };
  server
    .onPost(`${contactPath}/restore`)
    .reply(200, { contact, unrestoredAppointments: [appointment] });
  await deleteContact();
  await pressButton('Undo');
  expect(await screen.findByText(/Consultation · 12 Jun 2037, 10:00/)).toBeOnTheScreen();
});

test('shortens the Appointments tab in a narrow window', async () => {
  await pressButton(/Amara Nwosu/);
  await screen.findByRole('tab', { name: 'Appointments' });
  resizeWindow({ width: 320, height: 640 });
  expect(screen.getByRole('tab', { name: 'Bookings' })).toBeOnTheScreen();
});

async function openTimeline(activities) {
  server.onGet(`${contactPath}/activities`).reply(200, buildPage(activities));
  await pressButton(/Amara Nwosu/);
  fireEvent.press(await screen.findByRole('tab', { name: 'Activity' }));
}

test('Show older loads the next page of the timeline', async () => {
  const olderNote = buildActivity({ id: 'activity-2', body: 'Met at the fair' });
  server.onGet(`${contactPath}/activities`).replyOnce(200, buildPage([buildActivity()], 'page-2'));
  await openTimeline([olderNote]);
  await pressButton('Show older');
  expect(await screen.findByText('Met at the fair')).toBeOnTheScreen();
});

test('adds a note', async () => {
  server.onPost(`${contactPath}/notes`).reply(201, buildActivity());
  await openTimeline([]);
  await pressButton('Add note');
  fireEvent.changeText(await screen.findByPlaceholderText('Only your team sees this'), 'No drone');
  await pressButton('Save note');
  expect(getRequestBodies(server, 'post', `${contactPath}/notes`)).toEqual([{ body: 'No drone' }]);
});

test('edits a note', async () => {
  server.onPatch('/notes/activity-1').reply(200, buildActivity());
  await openTimeline([buildActivity({ body: 'No drone' })]);
  await pressButton('Note actions');
  await pressButton('Edit note');
  fireEvent.changeText(await screen.findByDisplayValue('No drone'), 'Drone until six');
  await pressButton('Save note');
  expect(getRequestBodies(server, 'patch', '/notes/activity-1')).toEqual([
    { body: 'Drone until six' },
  ]);
});

test('deletes a note after a confirmation', async () => {
  server.onDelete('/notes/activity-1').reply(204);
  await openTimeline([buildActivity()]);
  await pressButton('Note actions');
  await pressButton('Delete note');
  await pressButton('Delete');
  await waitFor(() => expect(server.history.delete).toMatchObject([{ url: '/notes/activity-1' }]));
});

test('a listed contact that the server denies is no longer shown', async () => {
  server.onGet(contactPath).reply(403, { code: 'permission_denied' });
  await pressButton(/Amara Nwosu/);
  expect(await screen.findByText('You don’t have access to this')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Call' })).toBeNull();
});
