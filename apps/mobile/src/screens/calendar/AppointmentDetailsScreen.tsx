import type { Appointment } from '@slatebook/contracts';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { useAppointment } from '../../api/appointments-api';
import {
  Avatar,
  CardSkeleton,
  IconButton,
  IconTile,
  ListRow,
  NotesSection,
  Notice,
  QueryView,
  RowGroup,
  Screen,
  ScreenScrollView,
  Section,
} from '../../components';
import { useAppNavigation } from '../../navigation/navigation-actions';
import type { ScreenProps } from '../../navigation/route-types';
import { joinDetails } from '../../utils/text';
import { RESOURCE_ICONS } from './appearance';
import { AppointmentLinks } from './components/AppointmentLinks';
import { AppointmentSummary } from './components/AppointmentSummary';
import { StatusControl } from './components/StatusControl';
import { countMissingMembers } from './member-count';

interface AppointmentDetailsProps {
  appointment: Appointment;
}

function AppointmentDetails({ appointment }: AppointmentDetailsProps) {
  const { t } = useTranslation();
  const { members, resources, notes } = appointment;
  const missingCount = countMissingMembers(appointment);
  return (
    <>
      <AppointmentSummary appointment={appointment} />
      <AppointmentLinks appointment={appointment} />
      {/* The key clears a refused status change once the appointment changes. */}
      <StatusControl key={appointment.updatedAt} appointment={appointment} />
      <Section title={t('calendar.editor.team')}>
        {missingCount > 0 && (
          <Notice
            tone="amber"
            message={t('calendar.details.understaffed', { count: missingCount })}
          />
        )}
        {members.length > 0 && (
          <RowGroup>
            {members.map(({ id, name, status }) => (
              <ListRow
                key={id}
                title={name}
                subtitle={status === 'active' ? undefined : t('calendar.details.removedMember')}
                leading={<Avatar name={name} size={36} />}
              />
            ))}
          </RowGroup>
        )}
      </Section>
      {resources.length > 0 && (
        <Section title={t('calendar.editor.resources')}>
          <RowGroup>
            {resources.map(({ id, name, kind, isArchived }) => (
              <ListRow
                key={id}
                title={name}
                subtitle={joinDetails(
                  t(`services.kind.${kind}`),
                  isArchived && t('services.archived'),
                )}
                leading={<IconTile icon={RESOURCE_ICONS[kind]} tone="slate" />}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <NotesSection title={t('calendar.editor.notes')} notes={notes} />
    </>
  );
}

export function AppointmentDetailsScreen({ route }: ScreenProps<'AppointmentDetails'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { appointmentId } = route.params;
  const query = useAppointment(appointmentId);
  const editButton = (
    <IconButton
      icon={Pencil}
      label={t('calendar.details.edit')}
      requiresNetwork
      onPress={() => navigation.navigate('AppointmentEditor', { appointmentId })}
    />
  );
  return (
    <Screen title={t('calendar.details.title')} actions={query.data && editButton}>
      <ScreenScrollView onRefresh={query.refetch}>
        <QueryView query={query} skeleton={<CardSkeleton lineCount={7} />}>
          {(appointment) => <AppointmentDetails appointment={appointment} />}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}
