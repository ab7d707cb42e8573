import type { Page } from '@playwright/test';

import { createContact, createMember } from '../support/accounts';
import { getButton, isPhone, openApp, openSection, pickDateOrTime } from '../support/app';
import {
  arrangeBooking,
  getLondonInstant,
  getSubmitButton,
  goToDate,
  openCalendar,
  selectView,
  startBooking,
  SUMMER_DATE,
} from '../support/calendar';
import { captureScreen } from '../support/capture';
import { captureSheet } from '../support/capture-sheet';
import { test } from '../support/fixtures';
import { getCenter, TouchPointer } from '../support/touch';

const LONG_NAME = 'Full-day documentary wedding coverage with a second shooter and a drone';

function scrollToEnd(element: Element): void {
  element.scrollTop = element.scrollHeight;
}

async function captureViews(page: Page, prefix: string): Promise<void> {
  for (const view of ['Day', 'Week', 'Resources', 'List']) {
    await selectView(page, view);
    await captureScreen(page, `${prefix}-${view.toLowerCase()}`);
  }
}

test('calendar', async ({ page, demoOwner }) => {
  await openCalendar(page, demoOwner);
  await captureViews(page, 'calendar');
  await captureSheet(page, /^Team filter/, 'calendar-filter');
  await page.getByTestId('appointment-list').getByRole('button').first().click();
  await captureScreen(page, 'calendar-details');
  await page.getByRole('radio', { name: 'Cancelled' }).click();
  await captureScreen(page, 'calendar-cancel');
  await getButton(page.getByRole('dialog'), 'Close').click();
  await getButton(page, 'Reschedule').click();
  await captureScreen(page, 'calendar-reschedule');
});

test('a swipe to the next week', async ({ page, demoOwner }) => {
  test.skip(!isPhone(page), 'A tablet has no week strip.');
  await openCalendar(page, demoOwner);
  const friday = getButton(page, /^Friday/);
  await friday.tap({ trial: true });
  const pointer = await TouchPointer.pressAt(page, await getCenter(friday));
  await pointer.moveTo({ x: 60 });
  await pointer.release();
  await getButton(page, 'Today').waitFor();
  await captureScreen(page, 'calendar-next-week');
  await page.getByTestId('appointment-list').evaluate(scrollToEnd);
  await captureScreen(page, 'calendar-list-end');
  await selectView(page, 'Day');
  await page.getByTestId('time-grid').evaluate(scrollToEnd);
  await captureScreen(page, 'calendar-day-end');
});

test.describe('with a 12-hour clock', () => {
  test.use({ locale: 'en-US' });

  test('calendar', async ({ page, demoOwner }) => {
    await openCalendar(page, demoOwner);
    await captureViews(page, 'calendar-12-hour');
    await getButton(page, 'Book').click();
    await pickDateOrTime(page, 'Start time', '10:30');
    await captureScreen(page, 'calendar-12-hour-editor');
    await captureSheet(page, /^Service:/, 'calendar-service-sheet');
  });
});

test('calendar booking', async ({ page, owner }) => {
  await owner.patch('/me/membership', { timezone: 'America/New_York' });
  const member = await createMember(owner, 'Dev Kapoor', ['calendar']);
  const studio = await owner.post('/resources', { name: 'Studio A', kind: 'room' });
  const camera = await owner.post('/resources', { name: LONG_NAME, kind: 'camera' });
  const bookAppointment = await arrangeBooking(owner, {
    durationMin: 120,
    resourceIds: [studio.id],
  });
  const service = await owner.post('/services', { name: LONG_NAME, durationMin: 3000 });
  const contact = await createContact(owner, {
    firstName: 'Maximiliana-Josephine',
    lastName: 'Featherstonehaugh-Cholmondeley',
  });
  await bookAppointment(getLondonInstant('10:00'));
  const { id } = await bookAppointment(getLondonInstant('09:00'), {
    serviceId: service.id,
    contactId: contact.id,
    memberIds: [member.memberId],
    resourceIds: [camera.id],
  });
  await owner.patch(`/appointments/${id}`, { status: 'confirmed' });
  await openCalendar(page, owner);
  await startBooking(page, SUMMER_DATE, '10:30');
  await getSubmitButton(page).click();
  await captureScreen(page, 'calendar-editor-clash');
  await getButton(page, '12:00').click();
  await page.getByRole('switch').scrollIntoViewIfNeeded();
  await captureScreen(page, 'calendar-editor-free');
  await getSubmitButton(page).click();
  await page.getByTestId('highlighted-appointment').waitFor();
  await captureScreen(page, 'calendar-just-booked');
  await captureViews(page, 'calendar-long');
  await getButton(page, /^Full-day/)
    .first()
    .click();
  await captureScreen(page, 'calendar-long-details');
  await page.context().setOffline(true);
  await openSection(page, 'Calendar');
  await captureScreen(page, 'calendar-offline');
});

