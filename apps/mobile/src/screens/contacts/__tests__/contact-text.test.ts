import { describeActivity } from '../activity-text';
import { describeDeletion } from '../deletion-text';
import { buildActivity, buildDeletionSummary } from './contact-fixtures';

test.each([
  [
    { kind: 'call', outcome: 'no_answer', workflowName: 'Follow-up' },
    'Maya called',
    'No answer · Follow-up',
  ],
  [{ kind: 'note', actorName: null }, 'A teammate added a note', ''],
  [
    { kind: 'stage_change', toValue: 'Quoted', subjectName: 'Weddings' },
    'Moved to Quoted',
    'Weddings',
  ],
  [
    { kind: 'booking', subjectName: 'Shoot', scheduledAt: 'instant' },
    'Appointment booked',
    'Shoot · 12 Jun',
  ],
  [{ kind: 'booking', fromValue: 'scheduled' }, 'Appointment moved', ''],
  [
    { kind: 'status_change', subject: 'project', toValue: 'pre_production' },
    'Project moved to Pre-production',
    '',
  ],
  [{ kind: 'status_change', subject: 'opportunity', toValue: 'won' }, 'Opportunity won', ''],
  [{ kind: 'status_change', subject: 'appointment', toValue: 'no_show' }, 'Appointment missed', ''],
])('describes the activity %j', (overrides, title, detail) => {
  expect(describeActivity(buildActivity(overrides), () => '12 Jun')).toMatchObject({
    title,
    detail,
  });
});

test('names everything that goes with a deleted contact', () => {
  const summary = {
    projectCount: 2,
    opportunityCount: 1,
    hasConversation: true,
    futureAppointmentCount: 1,
    runningWorkflowCount: 2,
  };
  expect(describeDeletion(summary)).toBe(
    'This also hides 2 projects, 1 opportunity and your conversation. 1 upcoming appointment will be cancelled. 2 running workflows will stop. You have 10 seconds to undo.',
  );
});

test('warns about records that the member cannot count', () => {
  expect(
    describeDeletion(buildDeletionSummary({ projectCount: null, futureAppointmentCount: null })),
  ).toBe(
    'This also hides any projects. Any upcoming appointments will be cancelled. You have 10 seconds to undo.',
  );
});
