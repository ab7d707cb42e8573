import type { Route } from '@playwright/test';

import { e2eStack } from '../../dev/scripts/environment';
import { createContact, createOwner } from '../support/accounts';
import { getButton, getTextField } from '../support/app';
import { captureScreen } from '../support/capture';
import {
  createConversation,
  getChatUrl,
  postClientReply,
  sendVideoTemplate,
} from '../support/conversations';
import { expect, test } from '../support/fixtures';
import { waitForEmail } from '../support/inbox';
import { LONG_BUSINESS_NAME, UNBROKEN_TEXT } from '../support/long-text';
import { expectVideoToPlay } from '../support/videos';

test('chat page', async ({ page, owner }) => {
  const conversationId = await createConversation(owner, (await createContact(owner)).id);
  const chatUrl = await getChatUrl(owner, conversationId);
  await sendVideoTemplate(owner, conversationId, 'chat');
  await postClientReply(chatUrl, 'That’s beautiful. Are you free on 26 June?');
  await page.goto(chatUrl);
  await expect(getButton(page, /^Play video/)).toBeVisible();
  await captureScreen(page, 'client-chat-page');
  await owner.post(`/conversations/${conversationId}/chat-link/reset`);
  await expect(page.getByText('This link no longer works')).toBeVisible();
  await captureScreen(page, 'client-chat-revoked');
});

test('chat page while loading, empty and offline', async ({ page }) => {
  const owner = await createOwner({ name: LONG_BUSINESS_NAME });
  const conversationId = await createConversation(owner, (await createContact(owner)).id);
  const pendingRequest = new Promise<Route>((resolve) => page.route('**/messages?*', resolve));
  await page.goto(await getChatUrl(owner, conversationId));
  await captureScreen(page, 'client-chat-loading');
  await (await pendingRequest).continue();
  await page.unrouteAll();
  await getButton(page, 'Mute notices').click();
  await captureScreen(page, 'client-chat-empty');

  await page.context().setOffline(true);
  await getTextField(page, 'Message').fill(`We’re at https://example.com/${UNBROKEN_TEXT}.`);
  await getButton(page, 'Send').click();
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(page.getByText('Can’t connect')).toBeVisible();
  await captureScreen(page, 'client-chat-offline');
});

test('video page', async ({ page }) => {
  const owner = await createOwner({ name: LONG_BUSINESS_NAME });
  const contact = await createContact(owner);
  await sendVideoTemplate(owner, await createConversation(owner, contact.id), 'email');
  await page.goto(/http\S+\/v\/\S+/.exec((await waitForEmail(contact.email)).text)![0]);
  await page.locator('video').press('Space');
  await expectVideoToPlay(page);
  await captureScreen(page, 'client-video-page');
});

test('unknown page', async ({ page }) => {
  await page.goto(`${e2eStack.urls.api}/v/unknown`);
  await captureScreen(page, 'client-not-found');
});
