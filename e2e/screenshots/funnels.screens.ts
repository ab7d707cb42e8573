import { getButton, getTextField, openApp, openSection } from '../support/app';
import { captureScreen } from '../support/capture';
import { captureSheet } from '../support/capture-sheet';
import { expect, test } from '../support/fixtures';
import { createFunnel, createOpportunity, openFunnel } from '../support/funnels';

test('funnels', async ({ page, demoOwner }) => {
  await openApp(page, demoOwner);
  await openSection(page, 'Funnels');
  await captureScreen(page, 'funnels-list');
  await getButton(page, /^Weddings.* open · /).click();
  await captureScreen(page, 'funnels-stages');
  await captureSheet(page, 'Funnel actions', 'funnels-menu');
  await captureSheet(page, /^Enquiry form/, 'funnels-form-sheet');
  await getButton(page, 'Actions for Call booked').click();
  await captureScreen(page, 'funnels-stage-menu');
  await getButton(page, 'Remove stage').click();
  await expect(page.getByRole('radio', { name: 'New enquiry' })).toBeVisible();
  await captureScreen(page, 'funnels-stage-target');
  await getButton(page, 'Close').click();
  await getButton(page, /^Rosa Castillo/).click();
  await captureScreen(page, 'funnels-opportunity');
  await captureSheet(page, /^Stage:/, 'funnels-opportunity-stage-sheet');
  await getButton(page, 'Edit opportunity').click();
  await captureScreen(page, 'funnels-opportunity-editor');
});

test('editing and deleting a funnel', async ({ page, demoOwner }) => {
  await openApp(page, demoOwner);
  await openFunnel(page, 'Weddings');
  await getButton(page, 'Funnel actions').click();
  await getButton(page, 'Delete funnel').click();
  await getButton(page, 'Cancel').waitFor();
  await captureScreen(page, 'funnels-delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Funnel actions').click();
  await getButton(page, /^Edit funnel/).click();
  await getButton(page, 'Save funnel').waitFor();
  await captureScreen(page, 'funnels-editor');
});

test('closed opportunities', async ({ page, demoOwner }) => {
  await openApp(page, demoOwner);
  await getButton(page, /^Open value:/).click();
  await captureScreen(page, 'funnels-opportunities-open');
  await openFunnel(page, 'Weddings');
  await page.getByRole('checkbox', { name: 'Won' }).click();
  await getButton(page, /^Isla/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'funnels-stages-won');
  await page.getByRole('checkbox', { name: 'Lost' }).click();
  await getButton(page, /^Callum/).click();
  await captureScreen(page, 'funnels-opportunity-lost');
  await getButton(page.getByTestId('detail-pane'), 'Back').last().click();
  await page.getByRole('checkbox', { name: 'Won' }).click();
  await getButton(page, /^Amara Nwosu/).click();
  await getButton(page, 'Create another project').scrollIntoViewIfNeeded();
  await captureScreen(page, 'funnels-opportunity-won');
});

test('a funnel that fails to load', async ({ page, owner }) => {
  await createFunnel(owner);
  await page.route('**/funnels/*/board*', (route) => route.fulfill({ status: 500, json: {} }));
  await openApp(page, owner);
  await getButton(page, /^Won this month:/).click();
  await captureScreen(page, 'funnels-opportunities-empty');
  await openFunnel(page, 'Weddings');
  await captureScreen(page, 'funnels-error');
});

test('funnels in a new workspace', async ({ page, owner }) => {
  await openApp(page, owner);
  await openSection(page, 'Funnels');
  await captureScreen(page, 'funnels-empty');
  await getButton(page, 'Create a funnel').click();
  await getButton(page, 'Create funnel').click();
  await captureScreen(page, 'funnels-editor-error');
  await getTextField(page, 'Funnel name').fill('Weddings');
  await getButton(page, 'Create funnel').click();
  await getButton(page, /^Weddings.* open · /).click();
  await captureScreen(page, 'funnels-stages-empty');
  await captureSheet(page, 'Add stage', 'funnels-stage-name-sheet');
  await getButton(page, 'Add opportunity').click();
  await getTextField(page, 'Value').fill('12.345');
  await getButton(page, 'Save opportunity').click();
  await captureScreen(page, 'funnels-opportunity-editor-errors');
});

test('long names and large amounts', async ({ page, owner }) => {
  const funnel = await createFunnel(owner, {
    name: 'Destination weddings and multi-day celebrations abroad',
    stageNames: ['Waiting for the venue to confirm the drone permit and the date', 'Quoted'],
  });
  await createOpportunity(
    owner,
    { funnelId: funnel.id, valueMinor: 98_765_432_199 },
    { firstName: 'Maximiliana-Alexandrina', lastName: 'Featherstonehaugh-Cholmondeley' },
  );
  await openApp(page, owner);
  await expect(getButton(page, /^Open value:/)).toBeVisible();
  await captureScreen(page, 'dashboard-long');
  await openSection(page, 'Funnels');
  await captureScreen(page, 'funnels-list-long');
  await getButton(page, /^Destination.* open · /).click();
  await captureScreen(page, 'funnels-stages-long');
  await getButton(page, /^Maximiliana/).click();
  await getButton(page, 'Mark as won').click();
  await expect(getButton(page, 'Not now')).toBeVisible();
  await captureScreen(page, 'funnels-project-offer');
  await getButton(page, 'Not now').click();
  await captureScreen(page, 'funnels-opportunity-won-long');
});

test('public lead form', async ({ page, owner }) => {
  const { formUrl } = await createFunnel(owner);
  await page.goto(formUrl);
  await captureScreen(page, 'lead-form');
  await page.getByLabel('E-mail').fill('rosa@example');
  await getButton(page, 'Send enquiry').click();
  await captureScreen(page, 'lead-form-errors');
  await page.getByLabel('Your name').fill('Rosa Castillo');
  await page.getByLabel('E-mail').fill('rosa@example.com');
  await getButton(page, 'Send enquiry').click();
  await captureScreen(page, 'lead-form-thanks');
  await page.goto(new URL('unknown', formUrl).href);
  await captureScreen(page, 'lead-form-not-found');
});
