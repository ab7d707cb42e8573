import { buildNotificationLink, describeNotification } from '../notification-content';
import { buildNotification, RECORD_ID } from './notification-fixtures';

const formatDateTime = () => '12 Jun, 15:00';

test('a merged message notification counts its messages', () => {
  const notification = buildNotification({ kind: 'new_message', eventCount: 3, body: 'Thanks!' });
  expect(describeNotification(notification, formatDateTime)).toMatchObject({
    title: '3 messages from Amara Nwosu',
    body: 'Thanks!',
  });
});

test('a booking names the service and the start time', () => {
  const notification = buildNotification({
    kind: 'booking',
    subjectName: 'Wedding shoot',
    appointmentStartUtc: '2027-06-12T14:00:00Z',
  });
  expect(describeNotification(notification, formatDateTime).body).toBe(
    'Wedding shoot · 12 Jun, 15:00',
  );
});

test.each([
  ['contact', 'contacts'],
  ['conversation', 'conversations'],
  ['appointment', 'appointments'],
])('the record type %s links to the collection %s', (recordType, collection) => {
  expect(buildNotificationLink(buildNotification({ recordType }), 'workspace-id')).toBe(
    `slatebook://${collection}/${RECORD_ID}?workspace=workspace-id`,
  );
});
