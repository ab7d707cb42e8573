import type { ConversationDetail } from '@slatebook/contracts';
import { colors, spacing } from '@slatebook/design-tokens';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../../components';
import { useBottomInset } from '../../../hooks/usePane';
import { removeDraftIfEmpty, updateDraft, useDraft } from '../../../stores/draft-store';
import { isDeviceSms, listChannelOptions, type Channel } from '../channels';
import { useRemainingMinutes } from '../chat-window';
import { ComposerHint } from './ComposerHint';
import { ComposerInput } from './ComposerInput';
import { ClosedWindowNotice, MissingAddressNotice } from './ComposerNotices';
import { TemplatePickerSheet } from './TemplatePickerSheet';

interface ComposerProps {
  conversation: ConversationDetail;
  projectId?: string;
  onOpenChatLink(): void;
}

export function Composer({ conversation, projectId, onOpenChatLink }: ComposerProps) {
  const { t } = useTranslation();
  const { id, availableChannels, defaultChannel } = conversation;
  const paddingBottom = useBottomInset() + spacing.md;
  const channel = useDraft(id)?.channel ?? defaultChannel;
  const remainingMinutes = useRemainingMinutes(conversation);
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
    if (channel === 'chat' && remainingMinutes === 0) {
      return (
        <ClosedWindowNotice
          conversation={conversation}
          onChooseTemplate={openPicker}
          onOpenChatLink={onOpenChatLink}
        />
      );
    }
    return (
      <>
        <ComposerInput
          conversation={conversation}
          channel={channel}
          onChooseTemplate={openPicker}
        />
        <ComposerHint
          isDeviceSms={isDeviceSms(conversation, channel)}
          remainingMinutes={channel === 'chat' ? remainingMinutes : undefined}
        />
      </>
    );
  }

  return (
    <View style={[styles.composer, { paddingBottom }]}>
      <SegmentedControl
        label={t('conversations.composer.channel')}
        options={listChannelOptions()}
        value={channel}
        onChange={selectChannel}
      />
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
