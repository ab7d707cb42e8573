import { useAccess } from '../../hooks/useMembership';

/** A booking needs a contact that the member can see. */
export function useCanBook(): boolean {
  const hasCalendarAccess = useAccess('calendar');
  const hasContactAccess = useAccess('contacts');
  return hasCalendarAccess && hasContactAccess;
}
