import type { PaginatedActivityList, PaginatedContactList } from '@slatebook/contracts';

import { createContact, createMember } from '../support/accounts';
import {
  getButton,
  getTextField,
  openApp,
  openSection,
  pickDateOrTime,
  selectOption,
  waitForHandoff,
} from '../support/app';
import { buildContactLink, openContactTab } from '../support/contacts';
import { expect, test } from '../support/fixtures';
import { signInWithCode } from '../support/team';
import { expectVideoToPlay, generateVideo, MEGABYTE, pickVideo } from '../support/videos';

const PHONE = '+447700900123';

test('acceptance 2: a contact without an address is refused @tablet', async ({ page, owner }) => {
  await openApp(page, owner);
  await openSection(page, 'Contacts');
  await getButton(page, 'Add contact').click();
  await getTextField(page, 'First name').fill('Mia');
  await getButton(page, 'Save contact').click();

  await expect(page.getByText('Add an e-mail address or a phone number.')).toBeVisible();
  expect((await owner.get<PaginatedContactList>('/contacts')).results).toEqual([]);
});

test('acceptance 3: a logged call is linked to its workflow @tablet', async ({ page, owner }) => {
  await createContact(owner, { phone: PHONE });
  await owner.post('/workflows', { name: 'Follow-up', trigger: 'call_logged', steps: [] });
  await openApp(page, owner);
  await openSection(page, 'Contacts');
  await getButton(page, /Amara Nwosu/).click();

  const handoff = waitForHandoff(page);
  await getButton(page, 'Call').click();
  expect(await handoff).toBe(`tel:${PHONE}`);
  await page.getByRole('radio', { name: 'No answer' }).click();
  await selectOption(page, 'Workflow', 'Follow-up');
  await getButton(page, 'Log call').click();
  await expect(page.getByText('Call with Amara Nwosu logged')).toBeVisible();
  await openContactTab(page, 'Activity');

  await expect(page.getByTestId('timeline-entry')).toHaveText([/No answer · Follow-up/]);
});

test('acceptance 9: a shared link to another member’s contact is denied', async ({
  page,
  owner,
  openDevice,
}) => {
  const contact = await createContact(owner, { ownerId: owner.memberId });
  const member = await createMember(owner, 'Ana Silva', ['contacts.assigned']);
  await openApp(page, owner, buildContactLink(owner, contact.id));
  await getButton(page, 'More actions').click();
  const handoff = waitForHandoff(page);
  await getButton(page, /^Share link/).click();
  const sharedLink = await handoff;

  const memberPage = await openDevice();
  await openApp(memberPage, member, sharedLink);

  await expect(memberPage.getByText('You don’t have access to this')).toBeVisible();
  await expect(memberPage.getByText('Amara')).toHaveCount(0);
});

test('acceptance 10: a 20 MB video uploads and plays in Overview', async ({ page, owner }) => {
  await owner.post('/custom-fields', { label: 'Venue walk-through', kind: 'video' });
  const contact = await createContact(owner);
  const videoPath = await generateVideo(20 * MEGABYTE);
  await openApp(page, owner, buildContactLink(owner, contact.id));
  await getButton(page, 'Edit contact').click();

  // Holding the status request keeps the completed progress bar on screen.
  let releaseStatus!: () => void;
  const progressChecked = new Promise<void>((resolve) => (releaseStatus = resolve));
  await page.route(/\/media\/[0-9a-f-]{36}$/, (route) =>
    progressChecked.then(() => route.continue()),
  );
  await pickVideo(page, 'Venue walk-through', videoPath);
  await expect(page.getByRole('progressbar', { name: 'Upload progress' })).toHaveAttribute(
    'aria-valuenow',
    '100',
  );
  releaseStatus();
  await getButton(page, 'Save contact').click({ timeout: 60_000 });
  await expect(getButton(page, 'Save contact')).toBeHidden();

  await getButton(page, 'Play Venue walk-through').click();
  await expectVideoToPlay(page);
});

test('a contact link opens after sign-in', async ({ page, owner }) => {
  const contact = await createContact(owner);
  await openApp(page, undefined, buildContactLink(owner, contact.id));
  await signInWithCode(page, owner.email);
  await expect(page.getByRole('heading', { name: 'Amara Nwosu' })).toBeVisible();
});

test('a call logged offline survives a restart and is sent once', async ({
  page,
  context,
  owner,
}) => {
  const contact = await createContact(owner, { phone: PHONE });
  await openApp(page, owner, buildContactLink(owner, contact.id));
  await openContactTab(page, 'Activity');
  await context.setOffline(true);
  await getButton(page, 'Call').click();
  await page.getByRole('radio', { name: 'Voicemail' }).click();
  await getButton(page, 'Log call').click();
  await expect(page.getByTestId('timeline-entry')).toHaveText([/Voicemail.*Pending/]);

  await page.close();
  await context.setOffline(false);
  const restartedPage = await context.newPage();
  await openApp(restartedPage);

  await expect(restartedPage.getByText('Call with Amara Nwosu logged')).toBeVisible();
  const { results } = await owner.get<PaginatedActivityList>(`/contacts/${contact.id}/activities`);
  expect(results).toMatchObject([{ kind: 'call', outcome: 'voicemail' }]);
});

test('a contact with a duplicate phone and custom values is saved', async ({ page, owner }) => {
  await createContact(owner, { phone: '+442079460958', tags: ['wedding'] });
  const guests = await owner.post('/custom-fields', { label: 'Guests', kind: 'number' });
  const eventDate = await owner.post('/custom-fields', { label: 'Event date', kind: 'date' });
  const cover = await owner.post('/custom-fields', {
    label: 'Cover',
    kind: 'select',
    options: ['Full day'],
  });
  await openApp(page, owner);
  await openSection(page, 'Contacts');
  await getButton(page, 'Add contact').click();
  await getTextField(page, 'Last name').fill('Okafor');
  await getTextField(page, 'Phone').fill('020 7946 0958');
  await expect(page.getByText('Amara Nwosu has the same phone number.')).toBeVisible();
  await getButton(page, 'Add tag wedding').click();
  await getTextField(page, 'Guests').fill('140');
  await pickDateOrTime(page, 'Event date', '2037-06-12');
  await selectOption(page, 'Cover', 'Full day');
  await getButton(page, 'Save contact').click();

  await expect(page.getByRole('heading', { name: 'Okafor' })).toBeVisible();
  expect((await owner.get<PaginatedContactList>('/contacts?search=okafor')).results).toMatchObject([
    {
      phone: '+442079460958',
      tags: ['wedding'],
      customValues: { [guests.id]: 140, [eventDate.id]: '2037-06-12', [cover.id]: 'Full day' },
    },
  ]);
});

test('Undo restores a deleted contact', async ({ page, owner }) => {
  await createContact(owner);
  await openApp(page, owner);
  await openSection(page, 'Contacts');
  await getButton(page, /Amara Nwosu/).click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete contact').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('No contacts yet')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getButton(page, /Amara Nwosu/)).toBeVisible();
});
