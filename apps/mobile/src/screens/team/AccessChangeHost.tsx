import { useEffect } from 'react';

import { getCacheScope } from '../../api/query-persistence';
import { useMembership } from '../../hooks/useMembership';
import { i18n } from '../../i18n';
import { useSessionStore } from '../../stores/session-store';
import { showToast } from '../../stores/toast-store';

/** Says why the app has reset, after a permission change or a removal. */
export function AccessChangeHost() {
  const membership = useMembership();
  useEffect(
    () =>
      useSessionStore.subscribe(({ me }) => {
        if (!me) return;
        const current = me.memberships.find(({ id }) => id === membership.id);
        if (!current) {
          showToast({ message: i18n.t('team.access.ended', { name: membership.workspace.name }) });
        } else if (getCacheScope(current) !== getCacheScope(membership)) {
          showToast({ message: i18n.t('team.access.changed') });
        }
      }),
    [membership],
  );
  return null;
}
