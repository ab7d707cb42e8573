import type { RegionalOptions } from '@slatebook/contracts';

import type { Option } from '../../components';
import { getTimezoneCity } from '../../utils/dates';

/** `current` is included even when the server's list has that zone under another name. */
export function buildTimezoneOptions(
  { timezones }: Pick<RegionalOptions, 'timezones'>,
  current: string,
): Option[] {
  return [...new Set([current, ...timezones])].map((timezone) => ({
    value: timezone,
    label: getTimezoneCity(timezone),
    description: timezone.split('/')[0],
  }));
}

export function buildCurrencyOptions({ currencies }: RegionalOptions): Option[] {
  return currencies.map(({ code, name }) => ({ value: code, label: `${name} (${code})` }));
}

export function buildPhoneRegionOptions({ phoneRegions }: RegionalOptions): Option[] {
  return phoneRegions.map(({ code, name }) => ({ value: code, label: name }));
}
