import type { ConversationDetail } from '@slatebook/contracts';
import { colors, sizes, spacing, tones, typography } from '@slatebook/design-tokens';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { AppText, fieldStyles, IconButton, MAX_FONT_SCALE } from '../../../components';
import { usePlatformServices } from '../../../services/platform-services';
import { getDraft, updateDraft, useDraft } from '../../../stores/draft-store';
import { useIsRequestPending } from '../../../stores/outbox-store';
import { countCharacters } from '../../templates/template-body';
import { isDeviceSms, MAX_BODY_LENGTHS, type Channel } from '../channels';
import { useDispatchMessage } from '../message-sending';

const MAX_SUBJECT_LENGTH = 200;
const MAX_INPUT_HEIGHT = 126;
/** The fraction of the limit above which the character count shows. */
const COUNTER_THRESHOLD = 0.9;

function BoxedInput({ style, ...props }: TextInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[fieldStyles.box, styles.box, isFocused && fieldStyles.focused]}>
      <TextInput
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textCaption}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[fieldStyles.input, styles.input, style]}
        {...props}
      />
    </View>
  );
}

interface ComposerInputProps {
  conversation: ConversationDetail;
  channel: Channel;
  onChooseTemplate(): void;
}

export function ComposerInput({ conversation, channel, onChooseTemplate }: ComposerInputProps) {
  const { t } = useTranslation();
  const locale = usePlatformServices().device.getLocale();
  const { id } = conversation;
  const dispatchMessage = useDispatchMessage(conversation);
  const { body = '', subject = '', idempotencyKey } = useDraft(id) ?? {};
  const isPending = useIsRequestPending(idempotencyKey);
  const maxLength = MAX_BODY_LENGTHS[channel];
  const length = countCharacters(body);
  const isTooLong = length > maxLength;
  const sendAction = isDeviceSms(conversation, channel) ? 'openComposer' : 'send';

  function sendDraft(): void {
    // Read from the store: the second press of a double tap can precede the next render.
    const draft = getDraft(id);
    if (!draft?.body.trim()) return;
    const content = {
      body: draft.body.trim(),
      subject: channel === 'email' ? draft.subject.trim() : '',
    };
    const request = {
      idempotencyKey: draft.idempotencyKey,
      body: content.body,
      subject: content.subject || undefined,
    };
    dispatchMessage({ ...content, channel, templateName: '', media: null, request }, () =>
      updateDraft(id, { channel, body: '', subject: '' }),
    );
  }

  return (
    <>
      {channel === 'email' && (
        <View style={styles.row}>
          <BoxedInput
            aria-label={t('conversations.composer.subject')}
            placeholder={t('conversations.composer.subjectPlaceholder')}
            maxLength={MAX_SUBJECT_LENGTH}
            value={subject}
            onChangeText={(text) => updateDraft(id, { channel, subject: text })}
          />
        </View>
      )}
      <View style={styles.row}>
        <IconButton
          icon={LayoutTemplate}
          label={t('conversations.composer.chooseTemplate')}
          variant="tinted"
          requiresNetwork
          onPress={onChooseTemplate}
          style={styles.templateButton}
        />
        <BoxedInput
          aria-label={t('conversations.composer.message')}
          placeholder={t(`conversations.composer.placeholder.${channel}`)}
          multiline
          readOnly={isPending}
          maxLength={MAX_BODY_LENGTHS.email}
          value={body}
          onChangeText={(text) => updateDraft(id, { channel, body: text })}
          style={styles.bodyInput}
        />
        <IconButton
          icon={Send}
          label={t(`conversations.composer.${sendAction}`)}
          variant="primary"
          disabled={length === 0 || isTooLong || isPending}
          requiresNetwork
          onPress={sendDraft}
        />
      </View>
      {length > maxLength * COUNTER_THRESHOLD && (
        <AppText
          aria-live="polite"
          variant="caption"
          color={isTooLong ? tones.red.text : undefined}
        >
          {t(`conversations.composer.${isTooLong ? 'tooLong' : 'characterCount'}`, {
            length: length.toLocaleString(locale),
            maxLength: maxLength.toLocaleString(locale),
          })}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  templateButton: { width: sizes.touchTarget, height: sizes.touchTarget },
  box: { flex: 1, minHeight: sizes.touchTarget },
  input: { paddingVertical: 11 },
  bodyInput: {
    maxHeight: MAX_INPUT_HEIGHT,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
});
