import type { CustomField } from '@slatebook/contracts';
import { useTranslation } from 'react-i18next';

import { useFetchCustomFieldUsage } from '../../api/custom-fields-api';
import { useAccess } from '../../hooks/useMembership';
import { requestConfirmation } from '../../stores/confirmation-store';

/** Returns a function that asks before `field`, or only its `optionNames`, is removed. */
export function useConfirmRemoval(): (
  field: CustomField,
  optionNames?: string[],
) => Promise<boolean> {
  const { t } = useTranslation();
  const fetchUsage = useFetchCustomFieldUsage();
  const canSeeAllContacts = useAccess('contacts.all');

  function describeUsage(count: number): string {
    // The server counts only the member's visible contacts, but clears the value from all.
    if (!canSeeAllContacts) return t('customFields.removal.unknownUsage');
    return count > 0 ? t('customFields.removal.used', { count }) : t('customFields.removal.unused');
  }

  return async (field, optionNames) => {
    // The query client shows a failure in a toast.
    const usage = await fetchUsage.mutateAsync(field.id).catch(() => null);
    if (!usage) return false;
    const contactCount = optionNames
      ? usage.options
          .filter(({ name }) => optionNames.includes(name))
          .reduce((sum, option) => sum + option.contactCount, 0)
      : usage.contactCount;
    return requestConfirmation({
      title: t('customFields.removal.title', { name: optionNames?.join(', ') ?? field.label }),
      message: describeUsage(contactCount),
      confirmLabel: t('common.actions.remove'),
      isDestructive: true,
    });
  };
}
