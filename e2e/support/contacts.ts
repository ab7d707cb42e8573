import type { Page } from '@playwright/test';

export function openContactTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tablist', { name: 'Contact details' }).getByRole('tab', { name }).click();
}
