import type {
  ChatLink,
  Conversation,
  ConversationDetail,
  operations,
  UnreadTotals,
} from '@slatebook/contracts';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { apiClient } from './client';
import { getRecordKey, useListQuery, useRecordQuery } from './queries';

export type ConversationFilters = NonNullable<
  operations['conversationsList']['parameters']['query']
>;

export function useConversations(filters: ConversationFilters) {
  return useListQuery<Conversation>({
    path: '/conversations',
    params: filters,
    refetchOn: ['message:new', 'message:status', 'conversation:changed', 'contact:changed'],
    keepsPreviousData: true,
  });
}

export function useUnreadTotals() {
  return useRecordQuery<UnreadTotals>({
    path: '/conversations/unread',
    refetchOn: ['message:new', 'conversation:changed', 'contact:changed'],
  });
}

export function useUnreadMessageCount(): number {
  return useUnreadTotals().data?.unreadCount ?? 0;
}

export function useConversation(conversationId: string) {
  return useRecordQuery<ConversationDetail>({
    path: `/conversations/${conversationId}`,
    refetchOn: ['message:new', 'conversation:changed', 'contact:changed', 'project:changed'],
  });
}

/** Returns the conversation of a contact ID, which the server creates if needed. */
export function useEnsureConversation() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (contactId: string) =>
      apiClient.post<ConversationDetail>('/conversations', { contactId }),
    onSuccess: (conversation) =>
      client.setQueryData(getRecordKey(`/conversations/${conversation.id}`), conversation),
    meta: { emits: ['conversation:changed'] },
  });
}

/** Marks the entries up to a message ID as read. A failure only leaves them unread. */
export function useMarkRead(conversationId: string) {
  return useMutation({
    mutationFn: (messageId: string) =>
      apiClient.post(`/conversations/${conversationId}/read`, { messageId }),
    meta: { emits: ['conversation:changed'], showsErrorInline: true },
  });
}

export function useMarkAnswered(conversationId: string) {
  return useMutation({
    mutationFn: () => apiClient.post(`/conversations/${conversationId}/mark-answered`),
    meta: { emits: ['conversation:changed'] },
  });
}

function getChatLinkPath(conversationId: string): string {
  return `/conversations/${conversationId}/chat-link`;
}

export function useChatLink(conversationId: string, enabled: boolean) {
  return useRecordQuery<ChatLink>({
    path: getChatLinkPath(conversationId),
    refetchOn: ['contact:changed', 'conversation:changed'],
    enabled,
  });
}

export function useResetChatLink(conversationId: string) {
  const client = useQueryClient();
  const path = getChatLinkPath(conversationId);
  return useMutation({
    mutationFn: () => apiClient.post<ChatLink>(`${path}/reset`),
    onSuccess: (link) => client.setQueryData(getRecordKey(path), link),
  });
}
