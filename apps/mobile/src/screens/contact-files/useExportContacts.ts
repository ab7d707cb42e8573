import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getAuthHeaders } from '../../api/client';
import { getApiUrl } from '../../api/transport';
import { useWorkspace } from '../../hooks/useMembership';
import { usePlatformServices } from '../../services/platform-services';
import { showErrorToast, showToast } from '../../stores/toast-store';
import { getDateKey } from '../../utils/dates';

/** Returns a function that offers the contacts as a CSV in the share sheet. Owners only. */
export function useExportContacts(): () => void {
  const { t } = useTranslation();
  const { sharing } = usePlatformServices();
  const { timezone } = useWorkspace();
  const exportContacts = useMutation({
    mutationFn: async () =>
      sharing.shareDownload({
        url: getApiUrl('/contacts/export'),
        headers: await getAuthHeaders(),
        fileName: `contacts-${getDateKey(Date.now(), timezone)}.csv`,
        mime: 'text/csv',
      }),
    onMutate: () => showToast({ message: t('contactFiles.export.preparing') }),
    onError: () => showErrorToast(t('contactFiles.export.failed')),
    meta: { showsErrorInline: true },
  });

  return () => {
    if (!exportContacts.isPending) exportContacts.mutate();
  };
}
