import type { ConversationDetail } from '@slatebook/contracts';
import { colors, spacing } from '@slatebook/design-tokens';
import Clock from 'lucide-react-native/icons/clock';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Notice, SegmentedControl } from '../../../components';
import { useBottomInset } from '../../../hooks/usePane';
import { useIsOnline } from '../../../stores/connection-store';
import { removeDraftIfEmpty, updateDraft, useDraft } from '../../../stores/draft-store';
import { CHANNELS, getShortName, isDeviceSms, type Channel } from '../channels';
import { useRemainingMinutes } from '../chat-window';
import { ComposerInput, type ComposerHint } from './ComposerInput';
import { MissingAddressNotice, UnreachableNotice } from './ComposerNotices';
import { TemplatePickerSheet } from './TemplatePickerSheet';

function useComposerHint(
  conversation: ConversationDetail,
  channel: Channel,
  remainingMinutes: number,
): ComposerHint | undefined {
  const { t } = useTranslation();
  if (!useIsOnline()) return { icon: WifiOff, text: t('conversations.composer.offline') };
  if (isDeviceSms(conversation, channel)) {
    return { icon: Smartphone, text: t('conversations.composer.deviceSms') };
  }
  if (channel !== 'chat') return undefined;
  const hours = Math.floor(remainingMinutes / 60);
  const minutes = remainingMinutes % 60;
  const duration = [
    hours > 0 && t('conversations.composer.hours', { hours }),
    minutes > 0 && t('conversations.composer.minutes', { minutes }),
  ]
    .filter(Boolean)
    .join(' ');
  return { icon: Clock, text: t('conversations.composer.windowOpen', { duration }) };
}

interface ComposerProps {
  conversation: ConversationDetail;
  projectId?: string;
  onOpenChatLink(): void;
}

export function Composer({ conversation, projectId, onOpenChatLink }: ComposerProps) {
  const { t } = useTranslation();
  const { id, availableChannels, defaultChannel, chatWindowEndsAt } = conversation;
  const paddingBottom = useBottomInset() + spacing.md;
  const channel = useDraft(id)?.channel ?? defaultChannel;
  const remainingMinutes = useRemainingMinutes(conversation);
  const hint = useComposerHint(conversation, channel, remainingMinutes);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectChannel = (nextChannel: Channel) => updateDraft(id, { channel: nextChannel });

  useEffect(() => () => removeDraftIfEmpty(id), [id]);

  function openPicker(): void {
    // Pins the channel, which an inbound message could otherwise change under the picker.
    selectChannel(channel);
    setIsPickerOpen(true);
  }

  function renderControls() {
    if (channel !== 'chat' && !availableChannels.includes(channel)) {
      return <MissingAddressNotice conversation={conversation} channel={channel} />;
    }
    if (channel !== 'chat' || remainingMinutes > 0) {
      return (
        <ComposerInput
          conversation={conversation}
          channel={channel}
          hint={hint}
          onChooseTemplate={openPicker}
        />
      );
    }
    const reason = chatWindowEndsAt ? 'windowClosed' : 'windowNeverOpened';
    return (
      <>
        <Notice
          tone="amber"
          icon={Clock}
          message={t(`conversations.composer.${reason}`, { name: getShortName(conversation) })}
        />
        <Button
          label={t('conversations.composer.chooseTemplate')}
          icon={LayoutTemplate}
          requiresNetwork
          onPress={openPicker}
        />
      </>
    );
  }

  return (
    <View style={[styles.composer, { paddingBottom }]}>
      <SegmentedControl
        label={t('conversations.composer.channel')}
        options={CHANNELS.map((value) => ({ value, label: t(`templates.channel.${value}`) }))}
        value={channel}
        onChange={selectChannel}
      />
      {channel === 'chat' && (
        <UnreachableNotice conversation={conversation} onOpenChatLink={onOpenChatLink} />
      )}
      {renderControls()}
      <TemplatePickerSheet
        conversation={conversation}
        channel={channel}
        projectId={projectId}
        isVisible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    gap: 10,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
});
