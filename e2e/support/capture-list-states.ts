import { expect, type Page } from '@playwright/test';

import { getButton } from './app';
import { captureScreen } from './capture';
import { holdRequests } from './hold-requests';

/** Captures `<resource>-loading` and `<resource>-error` for the list that requests `/<resource>`. */
export async function captureListStates(
  page: Page,
  resource: string,
  openList: () => Promise<void>,
): Promise<void> {
  const releaseResponses = await holdRequests(
    page,
    (url) => url.pathname === `/${resource}`,
    (route) => route.fulfill({ status: 500, json: {} }),
  );
  await openList();
  await captureScreen(page, `${resource}-loading`, { isLoading: true });
  releaseResponses();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, `${resource}-error`);
}
