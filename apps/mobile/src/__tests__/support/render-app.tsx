import { onlineManager } from '@tanstack/react-query';
import { act, cleanupAsync, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { App } from '../../App';
import { navigationRef, openDetail, openSection } from '../../navigation/navigation-actions';
import { useConfirmationStore } from '../../stores/confirmation-store';
import { useConnectionStore } from '../../stores/connection-store';
import { useLinkStore } from '../../stores/link-store';
import { usePreferenceStore } from '../../stores/preference-store';
import { useSessionStore } from '../../stores/session-store';
import { ACCOUNT_KEY, TOKENS_KEY } from '../../stores/store-persistence';
import { dismissToast } from '../../stores/toast-store';
import { buildAccessToken, buildMe, buildMembership } from './test-server';
import { createTestServices } from './test-services';

export const PHONE_SIZE = { width: 390, height: 844 };
export const TABLET_SIZE = { width: 1180, height: 820 };
const CONFIG = { apiUrl: 'https://api.test' };

/** Unmounts the app and clears its memory. What the services stored remains. */
export async function terminateApp() {
  await cleanupAsync();
  dismissToast();
  for (const store of [
    useConnectionStore,
    useLinkStore,
    useConfirmationStore,
    usePreferenceStore,
    useSessionStore,
  ]) {
    store.setState(store.getInitialState(), true);
  }
  onlineManager.setOnline(true);
}

afterEach(terminateApp);

export function advanceTime(durationMs = 500) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function resizeWindow(size) {
  const metrics = { ...size, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: metrics, screen: metrics }));
}

/** Starts the whole app with whatever `services` has stored. */
export async function launchApp({ services = createTestServices(), size = PHONE_SIZE } = {}) {
  resizeWindow(size);
  render(<App services={services} config={CONFIG} />);
  await act(async () => {});
  return services;
}

/** Starts the whole app signed in, on the dashboard. Create the test server first. */
export async function launchSignedInApp({
  membership = buildMembership(),
  services = createTestServices(),
  size,
} = {}) {
  const tokens = { accessToken: buildAccessToken(), refreshToken: 'refresh-token' };
  const account = { me: buildMe(membership), workspaceId: membership.workspaceId };
  await services.secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
  await services.storage.setItem(ACCOUNT_KEY, JSON.stringify(account));
  await launchApp({ services, size });
  await screen.findByTestId('main-navigation');
  return services;
}

export function showSection(section, params) {
  return act(async () => openSection(section, params));
}

export function showDetail(section, screenName, params) {
  return act(async () => openDetail(section, screenName, params));
}

export function showEditor(screenName, params) {
  return act(async () => navigationRef.navigate(screenName, params));
}
