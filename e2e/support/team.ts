import type { Page } from '@playwright/test';

import { e2eStack } from '../../dev/scripts/environment';
import { getButton, getTextField, isPhone, openSection } from './app';
import { consumeSignInCode } from './inbox';

export const LONG_MEMBER_NAME = 'Maximiliana-Alexandrina Featherstonehaugh-Cholmondeley';

export async function signInWithCode(page: Page, email: string): Promise<void> {
  await getTextField(page, 'E-mail').fill(email);
  await getButton(page, 'E-mail me a code').click();
  await getTextField(page, 'Code').fill(await consumeSignInCode(email));
}

export async function openSetting(page: Page, name: string): Promise<void> {
  await openSection(page, 'Settings');
  await getButton(page.getByTestId('settings-list'), name).click();
}

/** On a tablet, More opens from the avatar in the sidebar. */
export function openMore(page: Page, userName = 'Maya Osei'): Promise<void> {
  if (isPhone(page)) return openSection(page, 'More');
  return getButton(page, new RegExp(`^${userName}, `)).click();
}

export function confirmDialog(page: Page, label: string): Promise<void> {
  return getButton(page.getByRole('dialog'), label).click();
}

/** Gives the page a platform authenticator that verifies the user without a prompt. */
export async function addVirtualAuthenticator(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

/** Restarts the app with the API unreachable, and leaves the browser context offline. */
export async function restartOffline(page: Page): Promise<void> {
  // The preview's own files need the network, so the context goes offline after they have loaded.
  const apiPattern = `${e2eStack.urls.api}/**`;
  await page.route(apiPattern, (route) => route.abort('internetdisconnected'));
  await page.reload();
  await page.context().setOffline(true);
  await page.unroute(apiPattern);
}

/** The offline cache, as the device has stored it. */
export function readStoredCache(page: Page): Promise<string> {
  return page.evaluate(() => localStorage.getItem('storage:query-cache') ?? '');
}
