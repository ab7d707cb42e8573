import { createMember } from '../support/accounts';
import { getButton, openApp } from '../support/app';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';

test('dashboard', async ({ page, context, demoOwner }) => {
  await openApp(page, demoOwner);
  await expect(getButton(page, /^Open value:/)).toBeVisible();
  await captureScreen(page, 'dashboard');
  await page.getByRole('heading', { name: 'Leads per week' }).evaluate((heading) => {
    heading.scrollIntoView();
  });
  await captureScreen(page, 'dashboard-chart');
  await page.getByRole('heading', { name: 'Awaiting a reply' }).evaluate((heading) => {
    heading.scrollIntoView();
  });
  await captureScreen(page, 'dashboard-actions');
  await getButton(page, /^Open value:/).click();
  await captureScreen(page, 'dashboard-open-opportunities');
  await getButton(page, /^(Back|Close)$/).click();
  await getButton(page, /^Appointments today:/).click();
  await captureScreen(page, 'dashboard-appointments');
  await getButton(page, /^(Back|Close)$/).click();
  await context.setOffline(true);
  await captureScreen(page, 'dashboard-offline');
});

test('dashboard while loading, failed and empty', async ({ page, owner }) => {
  const dashboardUrl = (url: URL) => url.pathname === '/dashboard';
  let releaseResponse!: () => void;
  const responseReleased = new Promise<void>((resolve) => (releaseResponse = resolve));
  await page.route(dashboardUrl, async (route) => {
    await responseReleased;
    await route.fulfill({ status: 500, json: {} });
  });
  await openApp(page, owner);
  await expect(page.getByTestId('main-navigation')).toBeVisible();
  await captureScreen(page, 'dashboard-loading', { isLoading: true });
  releaseResponse();
  await captureScreen(page, 'dashboard-error');
  await page.unroute(dashboardUrl);
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'dashboard-empty');
});

test('dashboard of a member without access to any figure', async ({ page, owner }) => {
  await openApp(page, await createMember(owner, 'Ana Silva', ['settings']));
  await expect(page.getByText('Nothing to show yet')).toBeVisible();
  await captureScreen(page, 'dashboard-no-access');
});
