import { expect, type Locator, type Page } from '@playwright/test';
import type { ChatLink, Template } from '@slatebook/contracts';
import { randomBytes, randomUUID } from 'node:crypto';

import type { Account } from './accounts';
import { getButton, openApp } from './app';
import { createTemplate } from './templates';
import { uploadVideo } from './videos';

export async function createConversation(account: Account, contactId: string): Promise<string> {
  return (await account.post('/conversations', { contactId })).id;
}

export async function getChatUrl(account: Account, conversationId: string): Promise<string> {
  return (await account.get<ChatLink>(`/conversations/${conversationId}/chat-link`)).url;
}

/** Posts a reply as the client's chat page does, which opens the 24-hour window. */
export async function postClientReply(chatUrl: string, body: string): Promise<void> {
  const response = await fetch(`${chatUrl}/messages`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ body, idempotencyKey: randomBytes(16).toString('hex') }),
  });
  expect(response.ok).toBe(true);
}

/** Uploads a video, and sends it on `channel` in a new approved template. */
export async function sendVideoTemplate(
  account: Account,
  conversationId: string,
  channel: Template['channel'],
): Promise<void> {
  const { id: mediaAssetId } = await uploadVideo(account);
  const template = await createTemplate(account, { approve: true, channel, mediaAssetId });
  const request = { idempotencyKey: randomUUID(), templateId: template.id };
  await account.post(`/conversations/${conversationId}/messages`, request);
}

export function openThread(page: Page, account: Account, conversationId: string): Promise<void> {
  return openApp(page, account, `slatebook://conversations/${conversationId}`);
}

export function getConversationRow(page: Page, name: string): Locator {
  return getButton(page.getByTestId('conversation-list'), new RegExp(`^${name}`));
}

export function getMessage(page: Page, text: string): Locator {
  return page.getByTestId('message').filter({ hasText: text });
}

export function selectChannel(page: Page, name: string): Promise<void> {
  return page.getByRole('tablist', { name: 'Channel' }).getByRole('tab', { name }).click();
}

export async function openChatLinkSheet(page: Page): Promise<void> {
  await getButton(page, /conversation options$/).click();
  await getButton(page.getByRole('dialog'), /^Chat link/).click();
}
