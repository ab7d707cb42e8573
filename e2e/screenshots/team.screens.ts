import type { Member, PaginatedMemberList } from '@slatebook/contracts';

import { createContact, createEmailAddress, createMember } from '../support/accounts';
import { getButton, getTextField, isPhone, openApp, openSection } from '../support/app';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { scrollTo } from '../support/scroll';
import { LONG_MEMBER_NAME } from '../support/team';

test('team', async ({ page, owner }) => {
  async function closeDetails(): Promise<void> {
    if (isPhone(page)) await getButton(page.getByTestId('detail-pane'), 'Back').click();
  }
  await openApp(page, owner);
  await openSection(page, 'Team');
  await captureScreen(page, 'team-empty');

  const member = await createMember(owner, 'Ana Silva', [
    'contacts.assigned',
    'calendar',
    'projects',
  ]);
  await createMember(owner, LONG_MEMBER_NAME, []);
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
  await page.getByRole('radio', { name: 'No contacts' }).click();
  await scrollTo(page.getByRole('radio', { name: 'No contacts' }));
  await captureScreen(page, 'team-invite-permissions');
  await getTextField(page, 'E-mail').fill(createEmailAddress('theo.featherstonehaugh'));
  await getButton(page, 'Send invitation').click();
  await captureScreen(page, 'team-list');
  await page.getByText(/^Invitation sent/).waitFor({ state: 'hidden' });

  await getButton(page, /^theo/).click();
  await captureScreen(page, 'team-invitation');
  await getButton(page, 'Revoke invitation').click();
  await captureScreen(page, 'team-invitation-revoke');
  await getButton(page, 'Cancel').click();
  await closeDetails();
  await getButton(page, /^Maya Osei \(you\)/).click();
  await captureScreen(page, 'team-only-owner');
  await closeDetails();
  await getButton(page, /^Maximiliana/).click();
  await captureScreen(page, 'team-member-long');
  await getButton(page, 'Remove from team').click();
  await captureScreen(page, 'team-removal-long');
  await getButton(page, /^(Back|Close)$/)
    .last()
    .click();
  await closeDetails();
  await getButton(page, /^Ana Silva/).click();
  await captureScreen(page, 'team-member');
  await getButton(page, 'Change access').click();
  await captureScreen(page, 'team-access');
  await getButton(page, /^(Back|Close)$/)
    .last()
    .click();
  await getButton(page, 'Remove from team').click();
  await captureScreen(page, 'team-removal');
  await scrollTo(page.getByText(/isn’t free for/));
  await captureScreen(page, 'team-removal-clash');
});

const INVITATION_PROBLEMS: Record<string, Partial<Member>> = {
  undelivered: { invitationEmailStatus: 'failed' },
  expired: { isInvitationExpired: true },
};

for (const [problem, overrides] of Object.entries(INVITATION_PROBLEMS)) {
  test(`${problem} invitation`, async ({ page, owner }) => {
    await owner.post('/members', { email: createEmailAddress('theo'), permissions: ['calendar'] });
    await page.route('**/members?*', async (route) => {
      const response = await route.fetch();
      const members: PaginatedMemberList = await response.json();
      const results = members.results.map((member) => ({ ...member, ...overrides }));
      await route.fulfill({ response, json: { ...members, results } });
    });
    await openApp(page, owner);
    await openSection(page, 'Team');
    await captureScreen(page, `team-list-${problem}`);
    await getButton(page, /^theo/).click();
    await captureScreen(page, `team-invitation-${problem}`);
  });
}
