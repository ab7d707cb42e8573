import { expect, type Page } from '@playwright/test';

import type { Account } from './accounts';
import { getButton, openApp, openSection } from './app';

export async function openWorkflows(page: Page, account: Account): Promise<void> {
  await openApp(page, account);
  await openSection(page, 'Settings');
  await getButton(page, /^Workflows/).click();
}

/** Opens the sheet for a new step in the workflow editor. */
export async function chooseStepType(page: Page, label: string): Promise<void> {
  await getButton(page, 'Add a step').click();
  await page.getByRole('dialog').getByText(label, { exact: true }).click();
  await expect(getButton(page, 'Add step')).toBeVisible();
}

export async function submitStep(page: Page): Promise<void> {
  await getButton(page, 'Add step').click();
  await expect(getButton(page, 'Add step')).toBeHidden();
}
