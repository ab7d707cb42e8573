import type { Page } from '@playwright/test';
import type { Funnel } from '@slatebook/contracts';

import { createContact, createMember, type Account } from '../support/accounts';
import { getButton, getTextField, openApp, openSection, selectOption } from '../support/app';
import { expect, test } from '../support/fixtures';
import { createFunnel, createOpportunity, openFunnel } from '../support/funnels';
import { getCenter, TouchPointer } from '../support/touch';

const DRAGGED_BORDER_COLOR = 'rgb(22, 104, 199)';

function getStageHeadings(page: Page) {
  return page.getByTestId('stage').getByRole('heading');
}

async function fetchStageNames(account: Account, funnelId: string): Promise<string[]> {
  const { stages } = await account.get<Funnel>(`/funnels/${funnelId}`);
  return stages.map((stage) => stage.name);
}

test('a form submission becomes a lead, a win, a project and dashboard figures @tablet', async ({
  page,
  context,
  owner,
  openDevice,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, owner);
  await openSection(page, 'Funnels');
  await getButton(page, 'Create a funnel').click();
  await getTextField(page, 'Funnel name').fill('Weddings');
  await getButton(page, 'Create funnel').click();
  await getButton(page, /^Weddings/).click();
  await getButton(page, 'Copy link').click();

  const clientPage = await openDevice();
  await clientPage.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await clientPage.getByLabel('Your name').fill('Rosa Castillo');
  await clientPage.getByLabel('E-mail').fill('rosa@example.com');
  await clientPage.getByLabel('Event date').fill('2040-06-16');
  await clientPage.getByLabel('What would you like filmed?').fill('A wedding with 90 guests');
  await getButton(clientPage, 'Send enquiry').click();
  await expect(clientPage.getByRole('heading', { name: 'Thank you' })).toBeVisible();

  await getButton(page, /^Rosa Castillo.*From the form/).click();
  await getButton(page, 'Edit opportunity').click();
  await getTextField(page, 'Value').fill('3,200');
  await getButton(page, 'Save opportunity').click();
  await expect(getButton(page, 'Save opportunity')).toBeHidden();
  await selectOption(page, 'Stage', 'Proposal sent');
  await expect(getButton(page, 'Stage: Proposal sent')).toBeVisible();
  await getButton(page, 'Mark as won').click();
  await getButton(page.getByRole('dialog'), 'Create project').click();
  await expect(getTextField(page, 'Title')).toHaveValue('Rosa Castillo – Weddings');
  await getButton(page, 'Save project').click();
  await expect(getButton(page, 'Save project')).toBeHidden();

  await openSection(page, 'Dashboard');
  await expect(getButton(page, 'New leads, 7 days: 1')).toBeVisible();
  await expect(getButton(page, 'Open value: £0, 0 opportunities')).toBeVisible();
  await expect(page.getByTestId('project-count-booked')).toHaveText('1');
  await getButton(page, 'Won this month: £3,200, 1 opportunity').click();
  await expect(page.getByText('1 opportunity · £3,200')).toBeVisible();
  expect(await owner.get('/projects')).toMatchObject({
    results: [{ contactName: 'Rosa Castillo', valueMinor: 320000, shootDate: '2040-06-16' }],
  });
});

test('dragging a stage by touch saves the new order', async ({ page, owner }) => {
  const funnel = await createFunnel(owner);
  await openApp(page, owner);
  await openFunnel(page, 'Weddings');
  const handles = page.getByTestId('stage-drag-handle');
  // Hovering waits until the screen's transition has ended.
  await handles.first().hover();
  const destination = await getCenter(handles.nth(1));

  const pointer = await TouchPointer.pressAt(page, await getCenter(handles.first()));
  await expect(page.getByTestId('stage').first()).toHaveCSS('border-color', DRAGGED_BORDER_COLOR);
  await pointer.moveTo(destination);
  await pointer.release();

  const expectedNames = ['Call booked', 'New enquiry', 'Proposal sent'];
  await expect(getStageHeadings(page)).toHaveText(expectedNames);
  await expect.poll(() => fetchStageNames(owner, funnel.id)).toEqual(expectedNames);
});

test('removing a stage that holds only a lost opportunity asks where to move it', async ({
  page,
  owner,
}) => {
  const funnel = await createFunnel(owner);
  const opportunity = await createOpportunity(owner, { funnelId: funnel.id });
  await owner.post(`/opportunities/${opportunity.id}/lose`);
  await openApp(page, owner);
  await openFunnel(page, 'Weddings');

  await getButton(page, 'Actions for New enquiry').click();
  await getButton(page, 'Remove stage').click();
  await getButton(page, 'Remove').click();
  await page.getByRole('radio', { name: 'Proposal sent' }).click();

  await expect(getStageHeadings(page)).toHaveText(['Call booked', 'Proposal sent']);
  await page.getByRole('checkbox', { name: 'Lost' }).click();
  await expect(page.getByTestId('stage').last()).toContainText('Amara Nwosu');
});

test('a member’s open value and its list hold only their contacts', async ({ page, owner }) => {
  const ana = await createMember(owner, 'Ana Silva', ['contacts.assigned', 'funnels']);
  const { id: funnelId } = await createFunnel(owner);
  await createOpportunity(owner, { funnelId, valueMinor: 450000 }, { firstName: 'Bea' });
  await createOpportunity(ana, { funnelId, valueMinor: 120000 });
  await openApp(page, ana);

  await getButton(page, 'Open value: £1,200, 1 opportunity').click();

  await expect(getButton(page, /Nwosu/)).toHaveText([/Amara Nwosu.*£1,200/]);
});

test('the new leads figure opens the leads that it counts', async ({ page, owner }) => {
  await createContact(owner, { firstName: 'Lena', type: 'lead' });
  await createContact(owner, { type: 'client' });
  await openApp(page, owner);
  await getButton(page, 'New leads, 7 days: 1').click();
  await expect(getButton(page, /^(Lena|Amara) Nwosu/)).toHaveText([/Lena Nwosu/]);
});
