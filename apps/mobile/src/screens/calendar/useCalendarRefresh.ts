import { useRefetchCalendar } from '../../api/appointments-api';
import { getErrorMessage } from '../../api/error-messages';
import { showErrorToast } from '../../stores/toast-store';

/** Refetches over HTTP, so it works while the socket is down. A failure shows a toast. */
export function useCalendarRefresh(): () => Promise<void> {
  const refetchCalendar = useRefetchCalendar();
  return () => refetchCalendar().catch((error) => showErrorToast(getErrorMessage(error)));
}
