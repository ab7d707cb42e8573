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
