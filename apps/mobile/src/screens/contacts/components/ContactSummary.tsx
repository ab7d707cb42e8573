import type { Contact } from '@slatebook/contracts';
import { spacing } from '@slatebook/design-tokens';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Avatar, Button, Pill, RecordTitle } from '../../../components';
import { useAccess } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/navigation-actions';
import { useStartCall } from '../../calls/useStartCall';
import { useOpenThread } from '../../conversations/useOpenThread';
import { ContactTypePill } from './ContactTypePill';

interface ContactSummaryProps {
  contact: Contact;
}

/** The name and tags, with Call, Message and Book. */
export function ContactSummary({ contact }: ContactSummaryProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const startCall = useStartCall();
  const openThread = useOpenThread();
  const canMessage = useAccess('conversations');
  const canBook = useAccess('calendar');
  return (
    <>
      <View style={styles.identity}>
        <Avatar name={contact.fullName} size={76} />
        <View style={styles.names}>
          <RecordTitle title={contact.fullName} isCentered />
          {contact.company ? (
            <AppText variant="secondary" isCentered>
              {contact.company}
            </AppText>
          ) : null}
        </View>
        <View style={styles.pills}>
          <ContactTypePill type={contact.type} />
          {contact.tags.map((tag) => (
            <Pill key={tag} label={tag} />
          ))}
        </View>
      </View>
      <View style={styles.buttons}>
        <Button
          label={t('contacts.details.call')}
          icon={Phone}
          variant={contact.phone ? 'primary' : 'secondary'}
          onPress={() => startCall(contact)}
          style={styles.button}
        />
        {canMessage && (
          <Button
            label={t('contacts.details.message')}
            icon={MessageCircle}
            variant={contact.phone ? 'secondary' : 'primary'}
            requiresNetwork
            onPress={() => openThread(contact.id)}
            style={styles.button}
          />
        )}
        {canBook && (
          <Button
            label={t('contacts.details.book')}
            icon={CalendarPlus}
            variant="secondary"
            requiresNetwork
            onPress={() => navigation.navigate('AppointmentEditor', { contactId: contact.id })}
            style={styles.button}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.sm },
  pills: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
  },
  names: { alignSelf: 'stretch', gap: 2 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.sm },
});
