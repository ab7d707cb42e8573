import type { ConversationDetail } from '@slatebook/contracts';
import { useTranslation } from 'react-i18next';

import { hasStatus } from '../../api/api-error';
import { getErrorMessage } from '../../api/error-messages';
import { useRecordDeviceSms, useSendMessage } from '../../api/messages-api';
import { useMembership } from '../../hooks/useMembership';
import { usePlatformServices } from '../../services/platform-services';
import {
  addToOutbox,
  recordRejection,
  removeFromOutbox,
  runExclusively,
  type OutboxMessage,
} from '../../stores/outbox-store';
import { showErrorToast } from '../../stores/toast-store';
import { isDeviceSms } from './channels';

export type OutgoingMessage = Omit<OutboxMessage, 'workspaceId' | 'createdAt' | 'rejectionReason'>;

/** Posts a message through the outbox, where it stays until the server acknowledges it. */
export function useSubmitMessage(conversationId: string): (outgoing: OutgoingMessage) => void {
  const { workspaceId } = useMembership();
  const { mutateAsync: sendMessage } = useSendMessage(conversationId);
  return (outgoing) =>
    void runExclusively(outgoing.request.idempotencyKey, async () => {
      const createdAt = new Date().toISOString();
      const message = { ...outgoing, workspaceId, createdAt, rejectionReason: undefined };
      addToOutbox(conversationId, message);
      try {
        await sendMessage(message.request);
        removeFromOutbox(conversationId, message);
      } catch (error) {
        if (!hasStatus(error, 0)) recordRejection(conversationId, message, getErrorMessage(error));
      }
    });
}

/**
 * Sends through the server, or through the phone's composer for SMS in a workspace without a
 * number. `onAccepted` runs once the outbox or the composer holds the text.
 */
export function useDispatchMessage(
  conversation: ConversationDetail,
): (outgoing: OutgoingMessage, onAccepted: () => void) => void {
  const { t } = useTranslation();
  const { links } = usePlatformServices();
  const submitMessage = useSubmitMessage(conversation.id);
  const { mutateAsync: recordDeviceSms } = useRecordDeviceSms(conversation.id);

  async function openSmsComposer({ request }: OutgoingMessage, onAccepted: () => void) {
    try {
      const { phone, body } = await recordDeviceSms(request);
      await links
        .openSmsComposer(phone, body)
        .then(onAccepted, () => showErrorToast(t('conversations.composer.deviceSmsFailed')));
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    }
  }

  return (outgoing, onAccepted) => {
    const { channel, request } = outgoing;
    if (isDeviceSms(conversation, channel)) {
      void runExclusively(request.idempotencyKey, () => openSmsComposer(outgoing, onAccepted));
    } else {
      submitMessage({ ...outgoing, request: { ...request, channel } });
      onAccepted();
    }
  };
}
