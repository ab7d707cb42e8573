import type { Message } from '@slatebook/contracts';
import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useRetryDelivery } from '../../../api/messages-api';
import { Button } from '../../../components';
import { useMembership } from '../../../hooks/useMembership';
import { getDraft, updateDraft } from '../../../stores/draft-store';
import {
  removeFromOutbox,
  useIsRequestPending,
  type OutboxMessage,
} from '../../../stores/outbox-store';
import { getFirstName } from '../../../utils/text';
import { useSubmitMessage } from '../message-sending';
import type { ThreadItem } from '../thread-items';
import { ActivityEntry } from './ActivityEntry';
import { DateSeparator } from './DateSeparator';
import { MessageBubble } from './MessageBubble';
import { MessageFailure } from './MessageFailure';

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
