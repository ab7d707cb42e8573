import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { launchSignedInApp, showDetail, showSection } from '../../../__tests__/support/render-app';
import {
  buildMe,
  buildMembership,
  createTestServer,
  getRequestBodies,
} from '../../../__tests__/support/test-server';
import { createTestServices } from '../../../__tests__/support/test-services';
import { pressButton } from '../../../__tests__/support/user-actions';

const REGIONAL_OPTIONS = {
  timezones: ['Europe/London', 'America/New_York'],
  currencies: [{ code: 'GBP', name: 'British Pound' }],
  phoneRegions: [{ code: 'GB', name: 'United Kingdom' }],
};

function createBillingService(overrides = {}) {
  return {
    getEntitlements: jest.fn(async () => []),
    purchase: jest.fn(),
    restore: jest.fn(),
    ...overrides,
  };
}

describe('the list', () => {
  async function openSettings({ membership, billing }) {
    createTestServer(membership);
    await launchSignedInApp({ membership, services: createTestServices({ billing }) });
    await showSection('Settings');
    await screen.findByText('Slatebook 1.0.0');
  }

  test('an entry point with a billing service shows Plan', async () => {
    await openSettings({ billing: createBillingService() });
    expect(screen.getByRole('button', { name: 'Plan' })).toBeOnTheScreen();
  });

  test('an entry point without a billing service shows no Plan', async () => {
    await openSettings({});
    expect(screen.queryByRole('button', { name: 'Plan' })).toBeNull();
  });

  test('a member without the settings permission sees no set-up entry', async () => {
    await openSettings({ membership: buildMembership({ role: 'member' }) });
    expect(screen.queryByRole('button', { name: 'Custom fields' })).toBeNull();
  });
});

describe('Plan', () => {
  const YEARLY = { planId: 'yearly', renewsAt: null };

  async function openPlan(overrides) {
    const billing = createBillingService(overrides);
    createTestServer();
    await launchSignedInApp({ services: createTestServices({ billing }) });
    await showDetail('Settings', 'Plan');
    await screen.findByText('No subscription');
    return billing;
  }

  function findCurrentPlan(name) {
    return within(screen.getByTestId('current-plan')).findByText(name);
  }

  test('a purchase becomes the current plan', async () => {
    const billing = await openPlan({ purchase: jest.fn(async () => 'purchased') });
    billing.getEntitlements.mockResolvedValue([YEARLY]);
    await pressButton('Choose Yearly');
    expect(await findCurrentPlan('Yearly')).toBeOnTheScreen();
    expect(billing.purchase).toHaveBeenCalledWith('yearly');
  });

  test('a refusal is explained and changes nothing', async () => {
    await openPlan({ purchase: async () => 'refused' });
    await pressButton('Choose Yearly');
    expect(await screen.findByText(/The payment was refused/)).toBeOnTheScreen();
    expect(await findCurrentPlan('No subscription')).toBeOnTheScreen();
  });

  test('a store failure is explained', async () => {
    await openPlan({ purchase: () => Promise.reject(new Error('Store unavailable')) });
    await pressButton('Choose Yearly');
    expect(await screen.findByText(/We couldn’t reach the store/)).toBeOnTheScreen();
  });

  test('a restored entitlement becomes the current plan', async () => {
    await openPlan({ restore: async () => [YEARLY] });
    await pressButton('Restore purchases');
    expect(await findCurrentPlan('Yearly')).toBeOnTheScreen();
  });

  test('a restore without entitlements says so', async () => {
    await openPlan({ restore: async () => [] });
    await pressButton('Restore purchases');
    expect(await screen.findByText(/no subscription to restore/)).toBeOnTheScreen();
  });
});

describe('workspace and profile', () => {
  async function openSetting(screenName) {
    const server = createTestServer();
    server.onGet('/regional-options').reply(200, REGIONAL_OPTIONS);
    server
      .onGet('/workspace')
      .reply(200, { ...buildMembership().workspace, isCurrencyLocked: true });
    server.onPatch().reply(200, {});
    await launchSignedInApp();
    await showDetail('Settings', screenName);
    return server;
  }

  test('a locked currency cannot be changed', async () => {
    await openSetting('WorkspaceSettings');
    expect(await screen.findByRole('button', { name: /^Currency:/ })).toBeDisabled();
  });

  test.each([
    ['Profile', /^Your timezone:/, '/me/membership'],
    ['WorkspaceSettings', /^Location timezone:/, '/workspace'],
  ])('%s saves its own timezone', async (screenName, fieldName, path) => {
    const server = await openSetting(screenName);
    await pressButton(fieldName);
    fireEvent.press(await screen.findByText('New York'));
    await waitFor(() =>
      expect(getRequestBodies(server, 'patch', path)).toEqual([{ timezone: 'America/New_York' }]),
    );
  });
});

describe('More', () => {
  const membership = buildMembership();
  let server;

  async function openMore(account) {
    server = createTestServer();
    server.onGet('/me').reply(200, { ...buildMe(), ...account });
    await launchSignedInApp();
    await showSection('More');
  }

  test('requests use the workspace chosen in the switcher', async () => {
    const workspace = { ...membership.workspace, id: 'workspace-2', name: 'Second Unit' };
    const otherMembership = buildMembership({
      id: 'member-2',
      workspaceId: workspace.id,
      workspace,
    });
    await openMore({ memberships: [membership, otherMembership] });

    fireEvent.press(await screen.findByRole('radio', { name: /Second Unit/ }));

    await screen.findByText('Switched to Second Unit.');
    await waitFor(() =>
      expect(server.history.get.at(-1).headers['X-Workspace-Id']).toBe(workspace.id),
    );
  });

  test('a declined invitation is removed', async () => {
    const invitation = {
      id: 'invitation-1',
      workspaceName: 'Second Unit',
      inviterName: 'Ben Ito',
      role: 'member',
      permissions: [],
    };
    await openMore({ invitations: [invitation] });
    await pressButton('Decline Second Unit');
    server.onPost('/invitations/invitation-1/decline').reply(() => {
      server.onGet('/me').reply(200, buildMe());
      return [204];
    });

    const [dialog] = await screen.findAllByLabelText('Decline this invitation?');
    fireEvent.press(within(dialog).getByRole('button', { name: 'Decline' }));

    await waitFor(() => expect(screen.queryByText('Second Unit')).toBeNull());
  });
});
