import type { Contact, ContactDetail } from '@slatebook/contracts';
import { spacing } from '@slatebook/design-tokens';
import { StyleSheet } from 'react-native';

import { useCustomFields } from '../../../api/custom-fields-api';
import { AppText, Card, CardSkeleton, QueryFallback } from '../../../components';
import { useAccess } from '../../../hooks/useMembership';
import { ContactOpportunities } from '../../funnels/components/ContactOpportunities';
import { VideoPlayer } from '../../media/VideoPlayer';
import { ContactWorkflows } from '../../workflows/components/ContactWorkflows';
import { ContactAddresses } from './ContactAddresses';
import { ContactFieldValues } from './ContactFieldValues';

interface ContactOverviewProps {
  /** A list row until the full record has loaded. */
  contact: Contact & Partial<ContactDetail>;
}

export function ContactOverview({ contact }: ContactOverviewProps) {
  const canSeeFunnels = useAccess('funnels');
  const fieldsQuery = useCustomFields();
  const fields = fieldsQuery.data ?? [];
  return (
    <>
      <ContactAddresses contact={contact} />
      {fields.map(({ id, label }) => {
        const asset = contact.videos?.find((video) => video.fieldId === id)?.asset;
        return (
          asset && (
            <Card key={id} style={styles.videoCard}>
              <AppText variant="caption">{label}</AppText>
              <VideoPlayer key={asset.id} asset={asset} label={label} />
            </Card>
          )
        );
      })}
      <ContactFieldValues contact={contact} fields={fields} />
      {!fieldsQuery.data && Object.keys(contact.customValues).length > 0 && (
        <QueryFallback query={fieldsQuery} skeleton={<CardSkeleton />} />
      )}
      {canSeeFunnels && <ContactOpportunities contactId={contact.id} />}
      <ContactWorkflows contactId={contact.id} />
    </>
  );
}

const styles = StyleSheet.create({
  videoCard: { gap: spacing.sm },
});
