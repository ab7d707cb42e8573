import type { Page } from '@playwright/test';

import { createContact, createMember } from '../support/accounts';
import { getButton, getTextField, openApp, openSection } from '../support/app';
import { captureScreen } from '../support/capture';
import { buildContactLink, openContactTab } from '../support/contacts';
import { test } from '../support/fixtures';
import { holdRequests } from '../support/hold-requests';
import { LARGE_AMOUNT_MINOR } from '../support/large-amount';
import { LONG_BUSINESS_NAME, LONG_CONTACT_NAME } from '../support/long-text';
import { scrollTo } from '../support/scroll';

function closeSheet(page: Page): Promise<void> {
  return getButton(page.getByRole('dialog'), 'Close').click();
}

async function showTab(page: Page, name: string | RegExp): Promise<void> {
  await openContactTab(page, name);
  await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'hidden' });
  await scrollTo(page.getByRole('tablist', { name: 'Contact details' }));
}

test('list', async ({ page, demoOwner }) => {
  await openApp(page, demoOwner);
  await openSection(page, 'Contacts');
  await captureScreen(page, 'contacts-list');
  await getButton(page, 'Import and export').click();
  await captureScreen(page, 'contacts-files-menu');
  await closeSheet(page);
  await getButton(page, 'Tag').click();
  await captureScreen(page, 'contacts-tag-filter');
  await closeSheet(page);
  await getButton(page, 'Owner').click();
  await captureScreen(page, 'contacts-owner-filter');
  await page.getByRole('radio', { name: 'Maya Osei' }).click();
  await page.getByPlaceholder('Name, phone or e-mail').fill('zzz');
  await page.getByText('Search results').waitFor();
  await captureScreen(page, 'contacts-no-results');
});

test('list while loading, failed and offline', async ({ page, context, demoOwner }) => {
  const isListUrl = (url: URL) => url.pathname === '/contacts';
  const releaseResponses = await holdRequests(page, isListUrl, (route) =>
    route.fulfill({ status: 500, json: {} }),
  );
  await openApp(page, demoOwner);
  await openSection(page, 'Contacts');
  await captureScreen(page, 'contacts-loading', { isLoading: true });
  releaseResponses();
  await captureScreen(page, 'contacts-error');
  await page.unroute(isListUrl);
  await getButton(page, 'Retry').click();
  await getButton(page, /^Amara Nwosu/).waitFor();
  await context.setOffline(true);
  await captureScreen(page, 'contacts-offline');
});

test('details', async ({ page, demoOwner }) => {
  await openApp(page, demoOwner);
  await openSection(page, 'Contacts');
  await getButton(page, /^Amara Nwosu/).click();
  await captureScreen(page, 'contacts-overview');
  await scrollTo(page.getByText('Added', { exact: true }), 'center');
  await captureScreen(page, 'contacts-overview-fields');
  await showTab(page, 'Projects');
  await captureScreen(page, 'contacts-projects');
  await showTab(page, /^(Appointments|Bookings)$/);
  await captureScreen(page, 'contacts-appointments');
  await showTab(page, 'Activity');
  await captureScreen(page, 'contacts-activity');
  await getButton(page, 'Add note').click();
  await captureScreen(page, 'contacts-note');
  await closeSheet(page);
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'contacts-menu');
  await getButton(page, 'Delete contact').click();
  await getButton(page, 'Cancel').waitFor();
  await captureScreen(page, 'contacts-delete');
});

test('editor', async ({ page, demoOwner }) => {
  await openApp(page, demoOwner);
  await openSection(page, 'Contacts');
  await getButton(page, 'Add contact').click();
  await getButton(page, 'Save contact').click();
  await captureScreen(page, 'contacts-editor-errors');
  await getTextField(page, 'First name').fill('Tunde');
  await getTextField(page, 'Phone').fill('07700 900123');
  await getButton(page, /^View /).waitFor();
  await captureScreen(page, 'contacts-editor');
  await getButton(page, /^Add tag/)
    .first()
    .click();
  await scrollTo(page.getByText('Tags', { exact: true }));
  await captureScreen(page, 'contacts-editor-tags');
  await scrollTo(page.getByRole('heading', { name: 'More details' }));
  await captureScreen(page, 'contacts-editor-custom-fields');
});

test('picker', async ({ page, demoOwner }) => {
  await openApp(page, demoOwner);
  await openSection(page, 'Contacts');
  await getButton(page, /^Amara Nwosu/).click();
  await getButton(page, 'Book').click();
  await getButton(page, /^(Contact|Client): /).click();
  await captureScreen(page, 'contacts-picker');
  await getButton(page, 'New contact').click();
  await captureScreen(page, 'contacts-picker-create');
});

test('empty list, then long values', async ({ page, owner }) => {
  await openApp(page, owner);
  await openSection(page, 'Contacts');
  await captureScreen(page, 'contacts-empty');
  const field = await owner.post('/custom-fields', {
    label: 'Where they first heard about the studio',
    kind: 'text',
  });
  const contact = await createContact(owner, {
    ...LONG_CONTACT_NAME,
    company: 'The International Association of Extraordinarily Long Company Names Limited',
    email: 'maximiliana.alexandrina.featherstonehaugh@international-association.example',
    phone: '+447700900123',
    tags: ['destination wedding in the far north of Scotland', 'referral', 'drone'],
    customValues: { [field.id]: 'A colleague at the Worcestershire wedding fair last spring' },
  });
  await getButton(page, /^Maximiliana/).waitFor();
  await captureScreen(page, 'contacts-long-list');
  await getButton(page, /^Maximiliana/).click();
  await captureScreen(page, 'contacts-long');
  await showTab(page, 'Overview');
  await captureScreen(page, 'contacts-long-overview');
  await showTab(page, 'Activity');
  await captureScreen(page, 'contacts-activity-empty');
  await owner.post('/projects', {
    contactId: contact.id,
    title: LONG_BUSINESS_NAME,
    valueMinor: LARGE_AMOUNT_MINOR,
  });
  await showTab(page, 'Projects');
  await captureScreen(page, 'contacts-long-projects');
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete contact').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Undo').waitFor();
  await captureScreen(page, 'contacts-undo');
});

test('denied contact', async ({ page, owner }) => {
  const contact = await createContact(owner, { ownerId: owner.memberId });
  const member = await createMember(owner, 'Ana Silva', ['contacts.assigned']);
  await openApp(page, member, buildContactLink(owner, contact.id));
  await page.getByText('You don’t have access to this').waitFor();
  await captureScreen(page, 'contacts-denied');
});

test('note menu', async ({ page, owner }) => {
  const contact = await createContact(owner);
  await owner.post(`/contacts/${contact.id}/notes`, { body: 'No drone after six.' });
  await openApp(page, owner, buildContactLink(owner, contact.id));
  await showTab(page, 'Activity');
  await getButton(page, 'Note actions').click();
  await captureScreen(page, 'contacts-note-menu');
  await getButton(page, 'Delete note').click();
  await getButton(page, 'Cancel').waitFor();
  await captureScreen(page, 'contacts-note-delete');
});
