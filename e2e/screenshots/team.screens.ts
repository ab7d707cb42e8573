import { createContact, createEmailAddress, createMember, createOwner } from '../support/accounts';
import { getButton, getTextField, isPhone, openApp, openSection } from '../support/app';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { addVirtualAuthenticator, openMore, signInWithCode } from '../support/team';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley';
const LONG_BUSINESS_NAME = 'Featherstonehaugh Wedding Films and Aerial Photography';
const SETTINGS = ['Profile', 'Passkeys', 'Notifications', 'Workspace', 'Plan', 'Delete account'];

test('team', async ({ page, owner }) => {
  await openApp(page, owner);
  await openSection(page, 'Team');
  await captureScreen(page, 'team-empty');

  const member = await createMember(owner, 'Ana Silva', [
    'contacts.assigned',
    'calendar',
    'projects',
  ]);
  await createMember(owner, LONG_NAME, []);
  const contact = await createContact(owner, { ownerId: member.memberId });
  const service = await owner.post('/services', { name: 'Wedding shoot', durationMin: 60 });
  const startUtc = new Date(Date.now() + 7 * 24 * 60 * 60 * 1000).toISOString();
  for (const { memberId } of [owner, member]) {
    const booking = { serviceId: service.id, contactId: contact.id, startUtc };
    await owner.post('/appointments', { ...booking, memberIds: [memberId] });
  }
  await getButton(page, 'Invite').click();
  await getTextField(page, 'E-mail').fill(member.email);
  await getButton(page, 'Send invitation').click();
  await captureScreen(page, 'team-invite-error');
  await getTextField(page, 'E-mail').fill(createEmailAddress('theo'));
  await getButton(page, 'Send invitation').click();
  await captureScreen(page, 'team-list');

  await getButton(page, /^theo/).click();
  await captureScreen(page, 'team-invitation');
  await getButton(page.getByTestId('detail-pane'), /^(Back|Close)$/).click();
  await getButton(page, /^Ana Silva/).click();
  await captureScreen(page, 'team-member');
  await getButton(page, 'Change access').click();
  await captureScreen(page, 'team-access');
  await getButton(page, 'Save access').click();
  await getButton(page, 'Remove from team').click();
  await captureScreen(page, 'team-removal');
});

test('more and settings', async ({ page, owner }) => {
  const otherOwner = await createOwner({ name: LONG_BUSINESS_NAME });
  await otherOwner.post('/members', {
    email: owner.email,
    permissions: ['contacts.all', 'calendar'],
  });
  await addVirtualAuthenticator(page);
  await page.addInitScript(() => {
    localStorage.setItem('preview:push', 'denied');
    localStorage.setItem('preview:purchase', 'refused');
  });
  await openApp(page, owner);
  await openMore(page);
  await captureScreen(page, 'more');
  await openSection(page, 'Settings');
  await captureScreen(page, 'settings');

  for (const name of SETTINGS) {
    await getButton(page.getByTestId('settings-list'), name).click();
    if (name === 'Plan') await getButton(page, 'Choose Yearly').click();
    await captureScreen(page, `settings-${name.toLowerCase().replace(' ', '-')}`);
    if (name === 'Passkeys') {
      await getButton(page, 'Add a passkey').click();
      await captureScreen(page, 'settings-passkeys-list');
    }
    if (isPhone(page)) await getButton(page.getByTestId('detail-pane'), 'Back').click();
  }
});

test('notifications', async ({ page, owner }) => {
  const member = await createMember(owner, 'Ana Silva', ['contacts.all', 'calendar']);
  const contact = await createContact(member, { firstName: LONG_NAME, type: 'lead' });
  await openApp(page, owner);
  await expect(getButton(page, 'Notifications, 1 unread')).toBeVisible();
  const service = await owner.post('/services', { name: 'Wedding shoot', durationMin: 60 });
  await member.post('/appointments', {
    serviceId: service.id,
    contactId: contact.id,
    startUtc: new Date(Date.now() + 24 * 60 * 60 * 1000).toISOString(),
    memberIds: [member.memberId],
  });
  await expect(page.getByTestId('notification-banner')).toBeVisible();
  await captureScreen(page, 'notifications-banner');
  await getButton(page, 'Notifications, 2 unread').click();
  await captureScreen(page, 'notifications');
  await page.context().setOffline(true);
  await captureScreen(page, 'notifications-offline');
});

test('invitation before a workspace', async ({ page, owner }) => {
  const email = createEmailAddress('theo');
  await owner.post('/members', {
    email,
    permissions: ['contacts.assigned', 'calendar', 'projects'],
  });
  await openApp(page);
  await signInWithCode(page, email);
  await getTextField(page, 'Your name').fill('Theo Marsh');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'auth-invitations');
  await getButton(page, 'Delete account').click();
  await captureScreen(page, 'auth-delete-account');
  await getButton(page, 'Keep my account').click();
  await getButton(page, 'Join Northlight Films').click();
  await expect(page.getByTestId('main-navigation')).toBeVisible();
  await captureScreen(page, 'auth-passkey-offer');
});
