import { expect, type Locator, type Page } from '@playwright/test';

import { createContact, type Account } from './accounts';
import { getCenter, TouchPointer } from './touch';

/** Creates projects for one new client. Each column shows them in the order given. */
export async function createProjects(account: Account, projects: object[]): Promise<string[]> {
  const { id: contactId } = await createContact(account, { phone: '+447700900123' });
  const ids: string[] = [];
  for (const fields of [...projects].reverse())
    ids.unshift((await account.post('/projects', { contactId, status: 'booked', ...fields })).id);
  return ids;
}

export function getCard(scope: Page | Locator, title: string): Locator {
  return scope.getByTestId('board-card').filter({ hasText: title });
}

/** Long-presses a card, and returns the pointer that holds it. */
export async function liftCard(page: Page, title: string): Promise<TouchPointer> {
  const card = getCard(page, title);
  await expect(card).toBeInViewport({ ratio: 0.9 });
  // Waits until the card has stopped moving and nothing covers it.
  await card.tap({ trial: true });
  const pointer = await TouchPointer.pressAt(page, await getCenter(card));
  await expect(page.getByTestId('dragged-card')).toContainText(title);
  return pointer;
}
