import { useAccess } from '../../hooks/useMembership';

/** A new project needs a client that the member can see. */
export function useCanCreateProject(): boolean {
  const hasProjectAccess = useAccess('projects');
  const hasContactAccess = useAccess('contacts');
  return hasProjectAccess && hasContactAccess;
}
