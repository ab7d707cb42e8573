import {
  buildTemplateMessage,
  listPromptedVariables,
  listUnfilledVariables,
} from '../template-values';
import { buildPreview } from './conversation-fixtures';

test('does not prompt for a project variable until the project is chosen', () => {
  const projectChoices = [{ id: 'a' }, { id: 'b' }];
  expect(listPromptedVariables(buildPreview({ projectChoices }))).toEqual([]);
  expect(listPromptedVariables(buildPreview({ projectChoices, projectId: 'a' }))).toEqual([
    'due_date',
  ]);
});

test('counts a blank value as unfilled', () => {
  expect(listUnfilledVariables(buildPreview(), { due_date: '  ' })).toEqual(['due_date']);
});

test('sends the record IDs of the preview and only the missing values', () => {
  const preview = buildPreview({ projectId: 'project-1', appointmentId: 'appointment-1' });
  const message = buildTemplateMessage(preview, { due_date: ' 3 July ', first_name: 'X' }, 'key');
  expect(message.body).toBe('Hi Amara, expect it on 3 July');
  expect(message.request).toEqual({
    idempotencyKey: 'key',
    templateId: 'template-1',
    projectId: 'project-1',
    appointmentId: 'appointment-1',
    variables: { due_date: '3 July' },
  });
});
