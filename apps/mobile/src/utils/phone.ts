import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Returns `text` in E.164, or null if it is not a possible number in `region` or abroad. */
export function normalizePhone(text: string, region: string): string | null {
  const number = parsePhoneNumberFromString(text, isSupportedCountry(region) ? region : undefined);
  return number?.isPossible() ? number.number : null;
}

export function formatPhone(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}
