import type { PaginatedTemplateList } from '@slatebook/contracts';
import { truncate } from 'node:fs/promises';

import { getButton, getTextField } from '../support/app';
import { expect, test } from '../support/fixtures';
import { createTemplate, openTemplates } from '../support/templates';
import { expectVideoToPlay, generateVideo, pickVideo, uploadVideo } from '../support/videos';

test('an owner writes and approves a video template @tablet', async ({ page, owner }) => {
  await openTemplates(page, owner);
  await getButton(page, 'New template').click();
  await getTextField(page, 'Name').fill('Showreel');
  await getTextField(page, 'Message').pressSequentially('Hi !');
  await page.keyboard.press('ArrowLeft');
  await getButton(page, 'Insert First name').click();
  await page.keyboard.type(', welcome');
  await expect(page.getByTestId('template-preview')).toContainText('Hi [First name], welcome!');

  await pickVideo(page, 'Video', await generateVideo());
  await getButton(page, 'Play preview video').click({ timeout: 60_000 });
  await expectVideoToPlay(page);
  await getButton(page, 'Save and approve').click();

  await expect(getButton(page, /^Showreel/)).toContainText('Approved');
  expect((await owner.get<PaginatedTemplateList>('/templates')).results).toMatchObject([
    { body: 'Hi {{first_name}}, welcome!', media: { status: 'ready' } },
  ]);
});

test('a truncated video fails and keeps the rest of the form', async ({ page, owner }) => {
  const filePath = await generateVideo();
  await truncate(filePath, 5000);
  await openTemplates(page, owner);
  await getButton(page, 'New template').click();
  await getTextField(page, 'Name').fill('Showreel');
  await pickVideo(page, 'Video', filePath);

  await expect(page.getByRole('alert')).toContainText('Only part of the video arrived');
  await expect(getTextField(page, 'Name')).toHaveValue('Showreel');
});

test('an owner rejects, duplicates, approves and deletes', async ({ page, owner }) => {
  await createTemplate(owner, { mediaAssetId: (await uploadVideo(owner)).id });
  const approvalCard = page.getByTestId('template-approval');
  await openTemplates(page, owner);
  await getButton(page, /^Wedding showreel/).click();

  await getButton(page, 'Reject').click();
  await getTextField(page, 'What should change?').fill('Too long.');
  await getButton(page, 'Reject template').click();
  await expect(approvalCard).toContainText('Too long.');

  await getButton(page, 'More actions').click();
  await getButton(page, 'Duplicate').click();
  await expect(approvalCard).toContainText('Wedding showreel (copy)');
  await getButton(page, 'Approve').click();
  await expect(approvalCard).toContainText('Approved');

  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog', { name: /^Delete/ }), 'Delete').click();
  await expect(getButton(page, /^Wedding showreel/)).toHaveText([/Rejected/]);
});
