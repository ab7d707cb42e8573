import type { PlatformServices } from '../../../apps/mobile/src/services/platform-services';
import { fakeBilling } from '../../fakeBilling';
import { fakePush } from '../../fakePush';
import { connectFakesToPanel } from '../panel/connect-fakes';
import { BarChart } from './BarChart';
import { DateTimePicker } from './DateTimePicker';
import { device, haptics, network } from './device';
import { files } from './files';
import { links, sharing } from './links';
import { passkeys } from './passkeys';
import { Shimmer } from './Shimmer';
import { createBrowserStorage } from './storage';
import { VideoView } from './VideoView';

connectFakesToPanel();

export const browserServices: PlatformServices = {
  storage: createBrowserStorage('storage'),
  secureStorage: createBrowserStorage('keychain'),
  device,
  network,
  haptics,
  links,
  sharing,
  files,
  passkeys,
  views: { BarChart, DateTimePicker, Shimmer, VideoView },
  push: fakePush,
  billing: fakeBilling,
};
