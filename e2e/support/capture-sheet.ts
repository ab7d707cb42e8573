import type { Page } from '@playwright/test';

import { getButton } from './app';
import { captureScreen } from './capture';

/** Opens the sheet of the button named `buttonName`, captures it as `name` and closes it. */
export async function captureSheet(
  page: Page,
  buttonName: string | RegExp,
  name: string,
): Promise<void> {
  await getButton(page, buttonName).click();
  const closeButton = getButton(page.getByRole('dialog'), 'Close');
  await closeButton.waitFor();
  await captureScreen(page, name);
  await closeButton.click();
  await closeButton.waitFor({ state: 'hidden' });
}
