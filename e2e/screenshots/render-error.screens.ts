import { openApp } from '../support/app';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';

test('a screen that throws in an unknown timezone', async ({ page, owner, consoleProblems }) => {
  await page.route('**/me', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('Europe/London', 'Unknown/Zone');
    await route.fulfill({ response, body });
  });
  await openApp(page, owner);
  await expect(page.getByText('This screen couldn’t be shown')).toBeVisible();
  await captureScreen(page, 'render-error');
  // React logs the error that the boundary caught, which this test causes on purpose.
  expect(consoleProblems.splice(0).join()).toContain('RangeError');
});
