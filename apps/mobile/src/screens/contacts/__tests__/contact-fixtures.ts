export function buildContact(overrides = {}) {
  return {
    id: '00000000-0000-4000-8000-0000000000a1',
    firstName: 'Amara',
    lastName: 'Nwosu',
    fullName: 'Amara Nwosu',
    email: 'amara@example.com',
    phone: '+447700900123',
    company: '',
    type: 'client',
    source: 'manual',
    tags: [],
    ownerId: null,
    customValues: {},
    createdAt: '2027-01-04T09:00:00Z',
    ...overrides,
  };
}

export function buildCustomField(overrides = {}) {
  return {
    id: 'field-venue',
    label: 'Venue',
    kind: 'text',
    options: [],
    required: false,
    ...overrides,
  };
}

export function buildActivity(overrides = {}) {
  return {
    id: 'activity-1',
    contactId: buildContact().id,
    kind: 'note',
    actorId: 'member-maya',
    actorName: 'Maya Osei',
    body: '',
    subject: 'contact',
    subjectId: null,
    subjectName: '',
    fromValue: '',
    toValue: '',
    scheduledAt: null,
    outcome: '',
    workflowName: '',
    createdAt: '2027-01-04T09:00:00Z',
    ...overrides,
  };
}

export function buildDeletionSummary(overrides = {}) {
  return {
    projectCount: 0,
    opportunityCount: 0,
    futureAppointmentCount: 0,
    hasConversation: false,
    runningWorkflowCount: 0,
    ...overrides,
  };
}
