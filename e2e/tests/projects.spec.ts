import type { Page } from '@playwright/test';
import type { PaginatedProjectCardList, Project } from '@slatebook/contracts';

import { createContact, type Account } from '../support/accounts';
import {
  getButton,
  getTextField,
  isPhone,
  openApp,
  openSection,
  pickDateOrTime,
} from '../support/app';
import { expect, test } from '../support/fixtures';
import { createProjects, getCard, liftCard } from '../support/projects';
import { getCenter, TouchPointer } from '../support/touch';

async function openBoard(page: Page, account: Account): Promise<void> {
  await openApp(page, account);
  await openSection(page, 'Projects');
}

async function fetchTitles(account: Account, status: string): Promise<string[]> {
  const { results } = await account.get<PaginatedProjectCardList>(
    `/projects?status=${status}&limit=50`,
  );
  return results.map(({ title }) => title);
}

/** Opens the editor, and fills in the title and the client. */
async function startProject(page: Page, title: string): Promise<void> {
  await getButton(page, 'New project').click();
  await getTextField(page, 'Title').fill(title);
  await getButton(page, /^Client:/).click();
  await getButton(page.getByRole('dialog'), /Amara Nwosu/).click();
}

function getColumn(page: Page, status: string) {
  return page.getByTestId(`column-${status}`);
}

test('acceptance 11: a drag from booked to editing updates another dashboard @tablet', async ({
  page,
  owner,
  openDevice,
}) => {
  await createProjects(owner, [{ title: 'Harbour launch' }]);
  const dashboard = await openDevice();
  await openApp(dashboard, owner);
  await expect(dashboard.getByTestId('project-count-booked')).toHaveText('1');
  await openBoard(page, owner);

  const pointer = await liftCard(page, 'Harbour launch');
  if (isPhone(page)) {
    await pointer.moveTo(await getCenter(page.getByTestId('drop-editing')));
  } else {
    await pointer.moveTo({ x: page.viewportSize()!.width - 10 });
    await expect(getColumn(page, 'archived')).toBeInViewport({ ratio: 0.95 });
    await pointer.moveTo(await getCenter(getColumn(page, 'editing')));
  }
  await pointer.release();

  await expect(dashboard.getByTestId('project-count-editing')).toHaveText('1', { timeout: 5000 });
  await expect(dashboard.getByTestId('project-count-booked')).toHaveText('0');
  expect(await fetchTitles(owner, 'editing')).toEqual(['Harbour launch']);
});

test('a card held at the edge turns the pages, and Undo returns it', async ({ page, owner }) => {
  await createProjects(owner, [{ title: 'Atlas' }, { title: 'Birch' }]);
  await openBoard(page, owner);

  const pointer = await liftCard(page, 'Birch');
  await pointer.moveTo({ x: page.viewportSize()!.width - 10 });
  await expect(getColumn(page, 'archived')).toBeInViewport({ ratio: 1 });
  await pointer.release();
  await expect(getCard(getColumn(page, 'archived'), 'Birch')).toBeInViewport();

  await getButton(page, 'Undo').click();
  await expect(getCard(getColumn(page, 'booked'), 'Birch')).toBeAttached();
  await expect.poll(() => fetchTitles(owner, 'booked')).toEqual(['Atlas', 'Birch']);
});

test('a card held at the bottom scrolls its column through the next page', async ({
  page,
  owner,
}) => {
  await createProjects(
    owner,
    Array.from({ length: 23 }, (_, index) => ({ title: `Film ${index + 10}` })),
  );
  await openBoard(page, owner);

  const pointer = await liftCard(page, 'Film 10');
  await pointer.moveTo({ y: page.viewportSize()!.height - 60 });
  await expect(getButton(page, 'Add project to Booked')).toBeInViewport({
    ratio: 1,
    timeout: 60_000,
  });
  await pointer.release();

  await expect
    .poll(async () => (await fetchTitles(owner, 'booked')).slice(-2))
    .toEqual(['Film 32', 'Film 10']);
  await expect(getCard(page, 'Film 10')).toBeInViewport();
});

test('a swipe scrolls the board and lifts no card', async ({ page, owner }) => {
  await createProjects(owner, [{ title: 'Atlas' }]);
  await openBoard(page, owner);
  await expect(page.getByRole('tab', { name: /Booked/, selected: true })).toBeVisible();

  const { y } = await getCenter(getCard(page, 'Atlas'));
  const pointer = await TouchPointer.pressAt(page, { x: 300, y });
  await pointer.moveTo({ x: 10 });
  await expect(page.getByRole('tab', { name: /Pre-production/, selected: true })).toBeVisible();
  await expect(page.getByTestId('dragged-card')).toBeHidden();
});

