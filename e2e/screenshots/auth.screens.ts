import { createEmailAddress, createOwner } from '../support/accounts';
import { getButton, getTextField, openApp } from '../support/app';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { consumeSignInCode } from '../support/inbox';
import { LONG_BUSINESS_NAME } from '../support/long-text';
import { signInWithCode } from '../support/team';

test('sign-in and onboarding', async ({ page, context }) => {
  const email = createEmailAddress('maya');
  await openApp(page);
  await getButton(page, 'E-mail me a code').click();
  await captureScreen(page, 'auth-email-error');
  await getTextField(page, 'E-mail').fill(email);
  await captureScreen(page, 'auth-email');
  await context.setOffline(true);
  await captureScreen(page, 'auth-offline');
  await context.setOffline(false);
  await getButton(page, 'E-mail me a code').click();
  await getTextField(page, 'Code').fill('4821');
  await getButton(page, 'Sign in').click();
  await captureScreen(page, 'auth-code-error');
  await getTextField(page, 'Code').fill(await consumeSignInCode(email));
  await getTextField(page, 'Your name').fill('Maya Osei');
  await captureScreen(page, 'auth-name');
  await getButton(page, 'Continue').click();
  await getTextField(page, 'Business name').fill('Northlight Films');
  await captureScreen(page, 'auth-workspace');
  await getButton(page, /^Timezone:/).click();
  await captureScreen(page, 'auth-timezone-picker');
});

test('invitations before a workspace', async ({ page, owner }) => {
  const email = createEmailAddress('theo');
  const permissions = ['contacts.assigned', 'calendar', 'projects'];
  await owner.post('/members', { email, permissions });
  const otherOwner = await createOwner({ name: LONG_BUSINESS_NAME });
  await otherOwner.post('/members', { email, role: 'owner' });
  await openApp(page);
  await signInWithCode(page, email);
  await getTextField(page, 'Your name').fill('Theo Marsh');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'auth-invitations');
  await getButton(page, 'Delete account').click();
  await captureScreen(page, 'auth-delete-account');
  await getButton(page, 'Keep my account').click();
  await getButton(page, 'Join Northlight Films').click();
  await expect(page.getByTestId('main-navigation')).toBeVisible();
  await captureScreen(page, 'auth-passkey-offer');
});

test('account that fails to load', async ({ page, owner }) => {
  await page.route('**/me', (route) => route.fulfill({ status: 500, json: {} }));
  await openApp(page, owner);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'auth-account-error');
});
