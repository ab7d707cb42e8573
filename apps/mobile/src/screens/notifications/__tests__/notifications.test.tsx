import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { advanceTime, launchSignedInApp, showDetail } from '../../../__tests__/support/render-app';
import {
  createTestServer,
  getRequestBodies,
  WORKSPACE_ID,
} from '../../../__tests__/support/test-server';
import { createTestServices } from '../../../__tests__/support/test-services';
import { emitServerEvent } from '../../../__tests__/support/test-socket';
import { signOut } from '../../../api/account-api';
import { navigationRef } from '../../../navigation/navigation-actions';
import { BANNER_DURATION_MS } from '../components/NotificationBanner';
import { buildNotification, RECORD_ID } from './notification-fixtures';

const CONTACT_ROUTE = { name: 'ContactDetails', params: { contactId: RECORD_ID } };
const PUSH_MESSAGE = {
  title: 'New lead',
  body: 'Tom Hale',
  link: `slatebook://contacts/${RECORD_ID}?workspace=${WORKSPACE_ID}`,
};
const PREFERENCES = {
  newLeadInApp: true,
  newLeadEmail: true,
  newMessageInApp: true,
  newMessageEmail: true,
  bookingInApp: true,
  bookingEmail: true,
};
let server;
let notifications;

beforeEach(() => {
  notifications = [buildNotification()];
  server = createTestServer();
  server.onGet('/notification-preferences').reply(200, PREFERENCES);
  server
    .onGet('/notifications')
    .reply(() => [
      200,
      { results: notifications, nextCursor: null, unreadCount: notifications.length },
    ]);
});

function createPushService(permission = 'granted') {
  let listener;
  return {
    register: jest.fn(async () => permission),
    unregister: jest.fn(async () => {}),
    onMessage: (nextListener) => {
      listener = nextListener;
      return () => {};
    },
    emit: (message) => act(async () => listener(message)),
  };
}

async function launchWithPush(push) {
  const services = await launchSignedInApp({ services: createTestServices({ push }) });
  await screen.findByRole('button', { name: 'Notifications, 1 unread' });
  return services;
}

async function receiveNotification() {
  const createdAt = '2027-01-04T10:00:00Z';
  notifications = [
    buildNotification({ id: 'notification-2', contactName: 'Tom Hale', createdAt }),
    ...notifications,
  ];
  emitServerEvent('notification:new');
  await screen.findByRole('button', { name: 'Notifications, 2 unread' });
}

describe('in-app banners', () => {
  test('a notification from before the launch shows no banner', async () => {
    await launchWithPush(undefined);
    expect(screen.queryByTestId('notification-banner')).toBeNull();
  });

  test('pressing a banner opens its record and marks it read', async () => {
    await launchWithPush(undefined);
    await receiveNotification();
    fireEvent.press(await screen.findByText('New lead: Tom Hale'));
    await waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(CONTACT_ROUTE));
    expect(getRequestBodies(server, 'post', '/notifications/notification-2/read')).toHaveLength(1);
  });

  test('opening the notification list hides the banner', async () => {
    await launchWithPush(undefined);
    await receiveNotification();
    await screen.findByTestId('notification-banner');
    await showDetail('Dashboard', 'Notifications');
    expect(screen.queryByTestId('notification-banner')).toBeNull();
  });

  test('a banner hides after its duration', async () => {
    await launchWithPush(undefined);
    await receiveNotification();
    await screen.findByTestId('notification-banner');
    await advanceTime(BANNER_DURATION_MS);
    expect(screen.queryByTestId('notification-banner')).toBeNull();
  });
});

describe('push', () => {
  test('a tapped notification opens its record', async () => {
    const push = createPushService();
    await launchWithPush(push);
    await push.emit({ ...PUSH_MESSAGE, wasTapped: true });
    await waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(CONTACT_ROUTE));
  });

  test('a foreground notification shows a banner without navigating', async () => {
    const push = createPushService();
    await launchWithPush(push);
    await push.emit({ ...PUSH_MESSAGE, wasTapped: false });
    expect(screen.getByTestId('notification-banner')).toHaveTextContent('New leadTom Hale');
    expect(navigationRef.getCurrentRoute().name).toBe('Dashboard');
  });

  test('a denied permission is explained', async () => {
    await launchWithPush(createPushService('denied'));
    await showDetail('Settings', 'NotificationSettings');
    expect(await screen.findByText('Notifications are blocked on this device')).toBeOnTheScreen();
  });

  test('the badge updates while the permission is denied', async () => {
    await launchWithPush(createPushService('denied'));
    await receiveNotification();
    expect(screen.getByRole('button', { name: 'Notifications, 2 unread' })).toBeOnTheScreen();
  });

  test('granting the permission in the system settings clears the explanation', async () => {
    const push = createPushService('denied');
    const { links } = await launchWithPush(push);
    await showDetail('Settings', 'NotificationSettings');
    fireEvent.press(await screen.findByRole('button', { name: 'Open device settings' }));
    expect(links.openAppSettings).toHaveBeenCalled();

    push.register.mockResolvedValue('granted');
    const [, appStateListener] = AppState.addEventListener.mock.lastCall;
    await act(async () => appStateListener('active'));
    expect(screen.queryByText('Notifications are blocked on this device')).toBeNull();
  });

  test('turning push off unregisters the device', async () => {
    const push = createPushService();
    await launchWithPush(push);
    await showDetail('Settings', 'NotificationSettings');
    fireEvent.press(await screen.findByRole('switch', { name: 'Push notifications' }));
    await waitFor(() => expect(push.unregister).toHaveBeenCalledTimes(1));
  });

  test('signing out unregisters the device', async () => {
    const push = createPushService();
    await launchWithPush(push);
    await act(async () => signOut());
    expect(push.unregister).toHaveBeenCalledTimes(1);
  });

  test('an entry point without a push service shows no push control', async () => {
    await launchWithPush(undefined);
    await showDetail('Settings', 'NotificationSettings');
    await screen.findByRole('switch', { name: 'Bookings: By e-mail' });
    expect(screen.queryByRole('switch', { name: 'Push notifications' })).toBeNull();
  });
});

describe('preferences', () => {
  async function toggleBookingEmail() {
    await launchWithPush(undefined);
    await showDetail('Settings', 'NotificationSettings');
    fireEvent.press(await screen.findByRole('switch', { name: 'Bookings: By e-mail' }));
  }

  test('a switch sends only its own field', async () => {
    server.onPatch('/notification-preferences').reply(200, { ...PREFERENCES, bookingEmail: false });
    await toggleBookingEmail();
    await screen.findByRole('switch', { name: 'Bookings: By e-mail', checked: false });
    expect(getRequestBodies(server, 'patch', '/notification-preferences')).toEqual([
      { bookingEmail: false },
    ]);
  });

  test('a failed save reverts the switch', async () => {
    server.onPatch('/notification-preferences').reply(500);
    await toggleBookingEmail();
    await screen.findByText('Something went wrong on our side. Try again.');
    expect(
      await screen.findByRole('switch', { name: 'Bookings: By e-mail', checked: true }),
    ).toBeOnTheScreen();
  });
});
