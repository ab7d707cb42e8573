import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActivities } from '../../../api/activities-api';
import {
  Button,
  Card,
  EmptyState,
  fetchNextPageIfIdle,
  NextPageFooter,
  Pill,
  QueryView,
} from '../../../components';
import { useMembership } from '../../../hooks/useMembership';
import type { QueuedCall } from '../../../stores/call-queue-store';
import { useCallQueue } from '../../calls/useCallQueue';
import { describeCall, useDescribeActivity } from '../activity-text';
import { ActivityAction } from './ActivityAction';
import { NoteSheet } from './NoteSheet';
import { TimelineEntry } from './TimelineEntry';

interface QueuedCallsProps {
  calls: QueuedCall[];
}

function QueuedCalls({ calls }: QueuedCallsProps) {
  const { t } = useTranslation();
  const member = useMembership();
  return (
    <Card>
      {calls.map(({ request, workflowName, refusalReason }, index) => (
        <TimelineEntry
          key={request.idempotencyKey}
          {...describeCall(member.name, request.outcome, workflowName)}
          body={request.body}
          occurredAt={request.occurredAt}
          isLast={index === calls.length - 1}
          trailing={
            <Pill
              label={t(refusalReason ? 'calls.refused.label' : 'calls.pending.label')}
              tone={refusalReason ? 'red' : 'amber'}
            />
          }
        />
      ))}
    </Card>
  );
}

interface ContactTimelineProps {
  contactId: string;
}

export function ContactTimeline({ contactId }: ContactTimelineProps) {
  const { t } = useTranslation();
  const query = useActivities(contactId);
  const describeActivity = useDescribeActivity();
  const queuedCalls = useCallQueue().calls.filter((call) => call.contactId === contactId);
  const [isAddingNote, setIsAddingNote] = useState(false);
  const emptyState = queuedCalls.length === 0 && (
    <EmptyState
      icon={MessagesSquare}
      title={t('contacts.activity.emptyTitle')}
      message={t('contacts.activity.emptyMessage')}
    />
  );
  return (
    <>
      <Button
        label={t('contacts.notes.add')}
        icon={Plus}
        variant="secondary"
        size="header"
        requiresNetwork
        onPress={() => setIsAddingNote(true)}
      />
      {queuedCalls.length > 0 && <QueuedCalls calls={queuedCalls} />}
      <QueryView query={query}>
        {(activities) =>
          activities.length === 0 ? (
            emptyState
          ) : (
            <Card>
              {activities.map((activity, index) => (
                <TimelineEntry
                  key={activity.id}
                  {...describeActivity(activity)}
                  body={activity.body}
                  occurredAt={activity.createdAt}
                  isLast={index === activities.length - 1}
                  trailing={<ActivityAction activity={activity} />}
                />
              ))}
            </Card>
          )
        }
      </QueryView>
      {query.isFetchingNextPage || query.isFetchNextPageError ? (
        <NextPageFooter query={query} />
      ) : (
        query.hasNextPage && (
          <Button
            label={t('contacts.activity.showOlder')}
            variant="plain"
            requiresNetwork
            onPress={() => fetchNextPageIfIdle(query)}
          />
        )
      )}
      <NoteSheet
        contactId={contactId}
        isVisible={isAddingNote}
        onClose={() => setIsAddingNote(false)}
      />
    </>
  );
}
