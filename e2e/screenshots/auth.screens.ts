import { createEmailAddress } from '../support/accounts';
import { getButton, getTextField, openApp } from '../support/app';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { consumeSignInCode } from '../support/inbox';

test('sign-in and onboarding', async ({ page }) => {
  const email = createEmailAddress('maya');
  await openApp(page);
  await getTextField(page, 'E-mail').fill(email);
  await captureScreen(page, 'auth-email');
  await getButton(page, 'E-mail me a code').click();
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
