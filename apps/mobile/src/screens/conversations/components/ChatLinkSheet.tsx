import type { ChatLink, ConversationDetail } from '@slatebook/contracts';
import { spacing } from '@slatebook/design-tokens';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useChatLink, useResetChatLink } from '../../../api/conversations-api';
import { AppText, Button, CardSkeleton, Notice, QueryView, Sheet } from '../../../components';
import { useDeferredAction } from '../../../hooks/useDeferredAction';
import { usePlatformServices } from '../../../services/platform-services';
import { requestConfirmation } from '../../../stores/confirmation-store';
import { showErrorToast, showToast } from '../../../stores/toast-store';
import { getShortName } from '../contact-name';

interface NoticeStatusProps {
  link: ChatLink;
  name: string;
}

function NoticeStatus({ link: { isMuted, noticeChannel }, name }: NoticeStatusProps) {
  const { t } = useTranslation();
  const status = isMuted ? 'muted' : (noticeChannel ?? 'none');
  const isNotified = status !== 'muted' && status !== 'none';
  return (
    <Notice
      tone={isNotified ? 'blue' : 'amber'}
      icon={isNotified ? Bell : BellOff}
      message={t(`conversations.chatLink.notices.${status}`, { name })}
    />
  );
}

interface ChatLinkSheetProps {
  conversation: ConversationDetail;
  isVisible: boolean;
  onClose(): void;
}

export function ChatLinkSheet({ conversation, isVisible, onClose }: ChatLinkSheetProps) {
  const { t } = useTranslation();
  const { sharing } = usePlatformServices();
  const query = useChatLink(conversation.id, isVisible);
  const resetLink = useResetChatLink(conversation.id);
  const { deferAction, runDeferredAction } = useDeferredAction();
  const name = getShortName(conversation);
  // A cached link may have been revoked since.
  const isLinkStale = query.isFetching || resetLink.isPending;

  function shareUrl(url: string): void {
    sharing.shareText(url).catch(() => showErrorToast(t('contacts.details.shareFailed')));
  }

  async function confirmReset(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('conversations.chatLink.resetTitle'),
      message: t('conversations.chatLink.resetMessage', { name }),
      confirmLabel: t('conversations.chatLink.reset'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    resetLink.mutate(undefined, {
      onSuccess: () => showToast({ message: t('conversations.chatLink.resetDone') }),
    });
  }

  return (
    <Sheet
      title={t('conversations.header.chatLink')}
      isVisible={isVisible}
      onClose={onClose}
      onHidden={runDeferredAction}
    >
      <AppText variant="secondary">{t('conversations.chatLink.explanation', { name })}</AppText>
      <QueryView query={query} skeleton={<CardSkeleton />}>
        {(link) => (
          <>
            <NoticeStatus link={link} name={name} />
            <View style={styles.buttons}>
              <Button
                label={t('conversations.chatLink.share')}
                icon={Share}
                disabled={isLinkStale}
                onPress={() => {
                  deferAction(() => shareUrl(link.url));
                  onClose();
                }}
              />
              <Button
                label={t('conversations.chatLink.copy')}
                icon={Copy}
                variant="secondary"
                disabled={isLinkStale}
                onPress={() => {
                  sharing.copyText(link.url);
                  onClose();
                  showToast({ message: t('conversations.chatLink.copied') });
                }}
              />
              <Button
                label={t('conversations.chatLink.reset')}
                variant="plainDanger"
                size="header"
                isLoading={resetLink.isPending}
                requiresNetwork
                onPress={() => void confirmReset()}
              />
            </View>
          </>
        )}
      </QueryView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
});
