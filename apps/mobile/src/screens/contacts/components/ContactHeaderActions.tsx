import type { Contact } from '@slatebook/contracts';
import Pencil from 'lucide-react-native/icons/pencil';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { ActionMenu, IconButton } from '../../../components';
import { useWorkspace } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/navigation-actions';
import { usePlatformServices } from '../../../services/platform-services';
import { showErrorToast } from '../../../stores/toast-store';
import { buildRecordLink } from '../../../utils/record-links';
import { createActiveCall, useActiveCall } from '../../calls/active-call';
import { useContactDeletion } from '../useContactDeletion';

interface ContactHeaderActionsProps {
  contact: Contact;
}

export function ContactHeaderActions({ contact }: ContactHeaderActionsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { sharing } = usePlatformServices();
  const workspaceId = useWorkspace().id;
  const [, setActiveCall] = useActiveCall();
  const deleteContact = useContactDeletion(contact);

  function shareLink(): void {
    sharing
      .shareText(buildRecordLink({ collection: 'contacts', recordId: contact.id, workspaceId }))
      .catch(() => showErrorToast(t('contacts.details.shareFailed')));
  }

  return (
    <>
      <IconButton
        icon={Pencil}
        label={t('contacts.details.edit')}
        requiresNetwork
        onPress={() => navigation.navigate('ContactEditor', { contactId: contact.id })}
      />
      <ActionMenu
        title={contact.fullName}
        actions={[
          {
            label: t('contacts.details.logCall'),
            description: t('contacts.details.logCallDescription'),
            icon: PhoneCall,
            worksOffline: true,
            onPress: () => setActiveCall(createActiveCall(contact)),
          },
          {
            label: t('contacts.details.share'),
            description: t('contacts.details.shareDescription'),
            icon: Share2,
            worksOffline: true,
            onPress: shareLink,
          },
          {
            label: t('contacts.deletion.action'),
            icon: Trash,
            isDestructive: true,
            onPress: deleteContact,
          },
        ]}
      />
    </>
  );
}
