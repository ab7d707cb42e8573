import type { Contact } from '@slatebook/contracts';
import { useState } from 'react';

import { useContact } from '../../../api/contacts-api';
import { PickerField, type FieldProps } from '../../../components';
import { ContactPickerSheet } from './ContactPickerSheet';

interface ContactPickerFieldProps extends FieldProps {
  /** The chosen contact's ID, or an empty string. */
  value: string;
  /** The saved record's contact, which the member may know by name only. */
  knownContact?: Pick<Contact, 'id' | 'fullName'>;
  newContactType?: Contact['type'];
  disabled?: boolean;
  onChange(contactId: string): void;
}

export function ContactPickerField({
  value,
  knownContact,
  newContactType,
  onChange,
  ...fieldProps
}: ContactPickerFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [pickedContact, setPickedContact] = useState<Contact>();
  const localContact = [pickedContact, knownContact].find((contact) => contact?.id === value);
  const { data: fetchedContact } = useContact(value && !localContact ? value : undefined);
  return (
    <>
      <PickerField
        valueText={(localContact ?? fetchedContact)?.fullName}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <ContactPickerSheet
        title={fieldProps.label}
        selectedId={value}
        newContactType={newContactType}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        onSelect={(contact) => {
          setPickedContact(contact);
          onChange(contact.id);
        }}
      />
    </>
  );
}
