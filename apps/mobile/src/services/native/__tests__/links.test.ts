import { Linking, Platform } from 'react-native';

import { links } from '../links';

test.each([
  ['ios', 'sms:+447700900123&body=Tea%20%26%20cake'],
  ['android', 'sms:+447700900123?body=Tea%20%26%20cake'],
])('builds the SMS link for %s', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await links.openSmsComposer('+447700900123', 'Tea & cake');
  expect(Linking.openURL).toHaveBeenLastCalledWith(expected);
});

test('passes an incoming URL to the listener', () => {
  const listener = jest.fn();
  links.subscribe(listener);
  Linking.addEventListener.mock.lastCall[1]({ url: 'slatebook://contacts/1' });
  expect(listener).toHaveBeenCalledWith('slatebook://contacts/1');
});
