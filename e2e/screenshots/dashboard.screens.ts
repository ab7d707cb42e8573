import { createContact, createMember, createOwner } from '../support/accounts';
import { getButton, openApp } from '../support/app';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { createFunnel } from '../support/funnels';
import { holdRequests } from '../support/hold-requests';
import { LARGE_AMOUNT_MINOR } from '../support/large-amount';
import { LONG_BUSINESS_NAME, LONG_CONTACT_NAME } from '../support/long-text';
import { scrollTo } from '../support/scroll';
import { LONG_MEMBER_NAME } from '../support/team';

test('dashboard', async ({ page, context, demoOwner }) => {
  await openApp(page, demoOwner);
  await expect(getButton(page, /^Open value:/)).toBeVisible();
  await captureScreen(page, 'dashboard');
  await scrollTo(page.getByRole('heading', { name: 'Leads per week' }));
  await captureScreen(page, 'dashboard-chart');
  await scrollTo(page.getByRole('heading', { name: 'Today’s appointments' }));
  await captureScreen(page, 'dashboard-today');
  await scrollTo(page.getByRole('heading', { name: 'Awaiting a reply' }));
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
  const releaseResponse = await holdRequests(page, dashboardUrl, (route) =>
    route.fulfill({ status: 500, json: {} }),
  );
  await openApp(page, owner);
  await expect(page.getByTestId('main-navigation')).toBeVisible();
  await captureScreen(page, 'dashboard-loading', { isLoading: true });
  releaseResponse();
  await captureScreen(page, 'dashboard-error');
  await page.unroute(dashboardUrl);
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'dashboard-empty');
  await getButton(page, /^Appointments today:/).click();
  await captureScreen(page, 'dashboard-appointments-empty');
});

test('dashboard of a member without access to any figure', async ({ page, owner }) => {
  await openApp(page, await createMember(owner, 'Ana Silva', ['settings']));
  await expect(page.getByText('Nothing to show yet')).toBeVisible();
  await captureScreen(page, 'dashboard-no-access');
});

test('dashboard of a member with projects and calendar only', async ({ page, owner }) => {
  await openApp(page, await createMember(owner, 'Ana Silva', ['projects', 'calendar']));
  await expect(getButton(page, /^Appointments today:/)).toBeVisible();
  await captureScreen(page, 'dashboard-partial-access');
});

test('dashboard with long names and large amounts', async ({ page }) => {
  const owner = await createOwner({ name: LONG_BUSINESS_NAME, currency: 'CHF' });
  await owner.patch('/me', { name: LONG_MEMBER_NAME });
  const contact = await createContact(owner, LONG_CONTACT_NAME);
  const funnel = await createFunnel(owner);
  const valued = { contactId: contact.id, valueMinor: LARGE_AMOUNT_MINOR };
  await owner.post('/opportunities', { ...valued, funnelId: funnel.id });
  await owner.post('/projects', {
    ...valued,
    title: LONG_BUSINESS_NAME,
    status: 'pre_production',
    dueDate: '2020-01-01',
  });
  await openApp(page, owner);
  await expect(getButton(page, /^Open value:/)).toBeVisible();
  await captureScreen(page, 'dashboard-long');
  await scrollTo(page.getByRole('heading', { name: 'Overdue projects' }));
  await captureScreen(page, 'dashboard-long-actions');
});
