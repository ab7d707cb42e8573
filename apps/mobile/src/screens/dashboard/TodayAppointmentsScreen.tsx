import type { Appointment, Dashboard } from '@slatebook/contracts';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { useCountedAppointments, useDashboard } from '../../api/dashboard-api';
import {
  Button,
  EmptyState,
  IconButton,
  PagedList,
  QueryFallback,
  Screen,
  ScreenScrollView,
} from '../../components';
import { openSection, useAppNavigation } from '../../navigation/navigation-actions';
import { AppointmentRow } from '../calendar/components/AppointmentRow';
import { useCanBook } from '../calendar/useCanBook';

function renderRow(appointment: Appointment) {
  return <AppointmentRow appointment={appointment} hidesDate />;
}

interface TodayAppointmentsProps {
  dashboard: Dashboard;
}

function TodayAppointments({ dashboard }: TodayAppointmentsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canBook = useCanBook();
  const query = useCountedAppointments(dashboard.todayStartUtc, dashboard.todayEndUtc);
  const countText = t('dashboard.appointments.count', { count: dashboard.appointmentsToday ?? 0 });
  const emptyState = (
    <EmptyState
      icon={CalendarDays}
      tone="amber"
      title={t('dashboard.appointments.none')}
      message={t('dashboard.appointments.emptyMessage')}
    >
      {canBook && (
        <Button
          label={t('dashboard.appointments.book')}
          icon={Plus}
          requiresNetwork
          onPress={() => navigation.navigate('AppointmentEditor')}
        />
      )}
    </EmptyState>
  );

  return (
    <Screen
      title={t('dashboard.appointments.label')}
      subtitle={countText}
      actions={
        <IconButton
          icon={CalendarDays}
          label={t('dashboard.appointments.openCalendar')}
          onPress={() => openSection('Calendar', { date: dashboard.today, openedAt: Date.now() })}
        />
      }
    >
      <PagedList query={query} renderRow={renderRow} empty={emptyState} />
    </Screen>
  );
}

/**
 * Lists exactly what the card counts. The calendar's own day differs: it follows the display
 * timezone, and includes cancelled and busy entries.
 */
export function TodayAppointmentsScreen() {
  const { t } = useTranslation();
  const query = useDashboard();
  if (query.data) return <TodayAppointments dashboard={query.data} />;
  return (
    <Screen title={t('dashboard.appointments.label')}>
      <ScreenScrollView>
        <QueryFallback query={query} />
      </ScreenScrollView>
    </Screen>
  );
}
