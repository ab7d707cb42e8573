import type { PaginatedContactList } from '@slatebook/contracts';

import { createContact } from '../support/accounts';
import { getButton, getTextField, openApp, openSection } from '../support/app';
import { expect, test } from '../support/fixtures';

test('acceptance 2: a contact without an address is refused @tablet', async ({ page, owner }) => {
  await openApp(page, owner);
  await openSection(page, 'Contacts');
  await getButton(page, 'Add contact').click();
  await getTextField(page, 'First name').fill('Mia');
  await getButton(page, 'Save contact').click();

  await expect(page.getByText('Add an e-mail address or a phone number.')).toBeVisible();
  expect((await owner.get<PaginatedContactList>('/contacts')).results).toEqual([]);
});

test('a contact from another device appears live', async ({ page, owner }) => {
  await openApp(page, owner);
  await openSection(page, 'Contacts');
  await expect(page.getByText('No contacts yet')).toBeVisible();
  await createContact(owner);
  await expect(getButton(page, /Amara Nwosu/)).toBeVisible();
});