test('a drop between two cards survives an edit, on two devices @tablet-only', async ({
  page,
  owner,
  openDevice,
}) => {
  const [, birchId] = await createProjects(owner, [
    { title: 'Atlas' },
    { title: 'Birch' },
    { title: 'Dune', status: 'inquiry' },
  ]);
  await openBoard(page, owner);

  const pointer = await liftCard(page, 'Dune');
  await pointer.moveTo(await getCenter(getCard(page, 'Birch')));
  await pointer.release();
  await expect.poll(() => fetchTitles(owner, 'booked')).toContain('Dune');
  await owner.patch(`/projects/${birchId}`, { notes: 'Bring the drone.' });
  const secondDevice = await openDevice();
  await openBoard(secondDevice, owner);

  for (const device of [page, secondDevice])
    await expect(getColumn(device, 'booked').getByTestId('board-card')).toHaveText([
      /Atlas/,
      /Dune/,
      /Birch/,
    ]);
});

test('rotating keeps the column, the open project and dragging', async ({ page, owner }) => {
  const phoneSize = page.viewportSize()!;
  await createProjects(owner, [{ title: 'Atlas', status: 'shooting' }]);
  await openBoard(page, owner);
  await getCard(page, 'Atlas').click();

  await page.setViewportSize({ width: 1180, height: 820 });
  await expect(page.getByRole('heading', { name: 'Atlas' })).toBeInViewport();
  await page.setViewportSize(phoneSize);
  await getButton(page.getByTestId('detail-pane'), 'Back').click();

  await expect(page.getByRole('tab', { name: /Shooting/, selected: true })).toBeInViewport();
  await liftCard(page, 'Atlas');
});

test('a shoot date stays the same in Los Angeles and Auckland', async ({ browser, owner }) => {
  const [projectId] = await createProjects(owner, [{ title: 'Atlas', shootDate: '2027-06-12' }]);
  for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
    const page = await browser.newPage({ timezoneId });
    await openApp(page, owner, `slatebook://projects/${projectId}`);
    await getButton(page, 'Edit project').click();
    await getButton(page, /^Shoot date: Sat,? 12 Jun/).click();
    await getButton(page, 'Done').click();
    await getButton(page, 'Save project').click();
    await expect(page.getByTestId('toast')).toContainText('saved');
    await page.close();
    expect((await owner.get<Project>(`/projects/${projectId}`)).shootDate).toBe('2027-06-12');
  }
});

test('the board moves to the column of a new project', async ({ page, owner }) => {
  await createProjects(owner, [{ title: 'Birch', status: 'editing' }]);
  await openBoard(page, owner);
  await expect(getCard(page, 'Birch')).toBeInViewport();
  await startProject(page, 'Atlas');
  await getButton(page, 'Save project').click();
  await expect(getCard(page, 'Atlas')).toBeInViewport({ ratio: 0.9 });
});

test('a new project gets a checklist that is ticked and dragged in place', async ({
  page,
  owner,
}) => {
  await createContact(owner);
  await openBoard(page, owner);
  await startProject(page, 'Atlas');
  await pickDateOrTime(page, 'Shoot date', '2027-06-12');
  await getTextField(page, 'Value').fill('4,800');
  await page.getByRole('switch', { name: 'Start with a checklist' }).click();
  await getButton(page, 'Save project').click();
  await getCard(page, '£4,800').click();

  const getItem = (name: string) => page.getByRole('checkbox', { name });
  await getItem('Highlight film').click();
  const destination = await getCenter(getItem('Highlight film'));
  const pointer = await TouchPointer.pressAt(page, await getCenter(getItem('60-second teaser')));
  await page.waitForEvent('console', (message) => message.text() === 'haptic lift');
  await pointer.moveTo({ y: destination.y + 10 });
  await pointer.release();

  const [{ id }] = (await owner.get<PaginatedProjectCardList>('/projects')).results;
  await expect
    .poll(async () => (await owner.get<Project>(`/projects/${id}`)).deliverables.slice(0, 2))
    .toMatchObject([
      { text: 'Highlight film', done: true },
      { text: '60-second teaser', done: false },
    ]);
});

test('the dashboard’s overdue list opens the projects that it counts', async ({ page, owner }) => {
  await createProjects(owner, [
    { title: 'Overdue film', dueDate: '2020-01-01' },
    { title: 'Undated film' },
  ]);
  await openApp(page, owner);
  await getButton(page, 'Overdue projects: See all').click();
  await expect(page.getByRole('heading', { name: 'Overdue projects' })).toBeHidden();
  await expect(getButton(page, /^(Overdue|Undated) film/)).toHaveText([/Overdue film/]);
});
