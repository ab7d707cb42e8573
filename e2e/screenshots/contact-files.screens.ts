import { getButton, openApp } from '../support/app';
import { captureScreen } from '../support/capture';
import { chooseImportFile } from '../support/contact-files';
import { expect, test } from '../support/fixtures';
import { holdRequests } from '../support/hold-requests';
import { scrollTo } from '../support/scroll';

const IMPORT_STATUS_URL = /\/contact-imports\/[0-9a-f-]{36}$/;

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
  await scrollTo(page.getByRole('heading', { name: 'Check the columns' }));
  await captureScreen(page, 'import-columns');
  await getButton(page, /^Mobile:/).click();
  await captureScreen(page, 'import-column-target');
  await page.getByRole('radio', { name: 'Phone' }).click();
  const releaseStatus = await holdRequests(page, IMPORT_STATUS_URL);
  await getButton(page, 'Import 4 rows').click();
  await expect(getButton(page, 'Continue in the background')).toBeVisible();
  await captureScreen(page, 'import-running');
  releaseStatus();
  await expect(page.getByRole('heading', { name: 'Import finished' })).toBeVisible();
  await captureScreen(page, 'import-result');
  await scrollTo(page.getByRole('heading', { name: 'Skipped rows' }));
  await captureScreen(page, 'import-refused-rows');
  await getButton(page, 'Import another file').click();
  await scrollTo(page.getByRole('heading', { name: 'Recent imports' }));
  await captureScreen(page, 'import-recent');

  const releaseUpload = await holdRequests(page, '**/contact-imports?fileName=*');
  const fileName = 'Maximiliana-Alexandrina Featherstonehaugh-Cholmondeley and others.vcf';
  await chooseImportFile(page, fileName, Buffer.from(VCARD_LINES.join('\r\n')));
  await captureScreen(page, 'import-uploading');
  releaseUpload();
  await expect(getButton(page, 'Import 1 row')).toBeVisible();
  await captureScreen(page, 'import-preview-vcard');
});

test('stopped import', async ({ page, owner }) => {
  await openApp(page, owner);
  await getButton(page, 'Import from a file').click();
  await chooseImportFile(page, 'clients.csv', Buffer.from(CSV_LINES.join('\n')));
  await getButton(page, 'Import 4 rows').waitFor();
  await page.route(IMPORT_STATUS_URL, async (route) => {
    const response = await route.fetch();
    const json = {
      ...(await response.json()),
      status: 'failed',
      errorCode: 'processing_failed',
      processedCount: 2,
      createdCount: 2,
      refusedCount: 0,
    };
    await route.fulfill({ response, json });
  });
  await getButton(page, 'Import 4 rows').click();
  await expect(page.getByRole('heading', { name: 'The import stopped' })).toBeVisible();
  await captureScreen(page, 'import-stopped');
});
