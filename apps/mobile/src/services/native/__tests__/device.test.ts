import NetInfo from '@react-native-community/netinfo';
import { trigger } from 'react-native-haptic-feedback';

import { device, haptics, network } from '../device';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('react-native-device-info', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'de-DE' }, { languageTag: 'en-GB' }],
}));

test('uses the preferred locale', () => {
  expect(device.getLocale()).toBe('de-DE');
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected=%s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  network.subscribe(listener);
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
  expect(listener).toHaveBeenCalledWith(expected);
});

test('turns off the third-party reachability check', () => {
  network.subscribe(jest.fn());
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('a lift is a medium impact', () => {
  haptics.trigger('lift');
  expect(trigger).toHaveBeenCalledWith('impactMedium');
});
