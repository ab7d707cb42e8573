import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildContact } from '../screens/contacts/__tests__/contact-fixtures';
import { requestConfirmation } from '../stores/confirmation-store';
import { clearSession } from '../stores/session-store';
import { showToast } from '../stores/toast-store';
import {
  advanceTime,
  launchApp,
  launchSignedInApp,
  resizeWindow,
  showDetail,
  showEditor,
  showSection,
  TABLET_SIZE,
  terminateApp,
} from './support/render-app';
import { buildMe, buildMembership, buildPage, createTestServer } from './support/test-server';
import { emitServerEvent } from './support/test-socket';

const contact = buildContact();
const otherContact = buildContact({ id: 'contact-theo', fullName: 'Theo Marsh' });
const CONFIRMATION = { title: 'Delete Amara?', message: '', confirmLabel: 'Delete' };
let server;
let services;

function buildContactPage(contacts, nextCursor = null) {
  return { ...buildPage(contacts, nextCursor), total: contacts.length, isTotalCapped: false };
}

function getListRequests() {
  return server.history.get.filter(({ url }) => url === '/contacts');
}

async function showContacts() {
  await showSection('Contacts');
  await screen.findByText(contact.fullName);
}

async function changeContactsOnServer(contacts) {
  server.onGet('/contacts').reply(200, buildContactPage(contacts));
  emitServerEvent('contact:changed');
  await advanceTime();
}

/** A render of the contact's row creates a new element, and so new props, for its name. */
function getNameProps() {
  return screen.getByText(contact.fullName).props;
}

function neverRespond() {
  return new Promise(() => {});
}

beforeEach(async () => {
  server = createTestServer();
  server.onGet('/contacts').reply(200, buildContactPage([contact]));
  services = await launchSignedInApp();
});

describe('refetching', () => {
  beforeEach(showContacts);

  test('an event sends no request for a hidden tab', async () => {
    await showSection('More');
    server.resetHistory();
    await changeContactsOnServer([otherContact]);
    expect(getListRequests()).toEqual([]);
  });

  test('a tab that missed an event refetches when it is selected', async () => {
    await showSection('More');
    await changeContactsOnServer([otherContact]);
    await showSection('Contacts');
    expect(await screen.findByText(otherContact.fullName)).toBeOnTheScreen();
  });

  test('a tablet list follows events beside a detail and under an editor', async () => {
    resizeWindow(TABLET_SIZE);
    await showDetail('Contacts', 'ContactDetails', { contactId: contact.id });
    await showEditor('ProjectEditor');
    await changeContactsOnServer([otherContact]);
    expect(screen.getByText(otherContact.fullName, { includeHiddenElements: true })).toBeTruthy();
  });
});

describe('the cache', () => {
  beforeEach(showContacts);

  test('a revisited screen shows its rows without a skeleton while it refetches', async () => {
    await showSection('More');
    server.onGet('/contacts').reply(neverRespond);
    emitServerEvent('contact:changed');
    await advanceTime();
    await showSection('Contacts');
    expect(screen.getByText(contact.fullName)).toBeOnTheScreen();
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  test('a screen shows its stored rows after a restart', async () => {
    await advanceTime(2000);
    await terminateApp();
    server.onGet('/contacts').reply(neverRespond);
    await launchApp({ services });
    await screen.findByTestId('main-navigation');
    await showSection('Contacts');
    expect(screen.getByText(contact.fullName)).toBeOnTheScreen();
  });

  test('a 403 replaces the rows with the access message', async () => {
    server.onGet('/contacts').reply(403, { code: 'permission_denied' });
    emitServerEvent('contact:changed');
    await screen.findByText(/don’t have access to this/);
    expect(screen.queryByText(contact.fullName)).toBeNull();
  });
});

test('a timeout offers Retry', async () => {
  server.onGet('/contacts').timeout();
  await showSection('Contacts');
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  server.onGet('/contacts').reply(200, buildContactPage([contact]));
  fireEvent.press(retryButton);
  expect(await screen.findByText(contact.fullName)).toBeOnTheScreen();
});

test('typing in a search field renders no list row', async () => {
  await showContacts();
  const initialProps = getNameProps();
  for (const text of ['a', 'am', 'ama']) fireEvent.changeText(screen.getByRole('searchbox'), text);
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('ama');
  expect(getNameProps()).toBe(initialProps);
});

test('a prepended row renders no other row', async () => {
  await showContacts();
  const initialProps = getNameProps();
  await changeContactsOnServer([otherContact, contact]);
  await screen.findByText(otherContact.fullName);
  expect(getNameProps()).toBe(initialProps);
});

test('a tablet shows one offline banner for a list and its detail', async () => {
  resizeWindow(TABLET_SIZE);
  await showDetail('Contacts', 'ContactDetails', { contactId: contact.id });
  await advanceTime();
  services.network.emit(false);
  expect(screen.getAllByText('Offline')).toHaveLength(1);
});

describe('overlays', () => {
  async function showConfirmation(confirmation = CONFIRMATION) {
    const handleAnswer = jest.fn();
    act(() => void requestConfirmation(confirmation).then(handleAnswer));
    await screen.findByText(confirmation.title);
    return handleAnswer;
  }

  test('a sign-out declines the pending confirmation', async () => {
    const handleAnswer = await showConfirmation();
    await act(async () => clearSession());
    expect(screen.queryByText(CONFIRMATION.title)).toBeNull();
    expect(handleAnswer).toHaveBeenCalledWith(false);
  });

  test('a sign-out dismisses the toast', async () => {
    act(() => showToast({ message: 'Amara Nwosu deleted' }));
    await act(async () => clearSession());
    expect(screen.queryByTestId('toast')).toBeNull();
  });

  test('a session that the server ends says why', async () => {
    server.onGet('/contacts').reply(401);
    server.onPost('/auth/refresh').reply(401);
    await showSection('Contacts');
    expect(await screen.findByTestId('toast')).toHaveTextContent(/signed out/);
  });

  test('a permission change closes the confirmation and says why', async () => {
    await showConfirmation();
    server.onGet('/me').reply(200, buildMe(buildMembership({ role: 'member' })));
    emitServerEvent('member:changed');
    expect(await screen.findByTestId('toast')).toHaveTextContent(/access/);
    expect(screen.queryByText(CONFIRMATION.title)).toBeNull();
  });

  test('an answer does not apply to a confirmation requested during its exit', async () => {
    await showConfirmation();
    fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
    const handleAnswer = await showConfirmation({ ...CONFIRMATION, title: 'Delete Theo?' });
    await advanceTime(1000);
    expect(screen.getByText('Delete Theo?')).toBeOnTheScreen();
    expect(handleAnswer).not.toHaveBeenCalled();
  });
});
