import { expect, type Locator, type Page } from '@playwright/test';

import type { Account } from './accounts';
import { getFontScale } from './font-scale';

const MORE_SECTIONS = ['Projects', 'Funnels', 'Team', 'Settings'];

export function isPhone(page: Page): boolean {
  return page.viewportSize()!.width < 700;
}

/** Starts the app, signed in as `account` if one is given, optionally through a deep link. */
export async function openApp(page: Page, account?: Account, link?: string): Promise<void> {
  if (account) {
    await page.addInitScript((tokens) => {
      if (sessionStorage.getItem('hasSignedIn')) return;
      sessionStorage.setItem('hasSignedIn', 'true');
      localStorage.setItem('keychain:tokens', JSON.stringify(tokens));
    }, account.tokens);
  }
  const query = new URLSearchParams({ fontScale: String(getFontScale()), ...(link && { link }) });
  await page.goto(`/app.html?${query}`);
}

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getTextField(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('textbox', { name, exact: true });
}

export async function openSection(page: Page, name: string): Promise<void> {
  const getTab = (label: string) =>
    page.getByTestId('main-navigation').getByRole('tab', { name: label });
  if (!isPhone(page) || !MORE_SECTIONS.includes(name)) return getTab(name).click();
  await getTab('More').click();
  await page.getByTestId('more-sections').getByRole('button', { name }).click();
}

/** Chooses an option of a `SelectField`. */
export async function selectOption(page: Page, label: string, option: string): Promise<void> {
  await getButton(page, new RegExp(`^${label}:`)).click();
  const radio = page.getByRole('radio', { name: option }).first();
  await radio.click();
  await expect(radio).toBeHidden();
}

/** Sets a `DateField` to `yyyy-MM-dd`, or a `TimeField` to `HH:mm`. */
export async function pickDateOrTime(page: Page, label: string, value: string): Promise<void> {
  await getButton(page, new RegExp(`^${label}:`)).click();
  await page.getByTestId('date-time-picker').fill(value);
  await getButton(page, 'Done').click();
  await expect(page.getByTestId('date-time-picker')).toBeHidden();
}

/** Resolves with what the app next hands to the dialer, the share sheet or another app. */
export async function waitForHandoff(page: Page): Promise<string> {
  const message = await page.waitForEvent('console', (entry) =>
    entry.text().startsWith('handoff '),
  );
  return message.text().slice('handoff '.length);
}
