import type { Contact } from '@slatebook/contracts';
import { spacing, type Tone } from '@slatebook/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, IconTile, ListRow, RowGroup } from '../../../components';
import { usePlatformServices } from '../../../services/platform-services';
import { showErrorToast, showToast } from '../../../stores/toast-store';
import { formatPhone } from '../../../utils/phone';
import { useStartCall } from '../../calls/useStartCall';

interface AddressRowProps {
  label: string;
  address: string;
  icon: LucideIcon;
  tone: Tone;
  onPress(): void;
}

function AddressRow({ label, address, icon, tone, onPress }: AddressRowProps) {
  const { t } = useTranslation();
  const { sharing } = usePlatformServices();
  function copyAddress(): void {
    sharing.copyText(address);
    showToast({ message: t('contacts.details.copied') });
  }
  return (
    <ListRow
      title={address}
      titleLineCount={0}
      subtitle={label}
      leading={<IconTile icon={icon} tone={tone} />}
      actions={
        <IconButton
          icon={Copy}
          label={t('contacts.details.copy', { label })}
          variant="plain"
          onPress={copyAddress}
          style={styles.copyButton}
        />
      }
      onPress={onPress}
    />
  );
}

interface ContactAddressesProps {
  contact: Contact;
}

export function ContactAddresses({ contact }: ContactAddressesProps) {
  const { t } = useTranslation();
  const { links } = usePlatformServices();
  const startCall = useStartCall();

  function composeEmail(): void {
    links
      .openUrl(`mailto:${contact.email.split('@').map(encodeURIComponent).join('@')}`)
      .catch(() => showErrorToast(t('contacts.details.noMailApp')));
  }

  return (
    <RowGroup>
      {contact.phone ? (
        <AddressRow
          label={t('contacts.editor.phone')}
          address={formatPhone(contact.phone)}
          icon={Phone}
          tone="green"
          onPress={() => startCall(contact)}
        />
      ) : null}
      {contact.email ? (
        <AddressRow
          label={t('contacts.editor.email')}
          address={contact.email}
          icon={Mail}
          tone="blue"
          onPress={composeEmail}
        />
      ) : null}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  copyButton: { marginRight: -spacing.sm },
});
