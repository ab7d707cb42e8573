import type { Appointment } from '@slatebook/contracts';
import { spacing } from '@slatebook/design-tokens';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRelatedAppointments } from '../../../api/appointments-api';
import {
  AppText,
  Button,
  EmptyState,
  fetchNextPageIfIdle,
  ListSkeleton,
  QueryFallback,
  RowGroup,
} from '../../../components';
import { useAppNavigation } from '../../../navigation/navigation-actions';
import { useCanBook } from '../useCanBook';
import { AppointmentRow } from './AppointmentRow';

interface AppointmentGroupProps {
  title: string;
  appointments: Appointment[];
}

function AppointmentGroup({ title, appointments }: AppointmentGroupProps) {
  if (appointments.length === 0) return null;
  return (
    <View style={styles.group}>
      <AppText variant="caption">{title}</AppText>
      <RowGroup>
        {appointments.map((appointment) => (
          <AppointmentRow key={appointment.id} appointment={appointment} hidesContact />
        ))}
      </RowGroup>
    </View>
  );
}

interface RelatedAppointmentsProps {
  contactId: string;
  projectId?: string;
}

/** The appointments of a project, or else of a contact. Requires the `calendar` permission. */
export function RelatedAppointments({ contactId, projectId }: RelatedAppointmentsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canBook = useCanBook();
  const query = useRelatedAppointments(projectId ? { projectId } : { contactId });
  if (!query.data) return <QueryFallback query={query} skeleton={<ListSkeleton rowCount={2} />} />;

  const bookButton = canBook && (
    <Button
      label={t('calendar.bookAppointment')}
      icon={Plus}
      variant="secondary"
      requiresNetwork
      onPress={() => navigation.navigate('AppointmentEditor', { contactId, projectId })}
    />
  );
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon={CalendarDays}
        title={t('calendar.related.emptyTitle')}
        message={t('calendar.related.emptyMessage')}
      >
        {bookButton}
      </EmptyState>
    );
  }

  const hasEnded = ({ endUtc }: Appointment) => Date.parse(endUtc) <= Date.now();
  const upcoming = query.data.filter((appointment) => !hasEnded(appointment)).reverse();
  return (
    <View style={styles.groups}>
      <AppointmentGroup title={t('calendar.related.upcoming')} appointments={upcoming} />
      {bookButton}
      <AppointmentGroup
        title={t('calendar.related.past')}
        appointments={query.data.filter(hasEnded)}
      />
      {query.hasNextPage && (
        <Button
          label={t('calendar.related.showMore')}
          variant="plain"
          requiresNetwork
          isLoading={query.isFetchingNextPage}
          onPress={() => fetchNextPageIfIdle(query)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.md },
  group: { gap: spacing.sm },
});
