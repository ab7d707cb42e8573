import type { Page } from '@playwright/test';
import type { Template, TemplateWriteRequest } from '@slatebook/contracts';

import type { Account } from './accounts';
import { getButton, openApp, openSection } from './app';

/** Creates a chat template, which is pending unless `fields` has `approve`. */
export function createTemplate(
  account: Account,
  fields: Partial<TemplateWriteRequest> = {},
): Promise<Template> {
  return account.post('/templates', {
    channel: 'chat',
    name: 'Wedding showreel',
    body: 'Hi {{first_name}}, here is our showreel.',
    ...fields,
  });
}

export async function openTemplates(page: Page, account: Account): Promise<void> {
  await openApp(page, account);
  await openSection(page, 'Settings');
  await getButton(page, /^Templates/).click();
}
