import type { Page } from '@playwright/test';
import type { PaginatedTemplateList } from '@slatebook/contracts';
import { truncate } from 'node:fs/promises';

import type { Account } from '../support/accounts';
import { getButton, getTextField } from '../support/app';
import { expect, test } from '../support/fixtures';
import { createTemplate, openTemplates } from '../support/templates';
import { expectVideoToPlay, generateVideo, pickVideo } from '../support/videos';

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

async function openPendingTemplate(page: Page, owner: Account): Promise<void> {
  await createTemplate(owner);
  await openTemplates(page, owner);
  await getButton(page, /^Wedding showreel/).click();
}

test('a rejected template shows the reason', async ({ page, owner }) => {
  await openPendingTemplate(page, owner);
  await getButton(page, 'Reject').click();
  await getTextField(page, 'What should change?').fill('Too long.');
  await getButton(page, 'Reject template').click();

  await expect(page.getByTestId('template-approval')).toContainText('Too long.');
});

test('Duplicate opens the copy, which Approve then applies to', async ({ page, owner }) => {
  const approvalCard = page.getByTestId('template-approval');
  await openPendingTemplate(page, owner);
  await getButton(page, 'More actions').click();
  await getButton(page, 'Duplicate').click();
  await expect(approvalCard).toContainText('Wedding showreel (copy)');
  await getButton(page, 'Approve').click();

  await expect(approvalCard).toContainText(/\(copy\)Approved/);
});

test('deleting a template returns to the list without it', async ({ page, owner }) => {
  await openPendingTemplate(page, owner);
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog', { name: /^Delete/ }), 'Delete').click();

  await expect(page.getByText('No templates yet')).toBeVisible();
});
