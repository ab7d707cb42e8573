import type { Contact, ContactRestoration } from '@slatebook/contracts';
import { useTranslation } from 'react-i18next';

import {
  useDeleteContact,
  useFetchDeletionSummary,
  useRestoreContact,
} from '../../api/contacts-api';
import { getErrorMessage } from '../../api/error-messages';
import { useFormatters } from '../../hooks/useFormatters';
import { usePane } from '../../hooks/usePane';
import { navigationRef } from '../../navigation/navigation-actions';
import { requestConfirmation } from '../../stores/confirmation-store';
import { showToast } from '../../stores/toast-store';
import { joinDetails } from '../../utils/text';
import { describeDeletion } from './deletion-text';

export const UNDO_DURATION_MS = 10_000;

/** Returns a function that confirms, deletes, closes the screen and offers Undo. */
export function useContactDeletion({ id, fullName: name }: Contact): () => void {
  const { t } = useTranslation();
  const { goBack } = usePane();
  const { formatDateTime } = useFormatters();
  const fetchSummary = useFetchDeletionSummary(id);
  const deleteContact = useDeleteContact(id);
  const restoreContact = useRestoreContact(id);

  async function reportRestoration({ unrestoredAppointments }: ContactRestoration): Promise<void> {
    const title = t('contacts.deletion.restored', { name });
    const count = unrestoredAppointments.length;
    if (count === 0) return showToast({ message: title });
    const lines = unrestoredAppointments.map(({ serviceName, startUtc }) =>
      joinDetails(serviceName, formatDateTime(startUtc)),
    );
    const shouldRebook = await requestConfirmation({
      title,
      message: [t('contacts.deletion.unrestored', { count }), ...lines].join('\n'),
      confirmLabel: t('contacts.deletion.rebook'),
      cancelLabel: t('common.actions.close'),
    });
    if (shouldRebook) navigationRef.navigate('AppointmentEditor', { contactId: id });
  }

  // Runs after the screen has unmounted, when the callbacks of `mutate` are no longer called.
  function undoDeletion(): void {
    restoreContact.mutateAsync().then(reportRestoration, (error) =>
      showToast({
        message: getErrorMessage(error),
        isError: true,
        action: { label: t('common.actions.retry'), onPress: undoDeletion },
        durationMs: UNDO_DURATION_MS,
      }),
    );
  }

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('contacts.deletion.title', { name }),
      message: describeDeletion(await fetchSummary.mutateAsync()),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteContact.mutateAsync();
    goBack();
    showToast({
      message: t('contacts.deletion.deleted', { name }),
      action: { label: t('common.actions.undo'), onPress: undoDeletion },
      durationMs: UNDO_DURATION_MS,
    });
  }

  // The query client shows the error of either request in a toast.
  return () => void confirmAndDelete().catch(() => undefined);
}
