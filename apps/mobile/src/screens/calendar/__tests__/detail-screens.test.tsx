import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { launchSignedInApp, showDetail } from '../../../__tests__/support/render-app';
import {
  buildPage,
  createTestServer,
  getRequestBodies,
} from '../../../__tests__/support/test-server';
import { pressButton } from '../../../__tests__/support/user-actions';
import { navigationRef } from '../../../navigation/navigation-actions';
import { buildContact } from '../../contacts/__tests__/contact-fixtures';
import { buildAppointment, buildService } from './calendar-fixtures';

let server;
let services;

beforeEach(async () => {
  jest.setSystemTime(Date.parse('2027-03-20T09:00Z'));
  server = createTestServer();
  services = await launchSignedInApp();
});

describe('appointment details', () => {
  const path = '/appointments/appointment-1';

  async function showAppointment(overrides) {
    server.onGet(path).reply(200, buildAppointment(overrides));
    await showDetail('Calendar', 'AppointmentDetails', { appointmentId: 'appointment-1' });
    await screen.findByText('Noor Haddad');
  }

  test('opens a visible contact', async () => {
    await showAppointment();
    await pressButton(/Noor Haddad/);
    expect(navigationRef.getCurrentRoute().params).toEqual({ contactId: 'contact-noor' });
  });

  test('names a hidden contact without a link', async () => {
    await showAppointment({ isContactVisible: false });
    expect(screen.queryByRole('button', { name: /Noor Haddad/ })).toBeNull();
  });

  test('cancels without an e-mail', async () => {
    server.onPatch(path).reply(200, buildAppointment({ status: 'cancelled' }));
    await showAppointment();
    fireEvent.press(screen.getByRole('radio', { name: 'Cancelled' }));
    await pressButton('Cancel without an e-mail');
    await waitFor(() =>
      expect(getRequestBodies(server, 'patch', path)).toEqual([
        { status: 'cancelled', notifyContact: false },
      ]),
    );
  });

  test('disables every write while offline', async () => {
    await showAppointment();
    services.network.emit(false);
    expect(screen.getByRole('button', { name: 'Edit appointment' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Reschedule' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: 'Confirmed' })).toBeDisabled();
  });
});

describe('the appointments of a contact', () => {
  const contact = buildContact();

  function buildDatedAppointment(serviceName, date) {
    return buildAppointment({
      id: date,
      serviceName,
      startUtc: `${date}T10:00Z`,
      endUtc: `${date}T11:00Z`,
    });
  }

  async function showAppointmentsTab(appointments) {
    server.onGet(`/contacts/${contact.id}`).reply(200, contact);
    server.onGet('/appointments').reply(200, buildPage(appointments));
    await showDetail('Contacts', 'ContactDetails', { contactId: contact.id });
    fireEvent.press(await screen.findByRole('tab', { name: /^Appointments/ }));
  }

  test('lists upcoming ones soonest first, then past ones', async () => {
    await showAppointmentsTab([
      buildDatedAppointment('June shoot', '2027-06-01'),
      buildDatedAppointment('April shoot', '2027-04-01'),
      buildDatedAppointment('January shoot', '2027-01-01'),
    ]);
    const texts = await screen.findAllByText(/^(Upcoming|Past|\w+ shoot)$/);
    expect(texts.map(({ props }) => props.children)).toEqual([
      'Upcoming',
      'April shoot',
      'June shoot',
      'Past',
      'January shoot',
    ]);
  });

  test('starts a booking for the contact', async () => {
    await showAppointmentsTab([]);
    await pressButton('Book appointment');
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'AppointmentEditor',
      params: { contactId: contact.id },
    });
  });
});

describe('services and resources', () => {
  const resource = { id: 'resource-1', name: 'Studio A', kind: 'room', isArchived: false };
  const resourcePath = `/resources/${resource.id}`;

  async function showResources(overrides) {
    server.onGet('/resources').reply(200, buildPage([{ ...resource, ...overrides }]));
    server.onPatch(resourcePath).reply(200, resource);
    await showDetail('Settings', 'Resources');
    await pressButton('Actions for Studio A');
  }

  test('sends only the changed field of a resource', async () => {
    await showResources();
    await pressButton('Edit');
    fireEvent.press(await screen.findByRole('radio', { name: 'Camera' }));
    await pressButton('Save resource');
    await screen.findByText('Studio A saved');
    expect(getRequestBodies(server, 'patch', resourcePath)).toEqual([{ kind: 'camera' }]);
  });

  test('restores an archived resource', async () => {
    await showResources({ isArchived: true });
    await pressButton('Restore');
    await waitFor(() =>
      expect(getRequestBodies(server, 'patch', resourcePath)).toEqual([{ isArchived: false }]),
    );
  });

  test('offers to archive, not delete, a service in use', async () => {
    server.onGet('/services').reply(200, buildPage([buildService({ isInUse: true })]));
    server.onDelete('/services/service-interview').reply(204);
    await showDetail('Settings', 'Services');
    await pressButton('Actions for Studio interview');
    await pressButton('Archive');
    await screen.findByText('Archive “Studio interview”?');
    await pressButton('Archive');
    await waitFor(() => expect(server.history.delete).toHaveLength(1));
  });
});
