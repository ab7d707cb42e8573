import type { ConversationDetail } from '@slatebook/contracts';
import Clock from 'lucide-react-native/icons/clock';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '../../../components';
import { useAppNavigation } from '../../../navigation/navigation-actions';
import { CHANNEL_ICONS } from '../channels';
import { getShortName } from '../contact-name';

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

/** `unreachable`: the contact has never used the chat link, and no notice can deliver it. */
function getClosedWindowReason({ contact, smsMode, chatWindowEndsAt }: ConversationDetail) {
  if (chatWindowEndsAt) return 'expired';
  return contact.email || smsMode === 'gateway' ? 'neverOpened' : 'unreachable';
}

interface ClosedWindowNoticeProps {
  conversation: ConversationDetail;
  onChooseTemplate(): void;
  onOpenChatLink(): void;
}

export function ClosedWindowNotice({
  conversation,
  onChooseTemplate,
  onOpenChatLink,
}: ClosedWindowNoticeProps) {
  const { t } = useTranslation();
  const reason = getClosedWindowReason(conversation);
  const name = getShortName(conversation);
  return (
    <>
      <Notice
        tone="amber"
        icon={Clock}
        message={t(`conversations.composer.closedWindow.${reason}`, { name })}
      />
      <Button
        label={t('conversations.composer.chooseTemplate')}
        icon={LayoutTemplate}
        requiresNetwork
        onPress={onChooseTemplate}
      />
      {reason === 'unreachable' && (
        <Button
          label={t('conversations.composer.shareChatLink')}
          icon={Link}
          variant="secondary"
          size="header"
          requiresNetwork
          onPress={onOpenChatLink}
        />
      )}
    </>
  );
}
