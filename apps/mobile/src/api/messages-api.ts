import type {
  DeviceSms,
  Message,
  operations,
  RealtimeEventName,
  RecordDeviceSmsRequest,
  SendMessageRequest,
  TemplatePreview,
  TemplatePreviewInputRequest,
} from '@slatebook/contracts';
import { useMutation, useQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';

import { apiClient } from './client';
import { getListKey, getRecordKey, useListQuery, type Page } from './queries';

type PreviewFilters = operations['templatesPreviewsList']['parameters']['query'];
type MessagePages = InfiniteData<Page<Message>>;

const PREVIEW_EVENTS: RealtimeEventName[] = [
  'template:changed',
  'contact:changed',
  'project:changed',
  'appointment:changed',
];

function getMessagesPath(conversationId: string): string {
  return `/conversations/${conversationId}/messages`;
}

/** Messages and activity entries, newest first. */
export function useMessages(conversationId: string) {
  return useListQuery<Message>({
    path: getMessagesPath(conversationId),
    refetchOn: ['message:new', 'message:status', 'activity:changed'],
  });
}

/** A cached copy of `message` wins: a refetch may have brought a later status. */
function prependMessage(data: MessagePages, message: Message): MessagePages {
  const [firstPage, ...otherPages] = data.pages;
  const isCached = data.pages.some(({ results }) => results.some(({ id }) => id === message.id));
  if (!firstPage || isCached) return data;
  return {
    ...data,
    pages: [{ ...firstPage, results: [message, ...firstPage.results] }, ...otherPages],
  };
}

export function useSendMessage(conversationId: string) {
  const client = useQueryClient();
  const path = getMessagesPath(conversationId);
  return useMutation({
    mutationFn: (request: SendMessageRequest) => apiClient.post<Message>(path, request),
    onSuccess: (message) =>
      client.setQueryData<MessagePages>(
        getListKey(path),
        (data) => data && prependMessage(data, message),
      ),
    // Mutations in one scope run serially, so messages arrive in the order they were written.
    scope: { id: path },
    meta: { emits: ['message:new'], showsErrorInline: true },
  });
}

/** Queues a message again after its delivery failed. */
export function useRetryDelivery(messageId: string) {
  return useMutation({
    mutationFn: () => apiClient.post<Message>(`/messages/${messageId}/retry`),
    meta: { emits: ['message:status'] },
  });
}

export function useRecordDeviceSms(conversationId: string) {
  return useMutation({
    mutationFn: (request: RecordDeviceSmsRequest) =>
      apiClient.post<DeviceSms>(`/conversations/${conversationId}/device-sms`, request),
    meta: { emits: ['message:new', 'activity:changed'], showsErrorInline: true },
  });
}

export function useTemplatePreviews(filters: PreviewFilters) {
  return useListQuery<TemplatePreview>({
    path: '/templates/previews',
    params: filters,
    refetchOn: PREVIEW_EVENTS,
    keepsPreviousData: true,
  });
}

export function useTemplatePreview(
  templateId: string,
  input: TemplatePreviewInputRequest,
  enabled: boolean,
) {
  const path = `/templates/${templateId}/preview`;
  return useQuery({
    queryKey: getRecordKey(path, input),
    queryFn: () => apiClient.post<TemplatePreview>(path, input),
    enabled,
    meta: { refetchOn: PREVIEW_EVENTS },
  });
}
