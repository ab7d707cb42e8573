import type { Contact } from '@slatebook/contracts';
import { useTranslation } from 'react-i18next';

import { Avatar, ListRow, Pill } from '../../../components';
import { formatPhone } from '../../../utils/phone';

interface ContactTypePillProps {
  type: Contact['type'];
}

export function ContactTypePill({ type }: ContactTypePillProps) {
  const { t } = useTranslation();
  return <Pill label={t(`contacts.type.${type}`)} tone={type === 'client' ? 'blue' : 'amber'} />;
}

interface ContactRowProps {
  contact: Contact;
  isSelected?: boolean;
  onPress(): void;
}

export function ContactRow({ contact, ...rowProps }: ContactRowProps) {
  return (
    <ListRow
      title={contact.fullName}
      subtitle={contact.company || contact.email || formatPhone(contact.phone)}
      leading={<Avatar name={contact.fullName} />}
      trailing={<ContactTypePill type={contact.type} />}
      {...rowProps}
    />
  );
}
