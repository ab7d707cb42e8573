import type { Page } from '@playwright/test';

import { createContact } from '../support/accounts';
import { getButton, getTextField, openApp, openSection } from '../support/app';
import { captureScreen } from '../support/capture';
import { openContactTab } from '../support/contacts';
import { test } from '../support/fixtures';

async function openCustomFields(page: Page): Promise<void> {
  await openSection(page, 'Settings');
  await getButton(page, /^Custom fields/).click();
}

test('list and details', async ({ page, demoOwner }) => {
  await openApp(page, demoOwner);
  await openSection(page, 'Contacts');
  await captureScreen(page, 'contacts-list');
  await getButton(page, 'Tag').click();
  await captureScreen(page, 'contacts-tag-filter');
  await getButton(page, 'Close').click();
  await getButton(page, /^Amara Nwosu/).click();
  await captureScreen(page, 'contacts-overview');
  await page
    .getByText('Added', { exact: true })
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'contacts-overview-fields');
  for (const tab of ['Projects', 'Appointments', 'Activity']) {
    await openContactTab(page, tab);
    await captureScreen(page, `contacts-${tab.toLowerCase()}`);
  }
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete contact').click();
  await getButton(page, 'Cancel').waitFor();
  await captureScreen(page, 'contacts-delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Call').click();
  await page.getByRole('radio', { name: 'No answer' }).click();
  await captureScreen(page, 'contacts-call');
});

test('editors', async ({ page, demoOwner }) => {
  await openApp(page, demoOwner);
  await openSection(page, 'Contacts');
  await getButton(page, 'Add contact').click();
  await getButton(page, 'Save contact').click();
  await captureScreen(page, 'contacts-editor-errors');
  await getTextField(page, 'First name').fill('Tunde');
  await getTextField(page, 'Phone').fill('07700 900123');
  await getButton(page, /^Add tag/)
    .first()
    .click();
  await captureScreen(page, 'contacts-editor');
  await getButton(page, /^Package:/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'contacts-editor-custom-fields');

  await openApp(page);
  await openCustomFields(page);
  await captureScreen(page, 'custom-fields-list');
  await getButton(page, /^Package/).click();
  await captureScreen(page, 'custom-fields-editor');
});

test('empty, long, offline and refused', async ({ page, context, owner }) => {
  await openApp(page, owner);
  await openCustomFields(page);
  await captureScreen(page, 'custom-fields-empty');
  await openSection(page, 'Contacts');
  await captureScreen(page, 'contacts-empty');
  const contact = await createContact(owner, {
    firstName: 'Maximiliana-Alexandrina',
    lastName: 'Featherstonehaugh-Cholmondeley of Worcestershire',
    company: 'The International Association of Extraordinarily Long Company Names Limited',
    email: 'maximiliana.alexandrina.featherstonehaugh@international-association.example',
    phone: '+447700900123',
    tags: ['destination wedding in the far north of Scotland', 'referral', 'drone'],
  });
  await getButton(page, /^Maximiliana/).click();
  await captureScreen(page, 'contacts-long');
  await openContactTab(page, 'Activity');
  await captureScreen(page, 'contacts-activity-empty');

  await context.setOffline(true);
  await getButton(page, 'Call').click();
  await page.getByRole('radio', { name: 'Connected' }).click();
  await getTextField(page, 'Notes').fill('Wants the quote by Friday.');
  await getButton(page, 'Log call').click();
  await page
    .getByText('Pending')
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await page.getByText(/^Call saved/).waitFor({ state: 'hidden' });
  await captureScreen(page, 'contacts-call-pending');
  await owner.send('DELETE', `/contacts/${contact.id}`);
  await context.setOffline(false);
  await getButton(page, 'Copy notes').waitFor();
  await captureScreen(page, 'contacts-call-refused');
});
