import type { Contact } from '@slatebook/contracts';

import { createContact, createEmailAddress, createMember } from '../../support/accounts';
import { getButton, getTextField, openApp, openSection, selectOption } from '../../support/app';
import { expect, test } from '../../support/fixtures';
import { waitForEmail } from '../../support/inbox';
import { readStoredCache, restartOffline, signInWithCode } from '../../support/team';

test('an invited person gets an e-mail, signs in and joins @tablet', async ({
  page,
  owner,
  openDevice,
}) => {
  const email = createEmailAddress('ana');
  await openApp(page, owner);
  await openSection(page, 'Team');
  await getButton(page, 'Invite').click();
  await getTextField(page, 'E-mail').fill(email);
  await page.getByRole('switch', { name: 'Calendar' }).click();
  await getButton(page, 'Send invitation').click();
  await waitForEmail(email, /Maya Osei invited you to Northlight Films/);

  const inviteePage = await openDevice();
  await openApp(inviteePage);
  await signInWithCode(inviteePage, email);
  await getTextField(inviteePage, 'Your name').fill('Ana Silva');
  await getButton(inviteePage, 'Continue').click();
  await getButton(inviteePage, 'Join Northlight Films').click();

  const navigation = inviteePage.getByTestId('main-navigation');
  await expect(navigation.getByRole('tab', { name: 'Conversations' })).toBeVisible();
  await expect(navigation.getByRole('tab', { name: 'Calendar' })).toHaveCount(0);
  await expect(getButton(page, /^Ana Silva/)).toBeVisible();
});

test('a permission change clears the old data on a second device, offline too', async ({
  page,
  owner,
  openDevice,
}) => {
  const member = await createMember(owner, 'Ana Silva', ['contacts.all']);
  await createContact(owner, { firstName: 'Hidden', lastName: 'Client', ownerId: owner.memberId });
  await createContact(member, { firstName: 'Own', lastName: 'Client', ownerId: member.memberId });
  const memberPage = await openDevice();
  await openApp(memberPage, member);
  await openSection(memberPage, 'Contacts');
  await expect.poll(() => readStoredCache(memberPage)).toContain('Hidden Client');

  await openApp(page, owner);
  await openSection(page, 'Team');
  await getButton(page, /^Ana Silva/).click();
  await getButton(page, 'Change access').click();
  await page.getByRole('radio', { name: 'Own contacts' }).click();
  await getButton(page, 'Save access').click();

  await expect(memberPage.getByText('Your access has changed.')).toBeVisible();
  await expect(memberPage.getByText('Hidden Client')).toHaveCount(0);
  await expect.poll(() => readStoredCache(memberPage)).not.toContain('Hidden Client');
  await openSection(memberPage, 'Contacts');
  await expect.poll(() => readStoredCache(memberPage)).toContain('Own Client');

  await restartOffline(memberPage);
  await openSection(memberPage, 'Contacts');
  await expect(getButton(memberPage, /Own Client/)).toBeVisible();
  await expect(memberPage.getByText('Hidden Client')).toHaveCount(0);
});

test('removal closes the workspace on the member’s device and hands over their contacts', async ({
  page,
  owner,
  openDevice,
}) => {
  const member = await createMember(owner, 'Ana Silva', ['contacts.assigned']);
  const successor = await createMember(owner, 'Ben Clarke', ['contacts.assigned']);
  const contact = await createContact(member);
  const memberPage = await openDevice();
  await openApp(memberPage, member);
  await openSection(memberPage, 'Contacts');
  await expect.poll(() => readStoredCache(memberPage)).toContain('Amara Nwosu');

  await openApp(page, owner);
  await openSection(page, 'Team');
  await getButton(page, /^Ana Silva/).click();
  await getButton(page, 'Remove from team').click();
  await selectOption(page, 'Hand over to', 'Ben Clarke');
  await expect(page.getByTestId('handover-contacts')).toHaveText('Contacts1');
  await getButton(page, 'Remove and hand over').click();

  await expect(memberPage.getByText('You’re no longer in Northlight Films.')).toBeVisible();
  await expect(getButton(memberPage, 'Create workspace')).toBeVisible();
  await expect.poll(() => readStoredCache(memberPage)).toBe('');
  await expect(getButton(page, /^Ben Clarke/)).toBeVisible();
  await expect(getButton(page, /^Ana Silva/)).toHaveCount(0);
  expect((await owner.get<Contact>(`/contacts/${contact.id}`)).ownerId).toBe(successor.memberId);
});
