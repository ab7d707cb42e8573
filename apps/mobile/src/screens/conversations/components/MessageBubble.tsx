import type { Message } from '@slatebook/contracts';
import { colors, radii, shadows, spacing, tones } from '@slatebook/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/text';
import { VideoPlayer } from '../../media/VideoPlayer';
import { MessageText } from './MessageText';

type DisplayStatus = NonNullable<Message['status']> | 'sending' | 'unsent';

const MAX_BUBBLE_WIDTH = 460;
const MEDIA_BUBBLE_WIDTH = 276;
const MAX_TEMPLATE_NAME_WIDTH = 170;
const MEDIA_INSET = 4;
const TAIL_RADIUS = 6;
const STATUS_ICONS: Record<DisplayStatus, { icon: LucideIcon; color: string }> = {
  sending: { icon: Clock, color: colors.textCaption },
  queued: { icon: Clock, color: colors.textCaption },
  sent: { icon: Check, color: colors.textCaption },
  delivered: { icon: CheckCheck, color: colors.textCaption },
  read: { icon: CheckCheck, color: colors.primary },
  unsent: { icon: CircleAlert, color: tones.red.text },
  failed: { icon: CircleAlert, color: tones.red.text },
};

interface MessageBubbleProps {
  message: Pick<Message, 'channel' | 'subject' | 'body' | 'templateName' | 'media' | 'createdAt'>;
  /** Null for an inbound message. */
  status: DisplayStatus | null;
  senderName?: string;
  /** Shown under the status line. */
  children?: ReactNode;
}

export function MessageBubble({ message, status, senderName, children }: MessageBubbleProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { channel, subject, body, templateName, media, createdAt } = message;
  const isOutbound = status !== null;
  const textColor = isOutbound ? colors.onPrimary : colors.text;

  return (
    <View testID="message" style={[styles.row, isOutbound && styles.outboundRow]}>
      <View style={styles.widthLimit}>
        <View
          style={[
            styles.bubble,
            isOutbound ? styles.outbound : styles.inbound,
            media && styles.mediaBubble,
          ]}
        >
          {media && (
            <View style={styles.media}>
              <VideoPlayer asset={media} label={templateName || t('conversations.thread.video')} />
            </View>
          )}
          <View style={styles.texts}>
            {subject !== '' && (
              <AppText variant="bodyStrong" color={textColor}>
                {subject}
              </AppText>
            )}
            <MessageText text={body} color={textColor} />
          </View>
        </View>
      </View>
      <View style={[styles.statusLine, isOutbound && styles.outboundStatusLine]}>
        {templateName !== '' && (
          <AppText variant="caption" numberOfLines={1} style={styles.templateName}>
            {templateName}
          </AppText>
        )}
        <AppText variant="caption" style={styles.statusText}>
          {templateName !== '' && '· '}
          {joinDetails(
            senderName,
            channel && channel !== 'chat' && t(`templates.channel.${channel}`),
            formatTime(createdAt),
            status && t(`conversations.status.${status}`),
          )}
        </AppText>
        {status && <Icon size={15} {...STATUS_ICONS[status]} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', gap: spacing.xs, paddingVertical: 6 },
  outboundRow: { alignItems: 'flex-end' },
  widthLimit: { maxWidth: '84%', flexDirection: 'row' },
  bubble: { flexShrink: 1, maxWidth: MAX_BUBBLE_WIDTH, borderRadius: radii.card },
  inbound: {
    borderBottomLeftRadius: TAIL_RADIUS,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  outbound: { borderBottomRightRadius: TAIL_RADIUS, backgroundColor: colors.primary },
  mediaBubble: { width: MEDIA_BUBBLE_WIDTH },
  media: { paddingHorizontal: MEDIA_INSET, paddingTop: MEDIA_INSET },
  texts: { gap: spacing.xs, paddingHorizontal: 14, paddingVertical: 10 },
  statusLine: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  outboundStatusLine: { justifyContent: 'flex-end' },
  statusText: { maxWidth: '90%' },
  templateName: { flexShrink: 1, maxWidth: MAX_TEMPLATE_NAME_WIDTH },
});
