import type { ConversationDetail, Message } from '@slatebook/contracts';
import { colors, radii, shadows, spacing } from '@slatebook/design-tokens';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Check from 'lucide-react-native/icons/check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { useMarkAnswered } from '../../../api/conversations-api';
import { useMessages } from '../../../api/messages-api';
import {
  Button,
  CountBadge,
  EmptyState,
  fetchNextPageIfIdle,
  Icon,
  NextPageFooter,
  QueryView,
  ScreenScrollView,
  Touchable,
} from '../../../components';
import { useMembership } from '../../../hooks/useMembership';
import { removeFromOutbox, useOutbox } from '../../../stores/outbox-store';
import { getShortName } from '../contact-name';
import { buildThreadItems, isStored, type ThreadItem } from '../thread-items';
import { useReadReceipt } from '../useReadReceipt';
import { ThreadRow } from './ThreadRow';
import { ThreadSkeleton } from './ThreadSkeleton';

/** Within this offset of the newest row, the list follows new rows and counts them as read. */
const FOLLOW_OFFSET = 120;
const POSITION_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_OFFSET };
const NO_MESSAGES: Message[] = [];

interface MessageListProps {
  conversation: ConversationDetail;
}

function MarkAnsweredButton({ conversation }: MessageListProps) {
  const { t } = useTranslation();
  const markAnswered = useMarkAnswered(conversation.id);
  if (!conversation.isAwaitingReply) return null;
  return (
    <Button
      label={t('conversations.thread.markAnswered')}
      icon={Check}
      variant="secondary"
      size="small"
      isLoading={markAnswered.isPending}
      requiresNetwork
      onPress={() => markAnswered.mutate()}
      style={styles.markAnswered}
    />
  );
}

export function MessageList({ conversation }: MessageListProps) {
  const { t } = useTranslation();
  const { id: conversationId } = conversation;
  const { timezone } = useMembership();
  const query = useMessages(conversationId);
  const { data: messages = NO_MESSAGES, hasNextPage: hasOlderPages } = query;
  const outbox = useOutbox(conversationId);
  const listRef = useRef<FlatList<ThreadItem>>(null);
  const [isAtLatest, setIsAtLatest] = useState(true);
  const items = useMemo(
    () => buildThreadItems(messages, outbox, { timezone, hasOlderPages }),
    [messages, outbox, timezone, hasOlderPages],
  );
  const renderItem = useCallback(
    ({ item }: { item: ThreadItem }) => <ThreadRow conversationId={conversationId} item={item} />,
    [conversationId],
  );
  const scrollToLatest = useCallback(() => listRef.current?.scrollToOffset({ offset: 0 }), []);
  const latestAttemptAt = outbox.at(-1)?.createdAt;
  const isReplyInProgress = outbox.length > 0 || messages[0]?.status === 'queued';

  useReadReceipt(conversation, isAtLatest ? messages[0]?.id : undefined);
  useEffect(() => {
    if (latestAttemptAt) scrollToLatest();
  }, [latestAttemptAt, scrollToLatest]);
  useEffect(() => {
    for (const message of outbox) {
      if (isStored(message, messages)) removeFromOutbox(conversationId, message);
    }
  }, [conversationId, messages, outbox]);

  if (items.length === 0) {
    return (
      <ScreenScrollView contentContainerStyle={styles.placeholder}>
        <QueryView query={query} skeleton={<ThreadSkeleton />}>
          {() => (
            <EmptyState
              icon={MessageCircle}
              title={t('conversations.thread.emptyTitle')}
              message={t('conversations.thread.emptyMessage', { name: getShortName(conversation) })}
            />
          )}
        </QueryView>
      </ScreenScrollView>
    );
  }

  return (
    <View style={styles.container}>
      <FlatList
        ref={listRef}
        testID="message-list"
        inverted
        data={items}
        renderItem={renderItem}
        initialNumToRender={16}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={POSITION_ANCHOR}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setIsAtLatest(nativeEvent.contentOffset.y <= FOLLOW_OFFSET)}
        onEndReached={() => fetchNextPageIfIdle(query)}
        onEndReachedThreshold={1}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          isReplyInProgress ? null : <MarkAnsweredButton conversation={conversation} />
        }
        ListFooterComponent={
          <QueryView query={query} skeleton={<ThreadSkeleton />}>
            {() => <NextPageFooter query={query} />}
          </QueryView>
        }
      />
      {!isAtLatest && (
        <Touchable
          aria-label={t('conversations.thread.jumpToLatest')}
          onPress={scrollToLatest}
          style={styles.jumpButton}
        >
          <CountBadge count={conversation.unreadCount} />
          <Icon icon={ArrowDown} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, borderTopWidth: 1, borderTopColor: colors.fieldBorder },
  placeholder: { flexGrow: 1, justifyContent: 'center' },
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  markAnswered: { alignSelf: 'center', marginVertical: spacing.xs },
  jumpButton: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.md,
    flexDirection: 'row',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
});
