import type { PlatformServices } from '../platform-services';
import { BarChart } from './BarChart';
import { DateTimePicker } from './DateTimePicker';
import { device, haptics, network } from './device';
import { pickDocument, pickVideo } from './file-pickers';
import { uploadFile } from './file-upload';
import { links } from './links';
import { passkeys } from './passkeys';
import { sharing } from './sharing';
import { Shimmer } from './Shimmer';
import { secureStorage, storage } from './storage';
import { VideoView } from './VideoView';

export const nativeServices: PlatformServices = {
  storage,
  secureStorage,
  device,
  network,
  haptics,
  links,
  sharing,
  passkeys,
  files: { pickVideo, pickDocument, upload: uploadFile },
  views: { BarChart, DateTimePicker, Shimmer, VideoView },
};
