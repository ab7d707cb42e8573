export const RECORD_ID = '00000000-0000-4000-8000-0000000000a1';

export function buildNotification(overrides = {}) {
  return {
    id: 'notification-1',
    kind: 'new_lead',
    contactName: 'Amara Nwosu',
    subjectName: '',
    body: '',
    appointmentStartUtc: null,
    eventCount: 1,
    recordType: 'contact',
    recordId: RECORD_ID,
    readAt: null,
    createdAt: '2027-01-04T09:00:00Z',
    ...overrides,
  };
}
