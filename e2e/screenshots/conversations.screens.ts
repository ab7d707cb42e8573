import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { createContact } from '../support/accounts';
import { getButton, getTextField, isPhone, openApp, openSection } from '../support/app';
import { captureScreen } from '../support/capture';
import {
  createConversation,
  getChatUrl,
  getConversationRow,
  getMessage,
  openChatLinkSheet,
  openThread,
  postClientReply,
  selectChannel,
} from '../support/conversations';
import { expect, test } from '../support/fixtures';
import { waitForEmail } from '../support/inbox';
import { createTemplate } from '../support/templates';
import { uploadVideo } from '../support/videos';

async function closeSheet(page: Page) {
  await getButton(page.getByRole('dialog'), 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function switchThread(page: Page, name: string) {
  if (isPhone(page)) await getButton(page, 'Back').click();
  await getConversationRow(page, name).click();
}

test('demo conversations', async ({ page, demoOwner }) => {
  // Read receipts would change the shared demo workspace.
  await page.route('**/conversations/*/read', (route) => route.fulfill({ status: 204 }));
  await openApp(page, demoOwner);
  await openSection(page, 'Conversations');
  await captureScreen(page, 'conversations-list');
  await getConversationRow(page, 'Amara').click();
  await captureScreen(page, 'thread-closed-window');
  await getButton(page, 'Choose a template').click();
  await captureScreen(page, 'thread-template-picker');
  await getButton(page, /^Summer offer/).click();
  await captureScreen(page, 'thread-template-pending');
  await closeSheet(page);
  await openChatLinkSheet(page);
  await captureScreen(page, 'thread-chat-link');
  await closeSheet(page);
  await switchThread(page, 'Chloe');
  await getTextField(page, 'Message').fill('Lovely! I’ll send the agreement over this afternoon.');
  await captureScreen(page, 'thread-open-window');
  await switchThread(page, 'Owen');
  await captureScreen(page, 'thread-email');
  await switchThread(page, 'Sam');
  await captureScreen(page, 'thread-delivery-failed');
});

test('empty and failing conversations', async ({ page, owner }) => {
  await openApp(page, owner);
  await openSection(page, 'Conversations');
  await captureScreen(page, 'conversations-empty');
  await openThread(page, owner, randomUUID());
  await expect(page.getByText('This isn’t here any more')).toBeVisible();
  await captureScreen(page, 'thread-missing');

  const contact = await createContact(owner, {
    firstName: 'Maximiliana-Wilhelmina',
    lastName: 'Featherstonehaugh-Cholmondeley',
    email: '',
    phone: '+447700900456',
  });
  const conversationId = await createConversation(owner, contact.id);
  await openThread(page, owner, conversationId);
  await captureScreen(page, 'thread-empty');
  await getButton(page, 'Choose a template').click();
  await captureScreen(page, 'thread-no-templates');
  for (const title of ['Barn wedding', 'Engagement film']) {
    await owner.post('/projects', { title, contactId: contact.id, type: 'wedding' });
  }
  await createTemplate(owner, {
    approve: true,
    body: 'Hi {{first_name}} at {{company}}, about {{project_title}}.',
  });
  await expect(getTextField(page, 'Company')).toBeVisible();
  await captureScreen(page, 'thread-template-missing-values');
  await closeSheet(page);
  await selectChannel(page, 'E-mail');
  await captureScreen(page, 'thread-missing-address');
  await selectChannel(page, 'SMS');
  await captureScreen(page, 'thread-device-sms');

  const longUrl = `https://example.com/${'venue-'.repeat(20)}map`;
  await postClientReply(await getChatUrl(owner, conversationId), `We’re here: ${longUrl}.`);
  await selectChannel(page, 'Chat');
  await getTextField(page, 'Message').fill('On our way!');
  await page.route('**/messages', (route) => route.abort());
  await getButton(page, 'Send').click();
  await expect(getMessage(page, 'On our way!')).toContainText('Not sent');
  await page.context().setOffline(true);
  await captureScreen(page, 'thread-unsent-offline');
});

test('pages and e-mails for the client', async ({ page, owner }) => {
  const contact = await createContact(owner);
  const conversationId = await createConversation(owner, contact.id);
  const { id: mediaAssetId } = await uploadVideo(owner);
  for (const channel of ['chat', 'email'] as const) {
    const { id: templateId } = await createTemplate(owner, {
      approve: true,
      channel,
      mediaAssetId,
    });
    const request = { idempotencyKey: randomUUID(), templateId };
    await owner.post(`/conversations/${conversationId}/messages`, request);
  }
  const message = await waitForEmail(contact.email, /^A message from/);
  const notice = await waitForEmail(contact.email, /^(?!A message from)/);
  await page.setContent(notice.html);
  await captureScreen(page, 'client-chat-notice-email');
  await page.setContent(message.html);
  await captureScreen(page, 'client-message-email');
  await page.goto(/http\S+\/v\/\S+/.exec(message.text)![0]);
  await captureScreen(page, 'client-video-page');

  const chatUrl = await getChatUrl(owner, conversationId);
  await postClientReply(chatUrl, 'That’s beautiful. Are you free on 26 June?');
  await page.goto(chatUrl);
  await captureScreen(page, 'client-chat-page');
  await owner.post(`/conversations/${conversationId}/chat-link/reset`);
  await expect(page.getByText('This link no longer works')).toBeVisible();
  await captureScreen(page, 'client-chat-revoked');
});
