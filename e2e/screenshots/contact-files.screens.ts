import type { Route } from '@playwright/test';

import { getButton, openApp } from '../support/app';
import { captureScreen } from '../support/capture';
import { chooseImportFile } from '../support/contact-files';
import { expect, test } from '../support/fixtures';

const CSV_LINES = [
  'Name,E-mail,Mobile,Where they first heard about the studio,Anniversary,Fax',
  'Rosa Castillo,rosa@example.com,07700 900101,Instagram,01/02/2026,',
  'Marco Testa,marco@example.com,07700 900102,A friend,14/06/2025,',
  'Elif Polat,elif@example,,Wedding fair,,',
  'Jon Hale,,,,,',
];

const VCARD_LINES = [
  'BEGIN:VCARD',
  'VERSION:3.0',
  'N:Featherstonehaugh-Cholmondeley;Maximiliana-Alexandrina;;;',
  'EMAIL:maximiliana-alexandrina.featherstonehaugh@example.com',
  'END:VCARD',
];

test('contact import', async ({ page, owner }) => {
  await owner.post('/custom-fields', { label: 'Anniversary', kind: 'date' });
  await openApp(page, owner);
  await getButton(page, 'Import from a file').click();
  await captureScreen(page, 'import-pick');
  await chooseImportFile(page, 'empty.csv', Buffer.from('\n'));
  await expect(getButton(page, 'Choose another file')).toBeVisible();
  await captureScreen(page, 'import-file-refused');
  await chooseImportFile(page, 'clients.csv', Buffer.from(CSV_LINES.join('\n')));
  await expect(getButton(page, 'Import 4 rows')).toBeVisible();
  await captureScreen(page, 'import-preview');
  await getButton(page, /^Mobile:/).click();
  await captureScreen(page, 'import-column-target');
  await page.getByRole('radio', { name: 'Phone' }).click();
  await getButton(page, 'Import 4 rows').click();
  await expect(page.getByRole('heading', { name: 'Import finished' })).toBeVisible();
  await captureScreen(page, 'import-result');
  await getButton(page, 'Import another file').click();
  await captureScreen(page, 'import-recent');

  const pendingUpload = new Promise<Route>((resolve) =>
    page.route('**/contact-imports?fileName=*', resolve),
  );
  const fileName = 'Maximiliana-Alexandrina Featherstonehaugh-Cholmondeley and others.vcf';
  await chooseImportFile(page, fileName, Buffer.from(VCARD_LINES.join('\r\n')));
  await captureScreen(page, 'import-uploading');
  await (await pendingUpload).continue();
  await expect(getButton(page, 'Import 1 row')).toBeVisible();
  await captureScreen(page, 'import-preview-vcard');
});
