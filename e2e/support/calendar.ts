import type { Locator, Page } from '@playwright/test';

import { createContact, type Account } from './accounts';
import { getButton, openApp, openSection, pickDateOrTime, selectOption } from './app';

/** Always in the future, and in summer time in both London and New York. */
export const SUMMER_DATE = `${new Date().getFullYear() + 1}-06-12`;

export function getLondonInstant(time: string): string {
  return `${SUMMER_DATE}T${time}:00+01:00`;
}

/** Creates a service and a contact, and returns a function that books `owner` for them. */
export async function arrangeBooking(owner: Account, serviceFields: object = {}) {
  const service = await owner.post('/services', {
    name: 'Studio interview',
    durationMin: 60,
    ...serviceFields,
  });
  const contact = await createContact(owner);
  return (startUtc: string, fields: object = {}) =>
    owner.post('/appointments', {
      serviceId: service.id,
      contactId: contact.id,
      memberIds: [owner.memberId],
      startUtc,
      ...fields,
    });
}

export async function openCalendar(page: Page, account: Account): Promise<void> {
  await openApp(page, account);
  await openSection(page, 'Calendar');
}

export function selectView(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

export async function goToDate(page: Page, date: string): Promise<void> {
  await getButton(page, 'Go to date').click();
  await page.getByTestId('date-time-picker').fill(date);
  await getButton(page, 'Done').click();
  await page.getByTestId('date-time-picker').waitFor({ state: 'hidden' });
}

export async function selectContact(page: Page, name: string): Promise<void> {
  await getButton(page, /^Contact:/).click();
  const row = page.getByRole('dialog').getByRole('button', { name });
  await row.click();
  await row.waitFor({ state: 'hidden' });
}

/** Opens the editor and fills it for the records of `arrangeBooking`. */
export async function startBooking(page: Page, date: string, time: string): Promise<void> {
  await getButton(page, 'Book').click();
  await selectOption(page, 'Service', 'Studio interview');
  await selectContact(page, 'Amara Nwosu');
  await pickDateOrTime(page, 'Starts', date);
  await pickDateOrTime(page, 'Start time', time);
}

/** The editor's main button. An empty list behind the editor has one with the same name. */
export function getSubmitButton(page: Page): Locator {
  return getButton(page, 'Book appointment').last();
}
