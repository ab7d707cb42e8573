import type { Conversation } from '@slatebook/contracts';
import { colors, radii, shadows, tones } from '@slatebook/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Avatar, CountBadge, Icon, ListRow } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMembership } from '../../../hooks/useMembership';
import { useDraft } from '../../../stores/draft-store';
import { useIsRequestPending, useOutbox } from '../../../stores/outbox-store';
import { countDaysBetween, getDateKey } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { useDescribeActivity } from '../../contacts/activity-text';
import { CHANNEL_ICONS } from '../channels';

const DAYS_PER_WEEK = 7;

interface Preview {
  text: string;
  icon?: LucideIcon;
  /** What `icon` means, for a screen reader. */
  iconLabel?: string;
  color?: string;
}

function usePreview({ id, lastMessage, unreadCount }: Conversation): Preview {
  const { t } = useTranslation();
  const describeActivity = useDescribeActivity();
  const draftBody = useDraft(id)?.body.trim();
  const unsentMessage = useOutbox(id).at(-1);
  const isSending = useIsRequestPending(unsentMessage?.request.idempotencyKey);

  if (unreadCount === 0 && unsentMessage && !isSending) {
    const text = joinDetails(t('conversations.status.unsent'), unsentMessage.body);
    return { text, icon: CircleAlert, color: tones.red.text };
  }
  if (unreadCount === 0 && draftBody) {
    const text = joinDetails(t('conversations.list.draft'), draftBody);
    return { text, icon: Pencil, color: tones.amber.text };
  }
  if (lastMessage?.activity) {
    const { icon, title, detail } = describeActivity(lastMessage.activity);
    return { text: joinDetails(title, detail), icon };
  }
  if (!lastMessage?.channel) return { text: t('conversations.list.noMessages') };
  const { channel, direction, status, hasMedia, subject, body } = lastMessage;
  const isFailed = status === 'failed';
  return {
    text: joinDetails(
      isFailed && t('conversations.status.failed'),
      hasMedia && t('conversations.list.video'),
      // An outbound subject is often the generated one, which would hide the body.
      direction === 'in' && subject,
      body,
    ),
    icon: CHANNEL_ICONS[channel],
    iconLabel: t(`templates.channel.${channel}`),
    color: isFailed ? tones.red.text : undefined,
  };
}

/** The time for today, the weekday within a week, else the date. */
function useTimestamp(instant: string): string {
  const { timezone } = useMembership();
  const { formatTime, formatRelativeDate } = useFormatters();
  const date = getDateKey(instant, timezone);
  const ageDays = countDaysBetween(date, getDateKey(Date.now(), timezone));
  if (ageDays <= 0) return formatTime(instant);
  return formatRelativeDate(date, ageDays < DAYS_PER_WEEK ? 'weekday' : 'short');
}

interface ConversationRowProps {
  conversation: Conversation;
  /** The thread is open in the detail pane. */
  isSelected?: boolean;
  onPress(): void;
}

export function ConversationRow({ conversation, isSelected, onPress }: ConversationRowProps) {
  const { t } = useTranslation();
  const { contactName, unreadCount, lastMessageAt } = conversation;
  const { text, icon, iconLabel, color } = usePreview(conversation);
  const timestamp = useTimestamp(lastMessageAt);
  const isUnread = unreadCount > 0;
  const unreadLabel = isUnread && t('conversations.list.unread', { count: unreadCount });

  return (
    <ListRow
      aria-label={joinDetails(contactName, unreadLabel, iconLabel, text, timestamp)}
      title={contactName}
      titleLineCount={1}
      titleTrailing={
        <AppText variant="caption" color={isUnread ? colors.primary : undefined}>
          {timestamp}
        </AppText>
      }
      leading={<Avatar name={contactName} size={44} />}
      onPress={onPress}
      style={isSelected && styles.selected}
    >
      <View style={styles.previewLine}>
        {icon && <Icon icon={icon} size={14} color={color ?? colors.textCaption} />}
        <AppText
          variant={isUnread ? 'secondaryStrong' : 'secondary'}
          color={color}
          numberOfLines={1}
          style={styles.previewText}
        >
          {text}
        </AppText>
        <CountBadge count={unreadCount} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  selected: { borderRadius: radii.card, backgroundColor: colors.surface, boxShadow: shadows.card },
  previewLine: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 20 },
  previewText: { flex: 1 },
});
