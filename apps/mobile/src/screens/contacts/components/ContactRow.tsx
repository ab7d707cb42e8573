import type { Contact } from '@slatebook/contracts';

import { Avatar, ListRow } from '../../../components';
import { formatPhone } from '../../../utils/phone';
import { ContactTypePill } from './ContactTypePill';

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
