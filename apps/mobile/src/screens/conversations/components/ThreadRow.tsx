import type { Activity, Message } from '@slatebook/contracts';
import { colors, spacing } from '@slatebook/design-tokens';
import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRetryDelivery } from '../../../api/messages-api';
import { AppText, Button, Icon } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMembership } from '../../../hooks/useMembership';
import { getDraft, updateDraft } from '../../../stores/draft-store';
import {
  removeFromOutbox,
  useIsRequestPending,
  type OutboxMessage,
} from '../../../stores/outbox-store';
import type { DateKey } from '../../../utils/dates';
import { getFirstName, joinDetails } from '../../../utils/text';
import { useDescribeActivity } from '../../contacts/activity-text';
import { useSubmitMessage } from '../message-sending';
import type { ThreadItem } from '../thread-items';
import { MessageBubble } from './MessageBubble';
import { MessageFailure } from './MessageFailure';

interface DateSeparatorProps {
  date: DateKey;
}

function DateSeparator({ date }: DateSeparatorProps) {
  const { formatRelativeDate } = useFormatters();
  return (
    <AppText
      role="heading"
      variant="captionStrong"
      color={colors.textSecondary}
      isCentered
      style={styles.date}
    >
      {formatRelativeDate(date, 'long')}
    </AppText>
  );
}

interface ActivityEntryProps {
  activity: Activity;
}

function ActivityEntry({ activity }: ActivityEntryProps) {
  const { icon, title, detail } = useDescribeActivity()(activity);
  return (
    <View accessible style={styles.activity}>
      <AppText variant="caption" isCentered>
        <View style={styles.inlineIcon}>
          <Icon icon={icon} size={14} color={colors.textCaption} />
        </View>
        {joinDetails(title, detail)}
      </AppText>
      {activity.body !== '' && (
        <AppText variant="secondary" isCentered numberOfLines={4}>
          {activity.body}
        </AppText>
      )}
    </View>
  );
}

interface StoredEntryProps {
  message: Message;
}

function DeliveryFailure({ message }: StoredEntryProps) {
  const { t } = useTranslation();
  const retryDelivery = useRetryDelivery(message.id);
  return (
    <MessageFailure
      reason={t(`conversations.deliveryErrors.${message.error ?? 'undeliverable'}`)}
      isRetrying={retryDelivery.isPending}
      onRetry={() => retryDelivery.mutate()}
    />
  );
}

/** The query shares structure by index, so a new message changes the identity of all older ones. */
function hasEqualMessage(previous: StoredEntryProps, next: StoredEntryProps): boolean {
  return replaceEqualDeep(previous.message, next.message) === previous.message;
}

const StoredEntry = memo(function StoredEntry({ message }: StoredEntryProps) {
  const member = useMembership();
  const { activity, direction, status, senderId, senderName } = message;
  if (activity) return <ActivityEntry activity={activity} />;
  return (
    <MessageBubble
      message={message}
      status={direction === 'out' ? status : null}
      senderName={senderName && senderId !== member.id ? getFirstName(senderName) : undefined}
    >
      {status === 'failed' && <DeliveryFailure message={message} />}
    </MessageBubble>
  );
}, hasEqualMessage);

interface OutboxEntryProps {
  conversationId: string;
  message: OutboxMessage;
}

function OutboxEntry({ conversationId, message }: OutboxEntryProps) {
  const { t } = useTranslation();
  const submitMessage = useSubmitMessage(conversationId);
  const isPending = useIsRequestPending(message.request.idempotencyKey);
  const isTemplate = message.request.templateId !== undefined;

  function withdrawMessage(): void {
    removeFromOutbox(conversationId, message);
    if (isTemplate) return;
    const draft = getDraft(conversationId);
    updateDraft(conversationId, {
      channel: message.channel,
      subject: message.subject || draft?.subject || '',
      body: [message.body, draft?.body].filter(Boolean).join('\n'),
    });
  }

  return (
    <MessageBubble message={message} status={isPending ? 'sending' : 'unsent'}>
      {!isPending && (
        <MessageFailure
          reason={message.rejectionReason ?? t('conversations.unsent.noResponse')}
          onRetry={() => submitMessage(message)}
        >
          <Button
            label={t(isTemplate ? 'common.actions.remove' : 'common.actions.edit')}
            variant="secondary"
            size="small"
            onPress={withdrawMessage}
          />
        </MessageFailure>
      )}
    </MessageBubble>
  );
}

interface ThreadRowProps {
  conversationId: string;
  item: ThreadItem;
}

export function ThreadRow({ conversationId, item }: ThreadRowProps) {
  switch (item.type) {
    case 'date':
      return <DateSeparator date={item.date} />;
    case 'stored':
      return <StoredEntry message={item.message} />;
    case 'outbox':
      return <OutboxEntry conversationId={conversationId} message={item.message} />;
  }
}

const styles = StyleSheet.create({
  date: { paddingTop: spacing.md, paddingBottom: 6 },
  activity: { alignItems: 'center', gap: 2, paddingVertical: 6 },
  // An inline view sits on the baseline; the offset centres it on the line.
  inlineIcon: { width: 20, height: 14, transform: [{ translateY: 3 }] },
});
