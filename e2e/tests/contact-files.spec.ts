import { readFile } from 'node:fs/promises';

import { createContact } from '../support/accounts';
import { getButton, openApp, openSection } from '../support/app';
import { chooseImportFile } from '../support/contact-files';
import { expect, test } from '../support/fixtures';

const CSV_LINES = [
  'Client list 2026',
  'NAME;E-MAIL;Mobile;Works at',
  'Zoë Müller;zoe@example.com;020 7946 0958;=Kite',
  'Amara Nwosu;amara@example.com;;',
  'Jon Hale;;;Hale & Co',
];

test('a CSV is imported with an edited mapping', async ({ page, owner }) => {
  await createContact(owner, { email: 'amara@example.com' });
  await openApp(page, owner);
  await openSection(page, 'Contacts');
  await getButton(page, 'Import and export').click();
  await getButton(page, /^Import contacts/).click();
  await chooseImportFile(page, 'clients.csv', Buffer.from(CSV_LINES.join('\r\n'), 'latin1'));

  await getButton(page, 'Works at: Don’t import').click();
  await page.getByRole('radio', { name: 'Company' }).click();
  await getButton(page, 'Import 3 rows').click();

  await expect(page.getByRole('heading', { name: 'Import finished' })).toBeVisible();
  for (const name of ['Added: 1', 'Existing: 1', 'Skipped: 1']) {
    await expect(page.getByRole('group', { name })).toBeVisible();
  }
  await expect(page.getByText('Row 5 · Jon Hale')).toBeVisible();
  await expect(page.getByText('There’s no e-mail address or phone number.')).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(getButton(page, /^Zoë Müller/)).toBeVisible();
});

test('the export downloads a CSV whose formulas are escaped', async ({ page, owner }) => {
  await createContact(owner, {
    firstName: 'Zoë',
    lastName: 'Müller',
    email: 'zoe@example.com',
    phone: '+442079460958',
    company: '=Kite',
  });
  await openApp(page, owner);
  await openSection(page, 'Contacts');

  const download = page.waitForEvent('download');
  await getButton(page, 'Import and export').click();
  await getButton(page, /^Export contacts/).click();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toContain(`"Zoë","Müller","zoe@example.com","'+442079460958","'=Kite"`);
});
