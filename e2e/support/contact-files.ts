import type { Page } from '@playwright/test';

import { getButton } from './app';

/** Picks a file with `content` on the first step of the import. */
export async function chooseImportFile(page: Page, name: string, content: Buffer): Promise<void> {
  const mimeType = name.endsWith('.vcf') ? 'text/vcard' : 'text/csv';
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Choose (a|another) file$/).click();
  await (await fileChooser).setFiles({ name, mimeType, buffer: content });
}
