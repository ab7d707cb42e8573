import type { Contact } from '@slatebook/contracts';

import { createContact } from '../support/accounts';
import { getButton, getTextField, openApp } from '../support/app';
import { expect, test } from '../support/fixtures';
import { openSetting } from '../support/team';

test('renaming an option renames the value of each contact', async ({ page, owner }) => {
  const field = await owner.post('/custom-fields', {
    label: 'Package',
    kind: 'select',
    options: ['Half day'],
  });
  const contact = await createContact(owner, { customValues: { [field.id]: 'Half day' } });
  await openApp(page, owner);
  await openSetting(page, 'Custom fields');

  await getButton(page, /^Package/).click();
  await getTextField(page, 'Option 1').fill('Highlights');
  await getButton(page, 'Save field').click();

  await expect
    .poll(() => owner.get<Contact>(`/contacts/${contact.id}`))
    .toMatchObject({ customValues: { [field.id]: 'Highlights' } });
});
