import type { Page } from '@playwright/test';

import type { Account } from './accounts';

export function openContactTab(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('tablist', { name: 'Contact details' }).getByRole('tab', { name }).click();
}

export function buildContactLink({ workspaceId }: Account, contactId: string): string {
  return `slatebook://contacts/${contactId}?workspace=${workspaceId}`;
}
