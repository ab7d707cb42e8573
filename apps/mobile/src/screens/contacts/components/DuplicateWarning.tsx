import type { Contact } from '@slatebook/contracts';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDuplicateContacts } from '../../../api/contacts-api';
import { Button, Notice } from '../../../components';
import { useWorkspace } from '../../../hooks/useMembership';
import { normalizePhone } from '../../../utils/phone';
import { isEmailAddress } from '../../../utils/schemas';
import type { ContactFormValues } from '../contact-values';

interface DuplicateWarningProps {
  control: Control<ContactFormValues>;
  /** The contact being edited. */
  excludeId?: Contact['id'];
  /** Adds a button to each warning. */
  onOpen?(contactId: string): void;
}

/** Names the contacts with the typed address. It never blocks a save: couples share addresses. */
export function DuplicateWarning({ control, excludeId, onOpen }: DuplicateWarningProps) {
  const { t } = useTranslation();
  const { phoneRegion } = useWorkspace();
  const [email, phone] = useWatch({ control, name: ['email', 'phone'] });
  const { data } = useDuplicateContacts({
    email: isEmailAddress(email.trim()) ? email.trim() : undefined,
    phone: normalizePhone(phone, phoneRegion) ?? undefined,
    excludeId,
  });
  return data?.duplicates.map(({ id, fullName, matchedField }) => (
    <Notice
      key={id}
      tone="amber"
      icon={UsersRound}
      message={t(`contacts.editor.duplicate.${matchedField}`, { name: fullName })}
      action={
        onOpen && (
          <Button
            size="small"
            variant="secondary"
            label={t('contacts.editor.duplicate.view')}
            aria-label={t('contacts.editor.duplicate.viewLabel', { name: fullName })}
            onPress={() => onOpen(id)}
          />
        )
      }
    />
  ));
}
