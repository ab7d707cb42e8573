import type { Page } from '@playwright/test';

import { createMember, createOwner } from '../support/accounts';
import { getButton, isPhone, openApp, openSection } from '../support/app';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { LONG_BUSINESS_NAME } from '../support/long-text';
import { scrollTo } from '../support/scroll';
import { addVirtualAuthenticator, LONG_MEMBER_NAME, openMore, openSetting } from '../support/team';

async function switchSetting(page: Page, name: string): Promise<void> {
  if (isPhone(page)) await getButton(page.getByTestId('detail-pane'), 'Back').click();
  await getButton(page.getByTestId('settings-list'), name).click();
}

test('more', async ({ page, owner }) => {
  await openApp(page, owner);
  await openMore(page);
  await captureScreen(page, 'more');
  await getButton(page, 'Create a workspace').click();
  await getButton(page, 'Create workspace').click();
  await captureScreen(page, 'more-create-workspace');
});

test('settings', async ({ page, owner }) => {
  await addVirtualAuthenticator(page);
  await page.addInitScript(() => {
    localStorage.setItem('preview:purchase', 'refused');
  });
  await openApp(page, owner);
  await openSection(page, 'Settings');
  await captureScreen(page, 'settings');
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'settings-sign-out');
  await getButton(page, 'Cancel').click();

  await getButton(page.getByTestId('settings-list'), 'Profile').click();
  await captureScreen(page, 'settings-profile');
  await getButton(page, /^Your name:/).click();
  await captureScreen(page, 'settings-rename');
  await getButton(page.getByRole('dialog'), 'Close').click();
  await switchSetting(page, 'Workspace');
  await captureScreen(page, 'settings-workspace');
  await switchSetting(page, 'Plan');
  await captureScreen(page, 'settings-plan');
  await getButton(page, 'Choose Yearly').click();
  await captureScreen(page, 'settings-plan-refused');
  await switchSetting(page, 'Delete account');
  await captureScreen(page, 'settings-delete-account');
  await switchSetting(page, 'Passkeys');
  await captureScreen(page, 'settings-passkeys');
  await getButton(page, 'Add a passkey').click();
  await captureScreen(page, 'settings-passkeys-list');
});

test('settings of a member with long names', async ({ page, owner }) => {
  const otherOwner = await createOwner({
    name: LONG_BUSINESS_NAME,
    timezone: 'America/Argentina/Buenos_Aires',
  });
  const member = await createMember(otherOwner, LONG_MEMBER_NAME, ['contacts.all']);
  await owner.post('/members', { email: member.email, permissions: ['contacts.all', 'calendar'] });
  await openApp(page, member);
  await openMore(page, LONG_MEMBER_NAME);
  await captureScreen(page, 'more-long');
  await scrollTo(page.getByRole('heading', { name: 'Workspaces' }));
  await captureScreen(page, 'more-long-workspaces');
  await openSetting(page, 'Profile');
  await captureScreen(page, 'settings-profile-long');
  await switchSetting(page, 'Workspace');
  await captureScreen(page, 'settings-workspace-read-only');
  await switchSetting(page, 'Delete account');
  await captureScreen(page, 'settings-delete-account-member');
});

test('plan without a subscription', async ({ page, owner }) => {
  await page.addInitScript(() => localStorage.setItem('preview:restore', 'required'));
  await openApp(page, owner);
  await openSetting(page, 'Plan');
  await captureScreen(page, 'settings-plan-none');
});

test('device without passkeys', async ({ page, owner }) => {
  await page.addInitScript(() => Reflect.deleteProperty(window, 'PublicKeyCredential'));
  await openApp(page, owner);
  await openSetting(page, 'Passkeys');
  await captureScreen(page, 'settings-passkeys-unsupported');
});
