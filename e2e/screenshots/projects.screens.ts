import { createContact, createMember } from '../support/accounts';
import { getButton, isPhone, openApp, openSection, pickDateOrTime } from '../support/app';
import { captureScreen } from '../support/capture';
import { captureSheet } from '../support/capture-sheet';
import { expect, test } from '../support/fixtures';
import { createProjects, getCard, liftCard } from '../support/projects';
import { getCenter } from '../support/touch';

const LONG_TITLE =
  'The Featherstonehaugh and Wolfeschlegelsteinhausen three-day wedding celebration';

test('projects', async ({ page, demoOwner }) => {
  await openApp(page, demoOwner);
  await openSection(page, 'Projects');
  if (isPhone(page)) await page.getByRole('tab', { name: /Booked/ }).click();
  await captureScreen(page, 'projects-board');

  const pointer = await liftCard(page, 'Amara & Theo wedding');
  const { x, y } = await getCenter(page.getByTestId('dragged-card'));
  await pointer.moveTo(isPhone(page) ? { x: x + 20, y: y + 140 } : { x: x + 210, y: y + 190 });
  await captureScreen(page, 'projects-drag');
  if (isPhone(page)) {
    await pointer.moveTo(await getCenter(page.getByTestId('drop-editing')));
    await captureScreen(page, 'projects-drag-statuses');
  }
  // A release over the header cancels, which leaves the demo unchanged.
  await pointer.moveTo({ y: 2 });
  await pointer.release();

  await getButton(page, 'Actions for Amara & Theo wedding').click();
  await captureScreen(page, 'projects-card-menu');
  await getButton(page, 'Close').click();
  if (isPhone(page)) await getButton(page, 'Search and filter').click();
  await getButton(page, 'Show as a list').click();
  await captureScreen(page, 'projects-list');
  await getButton(page, 'Show as a board').click();
  await page.getByRole('searchbox', { name: 'Search projects' }).fill('Isla');
  await expect(getCard(page, 'Amara & Theo wedding')).toBeHidden();
  await captureScreen(page, 'projects-search');

  await getCard(page, 'Isla & Ben highlights').click();
  await captureScreen(page, 'projects-details');
  await page.getByText('Project created').evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'projects-details-history');
  await getButton(page, 'Edit project').click();
  await captureScreen(page, 'projects-editor');
});

test('projects in a new workspace', async ({ page, owner }) => {
  await openApp(page, owner);
  await openSection(page, 'Projects');
  await captureScreen(page, 'projects-empty');
  await getButton(page, 'New project').click();
  await pickDateOrTime(page, 'Shoot date', '2027-06-12');
  await pickDateOrTime(page, 'Due date', '2027-06-01');
  await getButton(page, 'Save project').click();
  await captureScreen(page, 'projects-editor-errors');
});

test('project sheets', async ({ page, demoOwner }) => {
  await openApp(page, demoOwner);
  await openSection(page, 'Projects');
  await getCard(page, 'Chloe & Ravi wedding').click();
  await captureSheet(page, /^Status:/, 'projects-status-sheet');
  await captureSheet(page, 'Change assignees', 'projects-assignees-sheet');
  await captureSheet(page, 'Actions for Ceremony, full length', 'projects-deliverable-menu');
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'projects-details-menu');
  await getButton(page, 'Delete').click();
  await getButton(page, 'Cancel').waitFor();
  await captureScreen(page, 'projects-delete');
});

test('filtered and offline projects', async ({ page, demoOwner }) => {
  await openApp(page, demoOwner);
  await openSection(page, 'Projects');
  await getCard(page, 'Chloe & Ravi wedding').waitFor();
  await page.context().setOffline(true);
  await captureScreen(page, 'projects-offline');
  await page.context().setOffline(false);
  if (isPhone(page)) await getButton(page, 'Search and filter').click();
  await captureSheet(page, /^Assignee:/, 'projects-filter-sheet');
  await page.getByRole('searchbox', { name: 'Search projects' }).fill('Zeppelin');
  await expect(page.getByTestId('project-board')).toBeHidden();
  await captureScreen(page, 'projects-no-results');
});

test('projects with long names and large amounts', async ({ page, owner }) => {
  const colleague = await createMember(owner, 'Bartholomew Montgomery-Wolfeschlegelstein', [
    'projects',
  ]);
  const { id: contactId } = await createContact(owner, {
    firstName: 'Maximiliana-Josephine',
    lastName: 'Featherstonehaugh-Cholmondeley',
    phone: '+447700900124',
  });
  const dates = { shootDate: '2024-11-28', dueDate: '2024-12-28' };
  await createProjects(owner, [
    {
      title: LONG_TITLE,
      status: 'pre_production',
      valueMinor: 99_999_999_999,
      contactId,
      assigneeIds: [owner.memberId, colleague.memberId],
      ...dates,
    },
    { title: 'Teaser', status: 'pre_production', shootDate: '2030-11-28', dueDate: '2030-12-28' },
  ]);
  await openApp(page, owner);
  await openSection(page, 'Projects');
  await captureScreen(page, 'projects-long-board');
  if (isPhone(page)) await getButton(page, 'Search and filter').click();
  await getButton(page, 'Show as a list').click();
  await captureScreen(page, 'projects-long-list');
  await page.getByTestId('project-list').getByText(LONG_TITLE).click();
  await captureScreen(page, 'projects-long-details');
  await page.getByText('Deliverables', { exact: true }).evaluate((title) => title.scrollIntoView());
  await captureScreen(page, 'projects-details-empty-sections');
});

test('projects that fail to load', async ({ page, owner }) => {
  let failRequest!: () => void;
  const failure = new Promise<void>((resolve) => (failRequest = resolve));
  await page.route('**/projects/board*', async (route) => {
    await failure;
    await route.fulfill({ status: 500, json: {}, headers: { 'Access-Control-Allow-Origin': '*' } });
  });
  await openApp(page, owner);
  await openSection(page, 'Projects');
  await captureScreen(page, 'projects-loading', { isLoading: true });
  failRequest();
  await captureScreen(page, 'projects-error');
});
