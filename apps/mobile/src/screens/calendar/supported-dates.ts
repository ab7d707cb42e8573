import { i18n } from '../../i18n';
import { showErrorToast } from '../../stores/toast-store';
import type { DateKey } from '../../utils/dates';

/** The server accepts the years 2000 to 2099. */
export function isSupportedDate(date: DateKey): boolean {
  return /^20\d\d-/.test(date);
}

/** Calls `onAccept` with a supported `date`, and shows an error for any other. */
export function acceptPickedDate(date: DateKey, onAccept: (date: DateKey) => void): void {
  if (isSupportedDate(date)) onAccept(date);
  else showErrorToast(i18n.t('calendar.errors.out_of_range'));
}
