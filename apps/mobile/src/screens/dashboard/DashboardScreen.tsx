import type { Dashboard } from '@slatebook/contracts';
import { sizes, spacing } from '@slatebook/design-tokens';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useDashboard } from '../../api/dashboard-api';
import { CardSkeleton, EmptyState, QueryView, Screen, ScreenScrollView } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useAccess, useMembership } from '../../hooks/useMembership';
import { getDateKey } from '../../utils/dates';
import { getFirstName } from '../../utils/text';
import { PasskeyOffer } from '../auth/PasskeyOffer';
import { NotificationsButton } from '../notifications/NotificationsButton';
import { ActionLists } from './components/ActionLists';
import { FirstContactCard } from './components/FirstContactCard';
import { Grid } from './components/Grid';
import { LeadsChartCard } from './components/LeadsChartCard';
import { MetricCards } from './components/MetricCards';
import { ProjectStatusCard } from './components/ProjectStatusCard';
import { getDayPeriod } from './day-period';
import { formatGreeting, formatSubtitle } from './greeting';

const MIN_PANEL_WIDTH = 310;
const HEADER_ACTION_WIDTH = sizes.touchTarget + spacing.md;
const METRIC_COUNT = 4;
const METRICS_PER_PANEL = 2;

interface LayoutProps {
  /** The number of large cards in one row. */
  panelCount: number;
}

function DashboardSkeleton({ panelCount }: LayoutProps) {
  return (
    <>
      <Grid columnCount={panelCount * METRICS_PER_PANEL}>
        {Array.from({ length: METRIC_COUNT }, (_, index) => (
          <CardSkeleton key={index} />
        ))}
      </Grid>
      <Grid columnCount={panelCount}>
        <CardSkeleton lineCount={6} />
        <CardSkeleton lineCount={6} />
      </Grid>
    </>
  );
}

interface DashboardContentProps extends LayoutProps {
  dashboard: Dashboard;
  width: number;
  isFirstUse: boolean;
}

function DashboardContent({ dashboard, panelCount, width, isFirstUse }: DashboardContentProps) {
  const { t } = useTranslation();
  const canSeeContacts = useAccess('contacts');
  const canSeeProjects = dashboard.overdueProjectCount !== null;
  const { openCount, appointmentsToday, awaitingReplyCount, projectsByStatus } = dashboard;
  const hasNoFigures = [openCount, appointmentsToday, awaitingReplyCount].every(
    (figure) => figure === null,
  );
  if (hasNoFigures && !canSeeContacts && !canSeeProjects) {
    return (
      <EmptyState
        icon={Lock}
        tone="slate"
        title={t('dashboard.noAccess.title')}
        message={t('dashboard.noAccess.message')}
      />
    );
  }

  // A member without contacts can still be assigned to projects and booked on appointments.
  const hasAssignments =
    Boolean(appointmentsToday) || Object.values(projectsByStatus).some(Boolean);
  return (
    <>
      {isFirstUse && <FirstContactCard />}
      <MetricCards
        dashboard={dashboard}
        gridWidth={width}
        maxColumnCount={panelCount * METRICS_PER_PANEL}
      />
      {(!isFirstUse || hasAssignments) && (
        <>
          <Grid columnCount={panelCount}>
            {canSeeProjects && <ProjectStatusCard counts={projectsByStatus} />}
            {canSeeContacts && <LeadsChartCard weeks={dashboard.leadsPerWeek} />}
          </Grid>
          <ActionLists dashboard={dashboard} columnCount={panelCount} />
        </>
      )}
    </>
  );
}

export function DashboardScreen() {
  const { t } = useTranslation();
  const { name, timezone, workspace } = useMembership();
  const { formatDate } = useFormatters();
  const query = useDashboard();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState<number>();
  const width = measuredWidth ?? windowWidth - 2 * spacing.gutter;
  const panelCount = width >= 2 * MIN_PANEL_WIDTH + spacing.md ? 2 : 1;
  const isFirstUse = useAccess('contacts') && query.data?.hasContacts === false;
  const firstName = getFirstName(name);
  const title = isFirstUse
    ? t('dashboard.welcome', { name: firstName })
    : formatGreeting(
        firstName,
        getDayPeriod(Date.now(), timezone),
        (width - HEADER_ACTION_WIDTH) / fontScale,
      );
  const today = getDateKey(Date.now(), workspace.timezone);

  return (
    <Screen
      title={title}
      subtitle={formatSubtitle(workspace.name, formatDate(today, 'medium'))}
      actions={<NotificationsButton />}
    >
      <ScreenScrollView isFullWidth onRefresh={query.refetch}>
        <PasskeyOffer />
        <View
          style={styles.content}
          // A hidden tab reports a width of zero.
          onLayout={(event) => setMeasuredWidth(event.nativeEvent.layout.width || undefined)}
        >
          <QueryView query={query} skeleton={<DashboardSkeleton panelCount={panelCount} />}>
            {(dashboard) => (
              <DashboardContent
                dashboard={dashboard}
                panelCount={panelCount}
                width={width}
                isFirstUse={isFirstUse}
              />
            )}
          </QueryView>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
