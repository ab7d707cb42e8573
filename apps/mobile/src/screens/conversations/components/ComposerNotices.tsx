import type { ConversationDetail } from '@slatebook/contracts';
import BellOff from 'lucide-react-native/icons/bell-off';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '../../../components';
import { useAppNavigation } from '../../../navigation/navigation-actions';
import { CHANNEL_ICONS, getShortName } from '../channels';

interface MissingAddressNoticeProps {
  conversation: ConversationDetail;
  channel: 'sms' | 'email';
}

export function MissingAddressNotice({ conversation, channel }: MissingAddressNoticeProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const name = getShortName(conversation);
  return (
    <>
      <Notice
        tone="slate"
        icon={CHANNEL_ICONS[channel]}
        message={t(`conversations.composer.missingAddress.${channel}`, { name })}
      />
      <Button
        label={t(`conversations.composer.addAddress.${channel}`)}
        icon={Plus}
        variant="secondary"
        requiresNetwork
        onPress={() => navigation.navigate('ContactEditor', { contactId: conversation.contactId })}
      />
    </>
  );
}

interface UnreachableNoticeProps {
  conversation: ConversationDetail;
  onOpenChatLink(): void;
}

/** Warns when no notice can carry the chat link to a contact who has never used it. */
export function UnreachableNotice({ conversation, onOpenChatLink }: UnreachableNoticeProps) {
  const { t } = useTranslation();
  const { contact, smsMode, chatWindowEndsAt } = conversation;
  if (contact.email || smsMode === 'gateway' || chatWindowEndsAt) return null;
  return (
    <Notice
      tone="slate"
      icon={BellOff}
      message={t('conversations.chatLink.notices.none', { name: getShortName(conversation) })}
      action={
        <Button
          label={t('conversations.header.chatLink')}
          variant="secondary"
          size="small"
          requiresNetwork
          onPress={onOpenChatLink}
        />
      }
    />
  );
}