test('calendar of a member who sees only their own appointments', async ({ page, owner }) => {
  const member = await createMember(owner, 'Dev Kapoor', ['calendar']);
  const bookAppointment = await arrangeBooking(owner);
  await bookAppointment(getLondonInstant('09:00'));
  await bookAppointment(getLondonInstant('09:30'), { memberIds: [member.memberId] });
  await openCalendar(page, member);
  await goToDate(page, SUMMER_DATE);
  await captureScreen(page, 'calendar-busy-list');
  await selectView(page, 'Day');
  await captureScreen(page, 'calendar-busy-day');
});

test('a cancelled appointment whose slot is taken', async ({ page, owner }) => {
  const bookAppointment = await arrangeBooking(owner);
  const { id } = await bookAppointment(getLondonInstant('10:00'), { notes: 'Park at the back.' });
  await owner.patch(`/appointments/${id}`, { status: 'cancelled' });
  await bookAppointment(getLondonInstant('10:00'));
  await openApp(page, owner, `slatebook://appointments/${id}`);
  await page.getByRole('radio', { name: 'Confirmed' }).click();
  await page
    .getByText('That time has been taken')
    .evaluate((text) => text.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'calendar-details-clash');
});

test('calendar across a DST transition', async ({ page, owner }) => {
  const bookAppointment = await arrangeBooking(owner, { durationMin: 300 });
  await bookAppointment('2027-10-30T22:00:00+01:00');
  await openCalendar(page, owner);
  await goToDate(page, '2027-10-31');
  await selectView(page, 'Week');
  await captureScreen(page, 'calendar-dst-week');
  await startBooking(page, '2027-10-31', '01:30');
  await captureScreen(page, 'calendar-dst-repeated');
  await pickDateOrTime(page, 'Starts', '2027-03-28');
  await captureScreen(page, 'calendar-dst-gap');
});

test('empty and failed calendar', async ({ page, owner }) => {
  await openCalendar(page, owner);
  await captureViews(page, 'calendar-empty');
  await getButton(page, 'Book').click();
  await getButton(page, 'Add service').waitFor();
  await getSubmitButton(page).click();
  await captureScreen(page, 'calendar-editor-errors');
  await page.route('**/appointments?*', (route) => route.fulfill({ status: 500, json: {} }));
  await getButton(page, /^(Back|Close)$/).click();
  await goToDate(page, SUMMER_DATE);
  await captureScreen(page, 'calendar-failed');
});

for (const name of ['Services', 'Resources']) {
  test(`${name} settings`, async ({ page, demoOwner }) => {
    await openCalendar(page, demoOwner);
    await openSection(page, 'Settings');
    await getButton(page, new RegExp(`^${name}`)).click();
    await captureScreen(page, `calendar-settings-${name.toLowerCase()}`);
    await getButton(page, /^Add (service|resource)$/).click();
    await getButton(page, /^Save /).click();
    await captureScreen(page, `calendar-settings-${name.toLowerCase()}-editor`);
  });
}

test('empty and archived services', async ({ page, owner }) => {
  const bookAppointment = await arrangeBooking(owner, { name: LONG_NAME });
  await bookAppointment(getLondonInstant('10:00'));
  await openApp(page, owner);
  await openSection(page, 'Settings');
  await getButton(page, /^Services/).click();
  await getButton(page, `Actions for ${LONG_NAME}`).click();
  await captureScreen(page, 'calendar-settings-services-menu');
  await getButton(page, 'Archive').click();
  await getButton(page, 'Cancel').waitFor();
  await captureScreen(page, 'calendar-settings-services-archive');
  await getButton(page, 'Archive').click();
  await page.getByText('No services yet').waitFor();
  await captureScreen(page, 'calendar-settings-services-archived');
});

test('a calendar that is loading', async ({ page, owner }) => {
  await page.route('**/appointments?*', () => undefined);
  await openCalendar(page, owner);
  await captureScreen(page, 'calendar-loading-list', { isLoading: true });
  await selectView(page, 'Week');
  await captureScreen(page, 'calendar-loading-week', { isLoading: true });
});
