import type { PaginatedCalendarEntryList } from '@slatebook/contracts';

import { createContact, createMember, type Account } from '../support/accounts';
import { getButton, getTextField, openApp, pickDateOrTime } from '../support/app';
import {
  arrangeBooking,
  getLondonInstant,
  getSubmitButton,
  goToDate,
  openCalendar,
  selectContact,
  selectView,
  startBooking,
  SUMMER_DATE,
} from '../support/calendar';
import { expect, test } from '../support/fixtures';

async function listStartTimes(account: Account): Promise<number[]> {
  const { results } = await account.get<PaginatedCalendarEntryList>('/appointments');
  return results.map(({ startUtc }) => Date.parse(startUtc));
}

// Every time below is entered and shown in a timezone other than the device's.
test.use({ timezoneId: 'Pacific/Auckland' });

test('acceptance 4: a booking of two members is scrolled to and highlighted @tablet', async ({
  page,
  owner,
}) => {
  await createMember(owner, 'Ben Ito', ['calendar']);
  await owner.post('/services', { name: 'Studio interview', durationMin: 60, requiredMembers: 2 });
  const bookCall = await arrangeBooking(owner, { name: 'Call' });
  for (let hour = 0; hour < 10; hour++) await bookCall(getLondonInstant(`0${hour}:00`));
  await openCalendar(page, owner);
  await getButton(page, 'Team filter: Everyone').click();
  await page.getByRole('radio', { name: 'Ben Ito' }).click();
  await selectView(page, 'Week');

  await startBooking(page, SUMMER_DATE, '10:00');
  await getSubmitButton(page).click();
  await expect(page.getByText('This service needs 2 people.')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Maya' }).click();
  await expect(page.getByText('Everyone is free at this time.')).toBeVisible();
  await getSubmitButton(page).click();

  const card = page.getByTestId('highlighted-appointment');
  await expect(card).toBeInViewport({ ratio: 1 });
  await expect(card).toContainText('Just booked');
  await expect(card).toHaveAccessibleName(
    /^Studio interview.*10:00–11:00 GMT\+1(?=.*Ben)(?=.*Maya)/,
  );
  expect(await listStartTimes(owner)).toContain(Date.parse(getLondonInstant('10:00')));
});

test('acceptance 5: a clash is refused and named, and a next slot books', async ({
  page,
  owner,
}) => {
  const bookAppointment = await arrangeBooking(owner);
  await bookAppointment(getLondonInstant('10:00'));
  await openCalendar(page, owner);

  await startBooking(page, SUMMER_DATE, '10:30');
  await expect(page.getByText('Maya Osei is already booked')).toBeVisible();
  await expect(page.getByText('10:00–11:00 GMT+1, Studio interview')).toBeVisible();
  await getSubmitButton(page).click();
  await expect(page.getByText('Not saved. Already booked at that time: Maya Osei.')).toBeVisible();
  expect(await listStartTimes(owner)).toHaveLength(1);

  await getButton(page, '11:00').click();
  await getSubmitButton(page).click();
  await expect(page.getByTestId('highlighted-appointment')).toHaveAccessibleName(/11:00–12:00/);
});

test('acceptance 6: 15:00 in London shows as 10:00 in New York', async ({ page, owner }) => {
  await owner.patch('/me/membership', { timezone: 'America/New_York' });
  const bookAppointment = await arrangeBooking(owner);
  await bookAppointment(getLondonInstant('15:00'));
  await openCalendar(page, owner);
  const list = page.getByTestId('appointment-list');
  await expect(list).toContainText(/London \(GMT\+1\).*15:00/);

  await page.getByRole('radio', { name: 'Mine · New York' }).click();

  await expect(list).toContainText(/New York \(GMT-4\).*10:00/);
  await expect(list).not.toContainText('15:00');
});

test('acceptance 12: Refresh shows a new appointment while the socket is down', async ({
  page,
  owner,
}) => {
  let blockedSocketCount = 0;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    blockedSocketCount++;
    return socket.close();
  });
  const bookAppointment = await arrangeBooking(owner);
  await openCalendar(page, owner);
  const emptyTitle = page.getByText('Nothing booked from here on');
  await expect(emptyTitle).toBeVisible();
  await expect.poll(() => blockedSocketCount).toBeGreaterThan(0);
  await bookAppointment(getLondonInstant('15:00'));
  await expect(emptyTitle).toBeVisible();

  await getButton(page, 'Refresh').click();

  await expect(getButton(page, /^Studio interview, Amara Nwosu/)).toBeVisible();
});

test('an empty slot starts the first booking, with a service created on the way', async ({
  page,
  owner,
}) => {
  await createContact(owner);
  await owner.post('/resources', { name: 'Mavic 3', kind: 'drone' });
  await openCalendar(page, owner);
  await goToDate(page, SUMMER_DATE);
  await selectView(page, 'Resources');

  await getButton(page, 'Book Mavic 3, 09:00').click();
  await getButton(page, 'Add service').click();
  await getTextField(page, 'Name').fill('Drone survey');
  await getTextField(page, 'Length (minutes)').fill('30');
  await getButton(page, 'Save service').click();
  await expect(getButton(page, 'Service: Drone survey')).toBeVisible();
  await selectContact(page, 'Amara Nwosu');
  await getSubmitButton(page).click();
  await expect(page.getByTestId('highlighted-appointment')).toBeVisible();
  await selectView(page, 'Resources');

  const row = page.getByTestId('resource-row-Mavic 3');
  await expect(getButton(row, /^Drone survey.*09:00–10:30/)).toBeInViewport();
});

test('a cancelled appointment whose slot was taken is rescheduled', async ({ page, owner }) => {
  const bookAppointment = await arrangeBooking(owner);
  const { id } = await bookAppointment(getLondonInstant('10:00'));
  await openApp(page, owner, `slatebook://appointments/${id}`);
  await page.getByRole('radio', { name: 'Cancelled' }).click();
  await getButton(page, 'Cancel without an e-mail').click();
  await expect(page.getByRole('radio', { name: 'Cancelled' })).toBeChecked();
  await bookAppointment(getLondonInstant('10:00'));

  await page.getByRole('radio', { name: 'Confirmed' }).click();
  await expect(page.getByText('Maya Osei is already booked')).toBeVisible();
  await getButton(page, 'Reschedule').click();
  await pickDateOrTime(page, 'Start time', '14:00');
  await getButton(page, 'Save changes').click();

  await expect(page.getByText('14:00–15:00 GMT+1 · London')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Scheduled' })).toBeChecked();
});
