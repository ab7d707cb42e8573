import NetInfo from '@react-native-community/netinfo';
import { getDeviceName, getVersion } from 'react-native-device-info';
import { trigger } from 'react-native-haptic-feedback';
import { getCountry, getCurrencies, getLocales, getTimeZone } from 'react-native-localize';

import type { DeviceService, HapticsService, NetworkService } from '../device';

const HAPTIC_TYPES = {
  lift: 'impactMedium',
  selection: 'selection',
  success: 'notificationSuccess',
} as const;

export const device: DeviceService = {
  getLocale: () => getLocales()[0]?.languageTag ?? 'en',
  getTimezone: getTimeZone,
  getRegion: getCountry,
  getCurrency: () => getCurrencies()[0],
  getAppVersion: getVersion,
  getDeviceName,
};

export const network: NetworkService = {
  subscribe(listener) {
    // By default the library polls a Google URL. The app tracks its own server instead.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    // `isConnected` is null while it is unknown.
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};

export const haptics: HapticsService = {
  trigger: (kind) => trigger(HAPTIC_TYPES[kind]),
};
