import type { Opportunity } from '@slatebook/contracts';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { Avatar, IconButton, ListRow, RowGroup } from '../../../components';
import { useAccess } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/navigation-actions';
import { formatPhone } from '../../../utils/phone';
import { useStartCall } from '../../calls/useStartCall';
import { useOpenThread } from '../../conversations/useOpenThread';

interface OpportunityContactCardProps {
  opportunity: Opportunity;
}

export function OpportunityContactCard({ opportunity }: OpportunityContactCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const startCall = useStartCall();
  const openThread = useOpenThread();
  const canMessage = useAccess('conversations');
  const { contactId, contactName: name, contactPhone: phone } = opportunity;

  return (
    <RowGroup>
      <ListRow
        title={name}
        subtitle={opportunity.contactCompany || opportunity.contactEmail || formatPhone(phone)}
        leading={<Avatar name={name} />}
        onPress={() => navigation.navigate('ContactDetails', { contactId })}
        actions={
          <>
            {phone !== '' && (
              <IconButton
                icon={Phone}
                label={t('funnels.opportunity.call', { name })}
                variant="tinted"
                onPress={() => startCall({ id: contactId, fullName: name, phone })}
              />
            )}
            {canMessage && (
              <IconButton
                icon={MessageCircle}
                label={t('funnels.opportunity.message', { name })}
                variant="tinted"
                onPress={() => openThread(contactId)}
              />
            )}
          </>
        }
      />
    </RowGroup>
  );
}
