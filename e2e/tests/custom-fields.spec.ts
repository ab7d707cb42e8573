import type { Contact, PaginatedCustomFieldList } from '@slatebook/contracts';

import { createContact } from '../support/accounts';
import { getButton, getTextField, openApp, openSection, selectOption } from '../support/app';
import { expect, test } from '../support/fixtures';

test('a custom field is created, renamed, reordered and removed', async ({ page, owner }) => {
  const listFields = async () =>
    (await owner.get<PaginatedCustomFieldList>('/custom-fields')).results;
  const listLabels = async () => (await listFields()).map(({ label }) => label);
  await owner.post('/custom-fields', { label: 'Venue', kind: 'text' });
  await openApp(page, owner);
  await openSection(page, 'Settings');
  await getButton(page, /^Custom fields/).click();

  await getButton(page, 'Add field').click();
  await getTextField(page, 'Name').fill('Package');
  await selectOption(page, 'Kind', 'Choice');
  await getTextField(page, 'Option 1').fill('Half day');
  await getButton(page, 'Save field').click();
  await expect.poll(listLabels).toEqual(['Venue', 'Package']);

  const fieldId = (await listFields())[1].id;
  const contact = await createContact(owner, { customValues: { [fieldId]: 'Half day' } });
  await getButton(page, /^Package/).click();
  await getTextField(page, 'Option 1').fill('Highlights');
  await getButton(page, 'Save field').click();
  await expect
    .poll(() => owner.get<Contact>(`/contacts/${contact.id}`))
    .toMatchObject({ customValues: { [fieldId]: 'Highlights' } });

  await getButton(page, 'Actions for Package').click();
  await getButton(page, 'Move up').click();
  await expect.poll(listLabels).toEqual(['Package', 'Venue']);

  await getButton(page, 'Actions for Package').click();
  await getButton(page, 'Remove').click();
  await expect(page.getByText('It will be cleared from 1 contact.')).toBeVisible();
  await getButton(page, 'Remove').click();
  await expect.poll(listLabels).toEqual(['Venue']);
});
