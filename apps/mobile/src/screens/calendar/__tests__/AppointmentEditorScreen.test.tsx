import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { launchSignedInApp, showEditor } from '../../../__tests__/support/render-app';
import {
  buildPage,
  createTestServer,
  getRequestBodies,
} from '../../../__tests__/support/test-server';
import { pressButton } from '../../../__tests__/support/user-actions';
import { buildAppointment, buildService } from './calendar-fixtures';

const appointment = buildAppointment();
const appointmentPath = `/appointments/${appointment.id}`;
const drone = { id: 'resource-drone', name: 'Mavic 3', kind: 'drone', isArchived: false };
const nightShoot = buildService({
  id: 'service-night',
  name: 'Night shoot',
  durationMin: 300,
  resourceIds: [drone.id],
});
const freeSlot = { isAvailable: true, missingMemberCount: 0, clashes: [], nextSlots: [] };
let server;

beforeEach(async () => {
  server = createTestServer();
  server.onGet('/services').reply(200, buildPage([buildService(), nightShoot]));
  server.onGet('/resources').reply(200, buildPage([drone]));
  server
    .onGet('/contacts/contact-noor')
    .reply(200, { id: 'contact-noor', fullName: 'Noor Haddad' });
  server.onGet(appointmentPath).reply(200, appointment);
  server.onPatch(appointmentPath).reply(200, appointment);
  server.onPost('/appointments/availability').reply(200, freeSlot);
  server.onPost('/appointments').reply(201, appointment);
  await launchSignedInApp();
});

async function pickValue(label, value) {
  await pressButton(new RegExp(`^${label}:`));
  await act(async () => fireEvent(screen.getByTestId('date-time-picker'), 'confirm', value));
}

async function startNightShoot(date, time) {
  await showEditor('AppointmentEditor', { contactId: 'contact-noor', serviceId: nightShoot.id });
  await pickValue('Starts', date);
  await pickValue('Start time', time);
}

async function expectRequest(method, path, expectedBody) {
  await waitFor(() => expect(getRequestBodies(server, method, path)).toEqual([expectedBody]));
}

test('books the true duration and the resources of the service across a DST transition', async () => {
  await startNightShoot('2027-10-30', '22:00');

  await pressButton('Book appointment');

  await expectRequest(
    'post',
    '/appointments',
    expect.objectContaining({
      startUtc: '2027-10-30T21:00:00.000Z',
      endUtc: '2027-10-31T02:00:00.000Z',
      resourceIds: [drone.id],
    }),
  );
});

test('refuses a local time that does not exist', async () => {
  await startNightShoot('2027-03-28', '01:30');

  await pressButton('Book appointment');

  expect(screen.getByText(/^That time doesn’t exist/)).toBeOnTheScreen();
  expect(await screen.findByText('Check the fields marked in red.')).toBeOnTheScreen();
  expect(getRequestBodies(server, 'post', '/appointments')).toEqual([]);
});

test('refuses a date outside the supported years and keeps the previous one', async () => {
  await startNightShoot('2030-06-12', '10:00');

  await pickValue('Starts', '1820-06-12');

  expect(screen.getByText('Choose a date from 2000 to 2099.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Starts:.*12 Jun/ })).toBeOnTheScreen();
});

test('books the chosen occurrence of a repeated local time', async () => {
  await startNightShoot('2027-10-31', '01:30');
  fireEvent.press(screen.getByRole('radio', { name: '01:30 GMT' }));

  await pressButton('Book appointment');

  const expectedBody = expect.objectContaining({ startUtc: '2027-10-31T01:30:00.000Z' });
  await expectRequest('post', '/appointments', expectedBody);
});

test('names a clash that arises after the availability check', async () => {
  const { startUtc, endUtc } = appointment;
  const clashes = [{ kind: 'resource', id: drone.id, name: drone.name, startUtc, endUtc }];
  const details = { ...freeSlot, isAvailable: false, startUtc, endUtc, clashes };
  server.onPost('/appointments').reply(409, { code: 'appointment_clash', details });
  await startNightShoot('2027-06-12', '15:00');
  await screen.findByText('Everyone is free at this time.');

  await pressButton('Book appointment');

  expect(await screen.findByText('Mavic 3 is already booked')).toBeOnTheScreen();
});

test('gives the date of a clash with a slot that spans two days', async () => {
  const clash = {
    id: drone.id,
    name: drone.name,
    startUtc: '2027-06-13T00:00Z',
    endUtc: '2027-06-13T01:00Z',
  };
  const slot = { startUtc: '2027-06-12T21:00Z', endUtc: '2027-06-13T02:00Z' };
  server
    .onPost('/appointments/availability')
    .reply(200, { ...freeSlot, ...slot, clashes: [clash] });
  await startNightShoot('2027-06-12', '22:00');
  expect(await screen.findByText(/13 Jun.*01:00–02:00 GMT\+1$/)).toBeOnTheScreen();
});

test('sends only the changed fields, without an availability check', async () => {
  await showEditor('AppointmentEditor', { appointmentId: appointment.id });
  fireEvent.changeText(await screen.findByLabelText('Notes'), 'Park at the back');

  await pressButton('Save changes');

  await expectRequest('patch', appointmentPath, { notes: 'Park at the back' });
  expect(server.history.post).toEqual([]);
});

test('sends an unchanged end with a changed start', async () => {
  await showEditor('AppointmentEditor', { appointmentId: appointment.id, isRescheduling: true });
  await pickValue('Start time', '14:00');
  await pickValue('End time', '16:00');

  await pressButton('Save changes');

  await expectRequest('patch', appointmentPath, {
    startUtc: '2027-06-12T13:00:00.000Z',
    endUtc: '2027-06-12T15:00:00.000Z',
  });
});
