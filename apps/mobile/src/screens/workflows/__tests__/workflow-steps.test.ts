import fc from 'fast-check';

import { MAX_DELAY_MINUTES } from '../delay';
import { getStepStatus } from '../run-progress';
import { buildStep, createStepSchema, getStepFormValues } from '../step-form';
import { describeRunError, describeStep } from '../workflow-text';

const REFERENCES = {
  templates: [{ id: 'template-1', name: 'Showreel', approval: 'pending' }],
  members: [{ id: 'member-1', name: 'Jo Park' }],
};

function getFirstError(type, values) {
  const result = createStepSchema(type).safeParse({ ...getStepFormValues(type), ...values });
  return result.error?.issues[0].message;
}

function convertThroughForm(step) {
  const values = createStepSchema(step.type).parse(getStepFormValues(step.type, step));
  return buildStep(step.type, values, REFERENCES);
}

test.each([
  [1, 'Wait 1 minute'],
  [90, 'Wait 90 minutes'],
  [36 * 60, 'Wait 36 hours'],
  [2 * 24 * 60, 'Wait 2 days'],
  [7 * 24 * 60, 'Wait 1 week'],
])('describes a delay of %d minutes as %j', (minutes, expected) => {
  expect(describeStep({ type: 'delay', minutes })).toBe(expected);
});

test('the form preserves every valid delay', () => {
  const property = fc.property(fc.integer({ min: 1, max: MAX_DELAY_MINUTES }), (minutes) => {
    expect(convertThroughForm({ type: 'delay', minutes })).toEqual({ type: 'delay', minutes });
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  { type: 'add_tag', tag: 'wedding' },
  { type: 'assign_owner', memberId: 'member-1', memberName: 'Jo Park', problem: null },
  { type: 'notify_member', memberId: null, memberName: null, note: 'Call', problem: null },
  {
    type: 'send_template',
    templateId: 'template-1',
    templateName: 'Showreel',
    problem: 'template_not_approved',
  },
])('the form preserves a step of type $type', (step) => {
  expect(convertThroughForm(step)).toEqual(step);
});

test.each(['', '0', '-1', '1.5', '1e3', 'two'])('refuses the delay amount %j', (amount) => {
  expect(getFirstError('delay', { amount })).toBe('Enter a whole number, 1 or more.');
});

test('refuses a delay above two years', () => {
  expect(getFirstError('delay', { amount: '731' })).toBe('A wait can last up to two years.');
});

test.each([
  [{ type: 'send_template', templateId: 'old', problem: 'template_deleted' }, 'Choose a template.'],
  [
    { type: 'notify_member', memberId: 'old', note: '', problem: 'member_removed' },
    'Choose a teammate.',
  ],
])('requires a replacement for a missing record in %j', (step, expected) => {
  expect(getFirstError(step.type, getStepFormValues(step.type, step))).toBe(expected);
});

test.each([
  ['running', ['done', 'current', 'upcoming']],
  ['failed', ['done', 'failed', 'skipped']],
  ['stopped', ['done', 'skipped', 'skipped']],
])('gives each step of a %s run its status', (status, expected) => {
  const run = { status, currentStepIndex: 1 };
  expect([0, 1, 2].map((index) => getStepStatus(run, index))).toEqual(expected);
});

test('names the missing variables of a failed run', () => {
  const run = { errorCode: 'template_variable_missing', missingVariables: ['company', 'due_date'] };
  expect(describeRunError(run)).toMatch(/Company, Due date/);
});
