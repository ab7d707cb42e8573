import { createContext, useContext } from 'react';

import type { BillingService } from './billing';
import type { DeviceService, HapticsService, NetworkService } from './device';
import type { FileService } from './files';
import type { LinkService } from './links';
import type { PasskeyService } from './passkeys';
import type { PushService } from './push';
import type { SharingService } from './sharing';
import type { KeyValueStorage } from './storage';
import type { PlatformViews } from './views';

/** The device capabilities that an entry point hands to `App`. */
export interface PlatformServices {
  storage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  device: DeviceService;
  network: NetworkService;
  haptics: HapticsService;
  links: LinkService;
  sharing: SharingService;
  files: FileService;
  passkeys: PasskeyService;
  views: PlatformViews;
  /** Without an implementation, the app shows no control for push or billing. */
  push?: PushService;
  billing?: BillingService;
}

export const PlatformServicesContext = createContext<PlatformServices | null>(null);

export function usePlatformServices(): PlatformServices {
  const services = useContext(PlatformServicesContext);
  if (!services) throw new Error('usePlatformServices requires PlatformServicesContext.');
  return services;
}
