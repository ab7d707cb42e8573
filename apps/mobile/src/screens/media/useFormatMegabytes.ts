import { usePlatformServices } from '../../services/platform-services';
import { convertToMegabytes } from './media-format';

/** Formats a byte count as a number of megabytes in the device's locale, without the unit. */
export function useFormatMegabytes(): (sizeBytes: number) => string {
  const locale = usePlatformServices().device.getLocale();
  return (sizeBytes) => convertToMegabytes(sizeBytes).toLocaleString(locale);
}
