import type { Locator, Page } from '@playwright/test';

import { createContact, createMember, type Account } from '../../support/accounts';
import { getButton, getTextField, openApp, openSection } from '../../support/app';
import { expect, test } from '../../support/fixtures';
import {
  addVirtualAuthenticator,
  confirmDialog,
  openMore,
  openSetting,
  readStoredCache,
  restartOffline,
  signInWithCode,
} from '../../support/team';

async function signOutAndUsePasskey(page: Page): Promise<void> {
  await getButton(page, 'Sign out').click();
  await confirmDialog(page, 'Sign out');
  await getButton(page, 'Use a passkey').click();
}

/** Caches a list that holds Amara Nwosu, then restarts the app offline and opens that list. */
async function openCachedContactsOffline(page: Page, owner: Account): Promise<void> {
  await createContact(owner);
  await openApp(page, owner);
  await openSection(page, 'Contacts');
  await expect.poll(() => readStoredCache(page)).toContain('Amara Nwosu');
  await restartOffline(page);
  await openSection(page, 'Contacts');
}

function getOfflineBanner(page: Page): Locator {
  return page.getByRole('status').filter({ hasText: 'Offline' });
}

test('a passkey added after a code sign-in signs in', async ({ page, owner }) => {
  await addVirtualAuthenticator(page);
  await openApp(page);
  await signInWithCode(page, owner.email);
  await getButton(page.getByTestId('passkey-offer'), 'Add a passkey').click();
  await expect(page.getByText('Passkey added.')).toBeVisible();

  await openSection(page, 'Settings');
  await signOutAndUsePasskey(page);

  await openSetting(page, 'Passkeys');
  await expect(page.getByText(/^Last used/)).toBeVisible();
});

test('a removed passkey no longer signs in', async ({ page, owner }) => {
  await addVirtualAuthenticator(page);
  await openApp(page, owner);
  await openSetting(page, 'Passkeys');
  await getButton(page, 'Add a passkey').click();
  await getButton(page, 'Remove Browser preview').click();
  await confirmDialog(page, 'Remove');
  await expect(page.getByText('No passkeys yet')).toBeVisible();

  await getButton(page.getByTestId('detail-pane'), 'Back').click();
  await signOutAndUsePasskey(page);

  await expect(page.getByRole('alert')).toContainText('That passkey has been removed.');
});

test('an offline cold start shows the last data, read-only', async ({ page, owner }) => {
  await openCachedContactsOffline(page, owner);

  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(getButton(page, /Amara Nwosu/)).toBeVisible();
  await expect(getButton(page, 'Add contact')).toBeDisabled();
});

test('an app started offline recovers on reconnect', async ({ page, owner }) => {
  await openCachedContactsOffline(page, owner);
  await getOfflineBanner(page).waitFor();
  await createContact(owner, { firstName: 'Tom', lastName: 'Hale' });

  await page.context().setOffline(false);

  await expect(getButton(page, /Tom Hale/)).toBeVisible();
  await expect(getOfflineBanner(page)).toHaveCount(0);
  await expect(getButton(page, 'Add contact')).toBeEnabled();
  // Only the socket can announce this one.
  await createContact(owner, { firstName: 'Lena', lastName: 'Park' });
  await expect(getButton(page, /Lena Park/)).toBeVisible();
});

test('a new lead shows a badge and a banner that opens the contact', async ({ page, owner }) => {
  const member = await createMember(owner, 'Ana Silva', ['contacts.all']);
  await createContact(member, { firstName: 'Tom', lastName: 'Hale', type: 'lead' });
  await openApp(page, owner);
  await expect(getButton(page, 'Notifications, 1 unread')).toBeVisible();

  const contact = await createContact(member, { type: 'lead' });
  await getButton(page.getByTestId('notification-banner'), /New lead: Amara Nwosu/).click();

  await expect(page.getByText(contact.email).first()).toBeVisible();
  await openSection(page, 'Dashboard');
  await expect(getButton(page, 'Notifications, 1 unread')).toBeVisible();
});

test('a sole owner confirms each workspace before the account is deleted @tablet', async ({
  page,
  owner,
}) => {
  await openApp(page, owner);
  await openMore(page);
  await getButton(page, 'Create a workspace').click();
  await getTextField(page, 'Business name').fill('Second Unit');
  await getButton(page, 'Create workspace').click();
  await expect(getButton(page, 'Add your first contact')).toBeVisible();

  await openSetting(page, 'Delete account');
  await page.getByRole('switch', { name: 'Delete Northlight Films' }).click();
  await expect(getButton(page, 'Delete my account')).toBeDisabled();
  await page.getByRole('switch', { name: 'Delete Second Unit' }).click();
  await getButton(page, 'Delete my account').click();
  await confirmDialog(page, 'Delete for good');

  await expect(getButton(page, 'E-mail me a code')).toBeVisible();
  await expect(owner.get('/me')).rejects.toThrow('401');
});
