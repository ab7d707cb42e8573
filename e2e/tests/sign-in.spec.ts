import { createEmailAddress } from '../support/accounts';
import { getButton, getTextField, openApp, openSection } from '../support/app';
import { expect, test } from '../support/fixtures';
import { signInWithCode } from '../support/team';

test('acceptance 1: a new account reaches an empty dashboard @tablet', async ({ page }) => {
  await openApp(page);
  await signInWithCode(page, createEmailAddress());
  await getTextField(page, 'Your name').fill('Maya Osei');
  await getButton(page, 'Continue').click();
  await getTextField(page, 'Business name').fill('Northlight Films');
  await getButton(page, 'Create workspace').click();

  await expect(getButton(page, 'Add your first contact')).toBeVisible();
  for (const metric of [
    'New leads, 7 days: 0',
    '0 in 30 days',
    'Open value: £0, 0 opportunities',
    'Won this month: £0, 0 opportunities',
    'Appointments today: 0, Nothing booked',
  ]) {
    await expect(getButton(page, metric)).toBeVisible();
  }
});

test('the session survives a restart', async ({ page, owner }) => {
  await openApp(page, owner);
  await openSection(page, 'Contacts');
  await page.reload();
  await expect(getButton(page, 'Add your first contact')).toBeVisible();
});
