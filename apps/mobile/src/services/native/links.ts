import { Linking, Platform } from 'react-native';

import type { LinkService } from '../links';

export const links: LinkService = {
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openUrl: (url) => Linking.openURL(url),
  openSmsComposer(phone, body) {
    const separator = Platform.OS === 'ios' ? '&' : '?';
    return Linking.openURL(`sms:${phone}${separator}body=${encodeURIComponent(body)}`);
  },
  openAppSettings: () => Linking.openSettings(),
};
