import type { PaginatedWorkflowList } from '@slatebook/contracts';

import { createContact } from '../support/accounts';
import { getButton, getTextField, openApp, selectOption } from '../support/app';
import { expect, test } from '../support/fixtures';
import { createTemplate } from '../support/templates';
import { chooseStepType, openWorkflows, submitStep } from '../support/workflows';

test('an owner extends and saves the Follow-up starting point', async ({ page, owner }) => {
  const template = await createTemplate(owner, { approve: true });
  await openWorkflows(page, owner);
  await getButton(page, 'Start with “Follow-up”').click();
  await chooseStepType(page, 'Wait');
  await getTextField(page, 'How long').fill('3');
  await page.getByRole('tab', { name: 'Hours' }).click();
  await submitStep(page);
  await chooseStepType(page, 'Send a template');
  await selectOption(page, 'Template', template.name);
  await submitStep(page);
  await getButton(page, 'Save workflow').click();

  await expect(getButton(page, /^Follow-up/)).toContainText('5 steps');
  const [workflow] = (await owner.get<PaginatedWorkflowList>('/workflows')).results;
  expect(workflow.steps.slice(3)).toMatchObject([
    { type: 'delay', minutes: 180 },
    { type: 'send_template', templateId: template.id },
  ]);
});

test('a failed run continues on Retry once its value exists', async ({ page, owner }) => {
  const contact = await createContact(owner);
  const template = await createTemplate(owner, { body: 'Hello {{company}}', approve: true });
  await owner.post('/workflows', {
    name: 'Welcome',
    steps: [
      { type: 'send_template', templateId: template.id },
      { type: 'delay', minutes: 60 },
    ],
  });
  const run = page.getByTestId('workflow-run');
  await openApp(page, owner, `slatebook://contacts/${contact.id}`);

  await getButton(page, 'Start a workflow').click();
  await page.getByRole('radio', { name: 'Welcome' }).click();
  await getButton(page, 'Start workflow').click();
  await expect(run).toContainText('The template needs: Company');

  await owner.patch(`/contacts/${contact.id}`, { company: 'Kite' });
  await getButton(page, 'Retry Welcome').click();
  await expect(run).toContainText('Ends:');
});

test('Stop ends a waiting run', async ({ page, owner }) => {
  const contact = await createContact(owner);
  const steps = [{ type: 'delay', minutes: 60 }];
  const { id: workflowId } = await owner.post('/workflows', { name: 'Welcome', steps });
  await owner.post(`/contacts/${contact.id}/workflow-runs`, { workflowId });
  await openApp(page, owner, `slatebook://contacts/${contact.id}`);
  await getButton(page, 'Stop Welcome').click();
  await getButton(page, 'Stop workflow').click();

  await expect(page.getByTestId('workflow-run')).toContainText('Stopped');
});
