import { expect, type Locator, type Page } from '@playwright/test';
import type { ChatLink } from '@slatebook/contracts';
import { randomBytes } from 'node:crypto';

import type { Account } from './accounts';
import { getButton, openApp } from './app';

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
