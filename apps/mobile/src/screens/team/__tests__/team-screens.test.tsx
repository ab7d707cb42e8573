import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { launchSignedInApp, showDetail } from '../../../__tests__/support/render-app';
import {
  buildMe,
  buildMembership,
  buildPage,
  createTestServer,
  getRequestBodies,
} from '../../../__tests__/support/test-server';
import { pressButton } from '../../../__tests__/support/user-actions';

const invitee = buildMembership({
  id: 'member-theo',
  name: '',
  email: 'theo@example.com',
  role: 'member',
  status: 'invited',
  isInvitationExpired: true,
});

async function openMember(memberId, colleague = invitee) {
  const server = createTestServer();
  server.onGet('/members').reply(200, buildPage([buildMembership(), colleague]));
  server.onPost().reply(200, {});
  await launchSignedInApp();
  await showDetail('Team', 'MemberDetails', { memberId });
  return server;
}

test('an expired invitation can be resent', async () => {
  const server = await openMember(invitee.id);
  await screen.findByText(/This invitation has expired/);
  await pressButton('Resend invitation');
  await screen.findByText('Invitation sent to theo@example.com.');
  expect(server.history.post.map(({ url }) => url)).toEqual(['/members/member-theo/resend']);
});

test('an invitation is revoked after a confirmation', async () => {
  const server = await openMember(invitee.id);
  await pressButton('Revoke invitation');
  await pressButton('Revoke');
  await screen.findByText('Invitation revoked.');
  expect(server.history.post.map(({ url }) => url)).toEqual(['/members/member-theo/revoke']);
});

test('the only owner is not offered to leave', async () => {
  await openMember('member-maya');
  await screen.findByText(/You’re the only owner/);
  expect(screen.queryByRole('button', { name: 'Leave workspace' })).toBeNull();
});

describe('with a second owner', () => {
  const otherOwner = buildMembership({ id: 'member-ben', name: 'Ben Ito' });

  test('an owner leaves and hands over to the other', async () => {
    const server = await openMember('member-maya', otherOwner);
    const preview = { contactCount: 3, projectCount: 0, appointmentCount: 0, clashes: [] };
    server.onGet('/members/member-maya/removal-preview').reply(200, preview);
    await pressButton('Leave workspace');
    await screen.findByTestId('handover-contacts');
    server.onGet('/me').reply(200, { ...buildMe(), memberships: [] });

    await pressButton('Leave and hand over');

    expect(await screen.findByText('You’re no longer in Northlight Films.')).toBeOnTheScreen();
    expect(getRequestBodies(server, 'post', '/members/member-maya/remove')).toEqual([
      { successorId: otherOwner.id },
    ]);
  });

  test('an owner steps down after a confirmation', async () => {
    const server = await openMember('member-maya', otherOwner);
    server.onPatch().reply(200, {});
    await pressButton('Change access');
    fireEvent.press(await screen.findByRole('tab', { name: 'Member' }));
    await pressButton('Save access');

    await pressButton('Step down');

    await waitFor(() =>
      expect(getRequestBodies(server, 'patch', '/members/member-maya')).toEqual([
        { role: 'member' },
      ]),
    );
  });
});
