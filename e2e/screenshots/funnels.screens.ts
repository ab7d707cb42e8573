import { getButton, getTextField, openApp, openSection } from '../support/app';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { createFunnel, createOpportunity, openFunnel } from '../support/funnels';

test('funnels', async ({ page, demoOwner }) => {
  await openApp(page, demoOwner);
  await openSection(page, 'Funnels');
  await captureScreen(page, 'funnels-list');
  await getButton(page, /^Weddings.* open · /).click();
  await captureScreen(page, 'funnels-stages');
  await getButton(page, 'Funnel actions').click();
  await captureScreen(page, 'funnels-menu');
  await getButton(page, 'Close').click();
  await getButton(page, 'Actions for Call booked').click();
  await captureScreen(page, 'funnels-stage-menu');
  await getButton(page, 'Remove stage').click();
  await expect(page.getByRole('radio', { name: 'New enquiry' })).toBeVisible();
  await captureScreen(page, 'funnels-stage-target');
  await getButton(page, 'Close').click();
  await getButton(page, /^Rosa Castillo/).click();
  await captureScreen(page, 'funnels-opportunity');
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
  await openFunnel(page, 'Destination');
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
