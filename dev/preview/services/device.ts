import { version } from '../../../apps/mobile/package.json';
import type {
  DeviceService,
  HapticsService,
  NetworkService,
} from '../../../apps/mobile/src/services/device';

// A browser reports no currency.
const REGION_CURRENCIES: Record<string, string> = { GB: 'GBP', US: 'USD' };

export const device: DeviceService = {
  getLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
  getTimezone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  getRegion: () => new Intl.Locale(device.getLocale()).region,
  getCurrency: () => REGION_CURRENCIES[device.getRegion() ?? ''],
  getAppVersion: () => version,
  getDeviceName: async () => 'Browser preview',
};

export const network: NetworkService = {
  subscribe(listener) {
    const controller = new AbortController();
    for (const name of ['online', 'offline']) {
      window.addEventListener(name, () => listener(navigator.onLine), {
        signal: controller.signal,
      });
    }
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

export const haptics: HapticsService = {
  trigger: (kind) => console.debug('haptic', kind),
};
