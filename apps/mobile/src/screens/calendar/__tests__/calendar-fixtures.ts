import fc from 'fast-check';

import { addDaysToKey } from '../../../utils/dates';

export const LONDON = 'Europe/London';
export const PROPERTY_OPTIONS = { seed: 20270328, numRuns: 150 };

// Transitions at night, at midnight in both directions, at 23:00, and of 30 minutes.
const TRANSITIONS = [
  [LONDON, '2027-03-28'],
  [LONDON, '2027-10-31'],
  ['America/New_York', '2027-03-14'],
  ['America/New_York', '2027-11-07'],
  ['America/Santiago', '2027-04-03'],
  ['America/Santiago', '2027-09-05'],
  ['America/Havana', '2027-11-07'],
  ['America/Nuuk', '2027-03-27'],
  ['Australia/Lord_Howe', '2027-04-04'],
  ['Australia/Lord_Howe', '2027-10-03'],
  ['Pacific/Auckland', '2027-09-26'],
  ['Asia/Kathmandu', '2027-06-12'],
];

/** A timezone and a date on or next to one of its DST transitions. */
export const zonedDateArbitrary = fc
  .tuple(fc.constantFrom(...TRANSITIONS), fc.integer({ min: -1, max: 1 }))
  .map(([[timezone, date], shift]) => ({ timezone, date: addDaysToKey(date, shift) }));

/** A timezone and an instant on a quarter hour near one of its DST transitions. */
export const zonedInstantArbitrary = fc
  .tuple(zonedDateArbitrary, fc.integer({ min: 0, max: 95 }))
  .map(([{ timezone, date }, index]) => ({
    timezone,
    instant: Date.parse(date) + index * 900_000,
  }));

export function buildService(overrides = {}) {
  return {
    id: 'service-interview',
    name: 'Studio interview',
    durationMin: 60,
    bufferMin: 0,
    requiredMembers: 1,
    resourceIds: [],
    colorIndex: 0,
    isArchived: false,
    isInUse: false,
    ...overrides,
  };
}

export function buildAppointment(overrides = {}) {
  return {
    id: 'appointment-1',
    visibility: 'full',
    startUtc: '2027-06-12T14:00:00Z',
    endUtc: '2027-06-12T15:00:00Z',
    timezone: LONDON,
    serviceId: 'service-interview',
    serviceName: 'Studio interview',
    colorIndex: 0,
    requiredMembers: 1,
    bufferMin: 0,
    contactId: 'contact-noor',
    contactName: 'Noor Haddad',
    isContactVisible: true,
    projectId: null,
    projectTitle: null,
    memberIds: ['member-maya'],
    members: [{ id: 'member-maya', name: 'Maya Osei', status: 'active' }],
    resourceIds: [],
    resources: [],
    status: 'scheduled',
    address: '',
    notes: '',
    ...overrides,
  };
}
