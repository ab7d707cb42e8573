import type { Dashboard } from '@slatebook/contracts';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FunnelIcon from 'lucide-react-native/icons/funnel';
import Trophy from 'lucide-react-native/icons/trophy';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useTranslation } from 'react-i18next';

import { useFontScale } from '../../../hooks/useFontScale';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAccess } from '../../../hooks/useMembership';
import { openSection, useAppNavigation } from '../../../navigation/navigation-actions';
import { formatUtcOffset } from '../../../utils/dates';
import { useCalendarTimezone } from '../../calendar/useCalendarTimezone';
import { computeMetricLayout } from '../metric-layout';
import { Grid } from './Grid';
import { MetricCard } from './MetricCard';

interface MetricCardsProps {
  dashboard: Dashboard;
  gridWidth: number;
  maxColumnCount: number;
}

/** A figure that is null, because the member lacks its permission, gets no card. */
export function MetricCards({ dashboard, gridWidth, maxColumnCount }: MetricCardsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatMoney, formatTime, moneyFormat } = useFormatters();
  const { timezone } = useCalendarTimezone();
  const canSeeContacts = useAccess('contacts');
  const fontScale = useFontScale();
  const { openValueMinor, wonThisMonthMinor, appointmentsToday } = dashboard;
  const openValue = formatMoney(openValueMinor ?? 0);
  const wonValue = formatMoney(wonThisMonthMinor ?? 0);
  const { columnCount, valueFontSize } = computeMetricLayout({
    gridWidth,
    maxColumnCount,
    valueLength: Math.max(openValue.length, wonValue.length),
    fontScale,
  });

  function describeNextAppointment(): string {
    const start = dashboard.nextAppointmentStartUtc;
    if (!start) return t(`dashboard.appointments.${appointmentsToday ? 'noMore' : 'none'}`);
    return t('dashboard.appointments.next', {
      time: formatTime(start, timezone),
      zone: formatUtcOffset(timezone, start),
    });
  }

  return (
    <Grid columnCount={columnCount}>
      {canSeeContacts && (
        <MetricCard
          label={t('dashboard.newLeads.label')}
          value={dashboard.newLeadsWeek.toLocaleString(moneyFormat.locale)}
          valueFontSize={valueFontSize}
          detail={t('dashboard.newLeads.detail', { count: dashboard.newLeadsMonth })}
          icon={UserRoundPlus}
          tone="blue"
          onPress={() => openSection('Contacts', { newLeadDays: 7 })}
          onPressDetail={() => openSection('Contacts', { newLeadDays: 30 })}
        />
      )}
      {openValueMinor !== null && (
        <MetricCard
          label={t('dashboard.openValue')}
          value={openValue}
          valueFontSize={valueFontSize}
          detail={t('funnels.opportunityCount', { count: dashboard.openCount ?? 0 })}
          icon={FunnelIcon}
          tone="violet"
          onPress={() =>
            navigation.navigate('Opportunities', {
              title: t('funnels.opportunities.openTitle'),
              filters: { status: 'open' },
            })
          }
        />
      )}
      {wonThisMonthMinor !== null && (
        <MetricCard
          label={t('dashboard.won')}
          value={wonValue}
          valueFontSize={valueFontSize}
          detail={t('funnels.opportunityCount', { count: dashboard.wonThisMonthCount ?? 0 })}
          icon={Trophy}
          tone="green"
          onPress={() =>
            navigation.navigate('Opportunities', {
              title: t('dashboard.won'),
              filters: { wonThisMonth: true },
            })
          }
        />
      )}
      {appointmentsToday !== null && (
        <MetricCard
          label={t('dashboard.appointments.label')}
          value={String(appointmentsToday)}
          valueFontSize={valueFontSize}
          detail={describeNextAppointment()}
          icon={CalendarDays}
          tone="amber"
          onPress={() => navigation.navigate('TodayAppointments')}
        />
      )}
    </Grid>
  );
}
