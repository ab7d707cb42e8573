import { createContact } from '../support/accounts';
import { getButton, getTextField, openApp, selectOption } from '../support/app';
import { captureScreen } from '../support/capture';
import { captureListStates } from '../support/capture-list-states';
import { expect, test } from '../support/fixtures';
import { LONG_TEMPLATE_NAME, UNBROKEN_TEXT } from '../support/long-text';
import { createTemplate } from '../support/templates';
import { chooseStepType, openWorkflows, submitStep } from '../support/workflows';

test('workflows', async ({ page, demoOwner }) => {
  await openWorkflows(page, demoOwner);
  await captureScreen(page, 'workflows-list');
  await getButton(page, /^Follow-up/).click();
  await captureScreen(page, 'workflows-editor');
  await chooseStepType(page, 'Wait');
  await captureScreen(page, 'workflows-step-wait');
  await submitStep(page);
  await chooseStepType(page, 'Send a template');
  await selectOption(page, 'Template', 'Summer offer');
  await captureScreen(page, 'workflows-step-template');
  await submitStep(page);
  await chooseStepType(page, 'Notify someone');
  await captureScreen(page, 'workflows-step-notify');
  await submitStep(page);
  await chooseStepType(page, 'Assign an owner');
  await getButton(page, 'Add step').click();
  await captureScreen(page, 'workflows-step-assign-error');
  await selectOption(page, 'New owner', 'Maya');
  await captureScreen(page, 'workflows-step-assign');
  await submitStep(page);
  await chooseStepType(page, 'Add a tag');
  await captureScreen(page, 'workflows-step-tag');
  await getTextField(page, 'Tag').fill(UNBROKEN_TEXT);
  await submitStep(page);
  await getButton(page, 'Add a step').scrollIntoViewIfNeeded();
  await captureScreen(page, 'workflows-editor-long');
  await getButton(page, 'Add a step').click();
  await captureScreen(page, 'workflows-step-types');
});

test('no workflows', async ({ page, owner }) => {
  await openWorkflows(page, owner);
  await captureScreen(page, 'workflows-empty');
  await getButton(page, 'Build my own').click();
  await getButton(page, 'Save workflow').click();
  await captureScreen(page, 'workflows-editor-errors');
  await getButton(page, 'Add a step').click();
  await getButton(page, /^Send a template/).click();
  await expect(getButton(page, 'New template')).toBeVisible();
  await captureScreen(page, 'workflows-step-no-templates');
  await getButton(page, 'New template').click();
  await expect(getTextField(page, 'Message')).toBeVisible();
  await captureScreen(page, 'workflows-new-template');
  await getButton(page, /^(Back|Close)$/)
    .last()
    .click();
  await expect(getTextField(page, 'Message')).toBeHidden();
  await getButton(page, /^Starts:/).click();
  await captureScreen(page, 'workflows-triggers');
});

test('workflow list while loading and failed', async ({ page, owner }) => {
  await captureListStates(page, 'workflows', () => openWorkflows(page, owner));
});

test('no workflow to start', async ({ page, owner }) => {
  await openApp(page, owner, `slatebook://contacts/${(await createContact(owner)).id}`);
  await getButton(page, 'Start a workflow').click();
  await captureScreen(page, 'workflows-start-empty');
});

test('workflow runs', async ({ page, owner }) => {
  const contact = await createContact(owner);
  const template = await createTemplate(owner, { body: 'See you {{shoot_date}}', approve: true });
  const tagStep = { type: 'add_tag', tag: 'wedding' };
  const notifyStep = { type: 'notify_member', memberId: null };
  const stepsByName = {
    'Tag as a wedding': [tagStep],
    'Follow-up': [tagStep, { type: 'delay', minutes: 2880 }, notifyStep],
    'Welcome a couple who booked a three-day destination wedding': [
      { type: 'send_template', templateId: template.id },
      notifyStep,
    ],
  };
  for (const [name, steps] of Object.entries(stepsByName)) {
    const { id } = await owner.post('/workflows', { name, steps });
    await owner.post(`/contacts/${contact.id}/workflow-runs`, { workflowId: id });
  }
  await openApp(page, owner, `slatebook://contacts/${contact.id}`);
  await expect(getButton(page, /^Retry Welcome/)).toBeVisible();
  await getButton(page, 'Start a workflow').evaluate((button) => button.scrollIntoView());
  await captureScreen(page, 'workflows-runs');
  await getButton(page, 'Start a workflow').click();
  await page.getByRole('radio', { name: 'Welcome' }).click();
  await captureScreen(page, 'workflows-start');
});

test('workflows with long names and problems', async ({ page, owner }) => {
  const { id: templateId } = await createTemplate(owner, { name: LONG_TEMPLATE_NAME });
  const steps = [{ type: 'send_template', templateId }];
  await owner.post('/workflows', { name: LONG_TEMPLATE_NAME, steps });
  await owner.post('/workflows', { name: UNBROKEN_TEXT, trigger: 'appointment_booked', steps: [] });
  await openWorkflows(page, owner);
  await captureScreen(page, 'workflows-list-long');
});
