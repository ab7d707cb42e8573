import type { Route } from '@playwright/test';

import { createMember } from '../support/accounts';
import { getButton, getTextField } from '../support/app';
import { captureScreen } from '../support/capture';
import { captureListStates } from '../support/capture-list-states';
import { expect, test } from '../support/fixtures';
import { holdRequests } from '../support/hold-requests';
import { LONG_TEMPLATE_NAME, UNBROKEN_TEXT } from '../support/long-text';
import { createTemplate, openTemplates } from '../support/templates';
import { generateVideo, MEGABYTE, pickVideo } from '../support/videos';

test('templates', async ({ page, demoOwner }) => {
  await openTemplates(page, demoOwner);
  await captureScreen(page, 'templates-list');
  await getButton(page, /^Summer offer/).click();
  await captureScreen(page, 'templates-pending');
  await getButton(page, 'Reject').click();
  await captureScreen(page, 'templates-reject');
  await getButton(page.getByRole('dialog'), 'Close').click();
  await page.route('**/media/files/**/*.mp4*', (route) => route.abort());
  await getButton(page, 'Play preview video').click();
  await expect(page.getByText('This video won’t play right now.')).toBeVisible();
  await captureScreen(page, 'templates-player-error');
  await getButton(page, 'Edit template').click();
  await captureScreen(page, 'templates-editor');
  await page.getByRole('switch').scrollIntoViewIfNeeded();
  await captureScreen(page, 'templates-editor-video');
});

test('template states', async ({ page, owner }) => {
  await openTemplates(page, owner);
  await captureScreen(page, 'templates-empty');
  const { id } = await createTemplate(owner, {
    channel: 'email',
    name: LONG_TEMPLATE_NAME,
    body: 'Dear {{full_name}},\n\nWe will see you on {{appointment_time}}.\n\n{{sender_name}}',
  });
  await owner.post(`/templates/${id}/reject`, { reason: 'Mention the travel costs as well.' });
  const approved = await createTemplate(owner, {
    approve: true,
    name: UNBROKEN_TEXT,
    body: UNBROKEN_TEXT,
  });
  const steps = [{ type: 'send_template', templateId: approved.id }];
  await owner.post('/workflows', { name: 'Welcome', steps });
  await expect(getButton(page, /^Llanfair/)).toBeVisible();
  await captureScreen(page, 'templates-list-long');
  await getButton(page, /^Thank you/).click();
  await captureScreen(page, 'templates-rejected');
  await getButton(page, 'Back').click();
  await getButton(page, /^Llanfair/).click();
  await captureScreen(page, 'templates-approved');
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'templates-menu');
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'templates-delete');
});

test('template list while loading and failed', async ({ page, owner }) => {
  await captureListStates(page, 'templates', () => openTemplates(page, owner));
});

test('a template as a member sees it', async ({ page, owner }) => {
  await createTemplate(owner);
  await openTemplates(page, await createMember(owner, 'Ana Silva', ['settings']));
  await getButton(page, /^Wedding showreel/).click();
  await captureScreen(page, 'templates-member');
  await getButton(page, 'Edit template').click();
  await getButton(page, 'Video: Add a video').evaluate((button) => button.scrollIntoView());
  await captureScreen(page, 'templates-member-editor');
});

test('upload states', async ({ page, owner }) => {
  const captureVideoField = async (name: string) => {
    await page.getByRole('switch').scrollIntoViewIfNeeded();
    await captureScreen(page, name);
  };
  await openTemplates(page, owner);
  await getButton(page, 'New template').click();
  await getTextField(page, 'Message').fill('It costs {{price}}');
  await getButton(page, 'Save and approve').click();
  await captureScreen(page, 'templates-editor-errors');

  const pendingUpload = new Promise<Route>((resolve) => page.route('**/media/*/upload*', resolve));
  await pickVideo(page, 'Video', await generateVideo(2 * MEGABYTE, `${UNBROKEN_TEXT}.mp4`));
  await captureVideoField('upload-progress');
  await (await pendingUpload).abort();
  await expect(page.getByText('Upload failed')).toBeVisible();
  await captureVideoField('upload-failed');

  await page.unroute('**/media/*/upload*');
  await holdRequests(page, /\/media\/[0-9a-f-]{36}$/);
  await getButton(page, 'Retry').click();
  await expect(page.getByText(/^Uploaded/)).toBeVisible();
  await captureVideoField('upload-processing');

  await getButton(page, 'Cancel upload').click();
  await page.evaluate(() => localStorage.setItem('preview:library', 'denied'));
  await getButton(page, 'Video: Add a video').click();
  await captureVideoField('upload-denied');
});
