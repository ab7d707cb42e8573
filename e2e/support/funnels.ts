import type { Page } from '@playwright/test';
import type { Funnel } from '@slatebook/contracts';

import { createContact, type Account } from './accounts';
import { getButton, openSection } from './app';

export function createFunnel(account: Account, fields: object = {}): Promise<Funnel> {
  return account.post('/funnels', {
    name: 'Weddings',
    stageNames: ['New enquiry', 'Call booked', 'Proposal sent'],
    ...fields,
  });
}

/** Creates a contact from `contactFields`, and an opportunity for it. */
export async function createOpportunity(
  account: Account,
  fields: { funnelId: string; stageId?: string; valueMinor?: number },
  contactFields: object = {},
): Promise<{ id: string }> {
  const contact = await createContact(account, contactFields);
  return account.post('/opportunities', { contactId: contact.id, ...fields });
}

export async function openFunnel(page: Page, name: string): Promise<void> {
  await openSection(page, 'Funnels');
  await getButton(page, new RegExp(`^${name}.* open · `)).click();
}
