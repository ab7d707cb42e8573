import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { Avatar, IconButton, ListRow } from '../../../components';
import { useAccess } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/navigation-actions';
import { useStartCall } from '../../calls/useStartCall';
import { useOpenThread } from '../../conversations/useOpenThread';

interface ClientRowProps {
  contact: { id: string; fullName: string; phone: string };
  subtitle: string;
  /** The project from which the thread's templates take their values. */
  projectId?: string;
}

/** The contact of a project or an opportunity. It opens their details, and has Call and Message. */
export function ClientRow({ contact, subtitle, projectId }: ClientRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const startCall = useStartCall();
  const openThread = useOpenThread();
  const canMessage = useAccess('conversations');
  const { id: contactId, fullName: name, phone } = contact;
  return (
    <ListRow
      title={name}
      titleLineCount={3}
      subtitle={subtitle}
      leading={<Avatar name={name} />}
      onPress={() => navigation.navigate('ContactDetails', { contactId }, { pop: true })}
      actions={
        <>
          {phone !== '' && (
            <IconButton
              icon={Phone}
              label={t('projects.details.call', { name })}
              variant="tinted"
              onPress={() => startCall(contact)}
            />
          )}
          {canMessage && (
            <IconButton
              icon={MessageCircle}
              label={t('projects.details.message', { name })}
              variant="tinted"
              requiresNetwork
              onPress={() => openThread(contactId, projectId)}
            />
          )}
        </>
      }
    />
  );
}
