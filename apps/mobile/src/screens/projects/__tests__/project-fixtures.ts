import { PROJECT_STATUSES } from '../project-status';

export function buildCard(id, overrides = {}) {
  return {
    id,
    title: id,
    contactId: 'contact-amara',
    contactName: 'Amara Nwosu',
    type: 'wedding',
    status: 'booked',
    shootDate: null,
    dueDate: null,
    valueMinor: 100000,
    assigneeIds: [],
    assignees: [],
    daysOverdue: 0,
    deliverableCount: 0,
    doneDeliverableCount: 0,
    ...overrides,
  };
}

export function buildProject(id, overrides = {}) {
  return buildCard(id, {
    visibleContact: { phone: '+447700900123', email: 'amara@example.com', company: '' },
    deliverables: [],
    notes: '',
    statusHistory: [],
    createdAt: '2027-01-04T09:00:00Z',
    ...overrides,
  });
}

/** Takes the card IDs of each status. */
export function buildBoard(idsByStatus, cursorsByStatus = {}) {
  const columns = PROJECT_STATUSES.map((status) => {
    const results = (idsByStatus[status] ?? []).map((id) => buildCard(id, { status }));
    const nextCursor = cursorsByStatus[status] ?? null;
    return {
      status,
      count: results.length,
      totalValueMinor: results.length * 100000,
      results,
      nextCursor,
    };
  });
  const count = Object.values(idsByStatus).flat().length;
  return { columns, count, totalValueMinor: count * 100000, overdueCount: 0 };
}
