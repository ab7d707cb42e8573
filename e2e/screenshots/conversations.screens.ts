import type { Page, Route } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { createContact, createMember } from '../support/accounts';
import { getButton, getTextField, isPhone, openApp, openSection } from '../support/app';
import { captureScreen } from '../support/capture';
import { captureListStates } from '../support/capture-list-states';
import {
  createConversation,
  getChatUrl,
  getConversationRow,
  getMessage,
  openThread,
  postClientReply,
  selectChannel,
} from '../support/conversations';
import { expect, test } from '../support/fixtures';
import { LONG_CONTACT_NAME, LONG_TEMPLATE_NAME, UNBROKEN_TEXT } from '../support/long-text';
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
  await getButton(page, /conversation options$/).click();
  await captureScreen(page, 'thread-menu');
  await getButton(page.getByRole('dialog'), /^Chat link/).click();
  await expect(getButton(page, 'Reset link')).toBeVisible();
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
  await getButton(page, 'New conversation').click();
  await captureScreen(page, 'conversations-new');
  await openThread(page, owner, randomUUID());
  await expect(page.getByText('This isn’t here any more')).toBeVisible();
  await captureScreen(page, 'thread-missing');

  const contact = await createContact(owner, {
    ...LONG_CONTACT_NAME,
    email: '',
    phone: '+447700900456',
  });
  const conversationId = await createConversation(owner, contact.id);
  await openThread(page, owner, conversationId);
  await selectChannel(page, 'Chat');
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

test('conversation list while loading and failed', async ({ page, owner }) => {
  await openApp(page, owner);
  await captureListStates(page, 'conversations', () => openSection(page, 'Conversations'));
});

test('loading and failed requests', async ({ page, owner }) => {
  const conversationId = await createConversation(owner, (await createContact(owner)).id);
  const pendingRequest = new Promise<Route>((resolve) => page.route('**/messages*', resolve));
  await openThread(page, owner, conversationId);
  await expect(getButton(page, 'Choose a template')).toBeVisible();
  await captureScreen(page, 'thread-loading', { isLoading: true });
  await page.route('**/messages*', (route) => route.fulfill({ status: 500, json: {} }));
  await (await pendingRequest).fulfill({ status: 500, json: {} });
  await captureScreen(page, 'thread-error');
});

test('a thread that the member may not see', async ({ page, owner }) => {
  const conversationId = await createConversation(owner, (await createContact(owner)).id);
  const member = await createMember(owner, 'Ana Silva', ['contacts.assigned', 'conversations']);
  await openThread(page, member, conversationId);
  await expect(page.getByText(/have access to this/)).toBeVisible();
  await captureScreen(page, 'thread-denied');
});

test('long names and text', async ({ page, owner }) => {
  const contact = await createContact(owner, { ...LONG_CONTACT_NAME, phone: '+447700900456' });
  const conversationId = await createConversation(owner, contact.id);
  const project = await owner.post('/projects', {
    title: UNBROKEN_TEXT,
    contactId: contact.id,
    type: 'wedding',
  });
  const { id: templateId } = await createTemplate(owner, {
    approve: true,
    name: LONG_TEMPLATE_NAME,
    body: 'Hi {{full_name}}, here is {{project_title}}.',
    mediaAssetId: (await uploadVideo(owner)).id,
  });
  await createTemplate(owner, { name: UNBROKEN_TEXT });
  await createTemplate(owner, { approve: true, name: 'Venue visit' });
  await owner.post(`/conversations/${conversationId}/messages`, {
    idempotencyKey: randomUUID(),
    templateId,
    projectId: project.id,
  });
  await postClientReply(await getChatUrl(owner, conversationId), UNBROKEN_TEXT.repeat(2));

  await openApp(page, owner);
  await openSection(page, 'Conversations');
  await captureScreen(page, 'conversations-long');
  await page.getByRole('checkbox', { name: 'Unread' }).click();
  await getConversationRow(page, LONG_CONTACT_NAME.firstName).click();
  await captureScreen(page, 'thread-long');
  await getButton(page, 'Choose a template').click();
  await captureScreen(page, 'thread-template-picker-long');
  await getButton(page, /^Venue visit/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'thread-template-picker-others');
  await closeSheet(page);
  await getTextField(page, 'Message').fill(`${UNBROKEN_TEXT} `.repeat(70));
  await captureScreen(page, 'thread-draft-too-long');
  if (isPhone(page)) await getButton(page, 'Back').click();
  await captureScreen(page, 'conversations-all-read');
  await page.getByLabel('Search conversations').fill('Nobody');
  await captureScreen(page, 'conversations-no-results');
});
