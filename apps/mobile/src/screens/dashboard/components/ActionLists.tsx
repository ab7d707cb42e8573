import type { Dashboard } from '@slatebook/contracts';
import { spacing } from '@slatebook/design-tokens';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, IconTile, RowGroup, Section } from '../../../components';
import { openSection, useAppNavigation } from '../../../navigation/navigation-actions';
import { AppointmentRow } from '../../calendar/components/AppointmentRow';
import { ConversationRow } from '../../conversations/components/ConversationRow';
import { ProjectRow } from '../../projects/components/ProjectRow';
import { pickUpcomingAppointments } from '../upcoming-appointments';
import { Grid } from './Grid';

interface ActionListProps {
  title: string;
  emptyText: string;
  totalCount: number;
  rows: ReactElement[];
  onSeeAll(): void;
}

function ActionList({ title, emptyText, totalCount, rows, onSeeAll }: ActionListProps) {
  const { t } = useTranslation();
  const seeAllLabel = t('dashboard.seeAll', { count: totalCount });
  const seeAllButton = (
    <Button
      label={seeAllLabel}
      aria-label={`${title}: ${seeAllLabel}`}
      variant="plain"
      size="small"
      style={styles.seeAll}
      onPress={onSeeAll}
    />
  );

  return (
    <Section title={title} trailing={totalCount > 0 && seeAllButton}>
      <RowGroup>
        {rows}
        {rows.length === 0 && (
          <View style={styles.emptyRow}>
            <IconTile icon={CircleCheck} tone="green" />
            <AppText variant="secondary" style={styles.emptyText}>
              {emptyText}
            </AppText>
          </View>
        )}
      </RowGroup>
    </Section>
  );
}

interface ActionListsProps {
  dashboard: Dashboard;
  columnCount: number;
}

/** Overdue projects, today's appointments and conversations awaiting a reply. */
export function ActionLists({ dashboard, columnCount }: ActionListsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { overdueProjectCount, appointmentsToday, awaitingReplyCount } = dashboard;

  const projectList = overdueProjectCount !== null && (
    <ActionList
      title={t('dashboard.overdue.title')}
      emptyText={t('dashboard.overdue.none')}
      totalCount={overdueProjectCount}
      rows={dashboard.overdueProjects.map((project) => (
        <ProjectRow key={project.id} project={project} />
      ))}
      onSeeAll={() => openSection('Projects', { overdue: true })}
    />
  );
  const appointmentList = appointmentsToday !== null && (
    <ActionList
      title={t('dashboard.appointments.section')}
      emptyText={t('dashboard.appointments.none')}
      totalCount={appointmentsToday}
      rows={pickUpcomingAppointments(dashboard.todayAppointments, Date.now()).map((appointment) => (
        <AppointmentRow key={appointment.id} appointment={appointment} hidesDate />
      ))}
      onSeeAll={() => navigation.navigate('TodayAppointments')}
    />
  );
  const conversationList = awaitingReplyCount !== null && (
    <ActionList
      title={t('dashboard.replies.title')}
      emptyText={t('dashboard.replies.none')}
      totalCount={awaitingReplyCount}
      rows={dashboard.awaitingReplyConversations.map((conversation) => (
        <ConversationRow
          key={conversation.id}
          conversation={conversation}
          onPress={() => navigation.navigate('Thread', { conversationId: conversation.id })}
        />
      ))}
      onSeeAll={() => openSection('Conversations', { awaitingReply: true })}
    />
  );

  if (columnCount === 1 || !appointmentList || !(projectList || conversationList)) {
    return (
      <Grid columnCount={columnCount}>
        {projectList}
        {appointmentList}
        {conversationList}
      </Grid>
    );
  }
  // Appointment rows are the tallest, so the other two lists share a column.
  return (
    <Grid columnCount={columnCount}>
      <View style={styles.column}>
        {projectList}
        {conversationList}
      </View>
      {appointmentList}
    </Grid>
  );
}

const styles = StyleSheet.create({
  // Aligns the label with the rows' content, and keeps headers with and without it equally tall.
  seeAll: { marginVertical: -spacing.sm, marginRight: spacing.xs },
  column: { gap: spacing.md },
  emptyRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  emptyText: { flex: 1 },
});
