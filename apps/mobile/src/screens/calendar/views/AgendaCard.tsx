import type { CalendarEntry } from '@slatebook/contracts';
import { colors, spacing } from '@slatebook/design-tokens';
import Camera from 'lucide-react-native/icons/camera';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, AvatarStack, cardStyle, Icon, Pill, ToneDot } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/text';
import type { EntryRow } from '../agenda-rows';
import { getEntryTone } from '../appearance';
import { StatusPill } from '../components/StatusPill';
import { countMissingMembers } from '../member-count';
import { useEntryPresenter } from '../useEntryPresenter';
import { EntryFrame } from './EntryFrame';
import { useTimeColumnWidth } from './useTimeColumnWidth';

interface EntryBadgeProps {
  entry: CalendarEntry;
  isHighlighted: boolean;
}

function EntryBadge({ entry, isHighlighted }: EntryBadgeProps) {
  const { t } = useTranslation();
  if (entry.visibility === 'busy') return null;
  if (countMissingMembers(entry) > 0) {
    return <Pill label={t('calendar.list.understaffed')} tone="amber" />;
  }
  if (entry.status !== 'scheduled') return <StatusPill status={entry.status} />;
  if (isHighlighted) return <Pill label={t('calendar.list.justBooked')} tone="blue" />;
  return <ToneDot tone={getEntryTone(entry)} />;
}

interface AgendaCardProps {
  row: EntryRow;
  isHighlighted: boolean;
}

export const AgendaCard = memo(function AgendaCard({ row, isHighlighted }: AgendaCardProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { entry, dayIndex, dayCount } = row;
  const presenter = useEntryPresenter(entry);
  const { appointment, memberNames, timezone } = presenter;
  const timeColumnWidth = useTimeColumnWidth() * useWindowDimensions().fontScale;
  const isLastDay = dayIndex === dayCount - 1;
  const continuationText = t(isLastDay ? 'calendar.list.until' : 'calendar.list.allDay');
  const dayText =
    dayCount > 1 && t('calendar.list.dayOf', { index: dayIndex + 1, total: dayCount });
  const resourceText = appointment?.resources.map(({ name }) => name).join(', ');
  const isCancelled = appointment?.status === 'cancelled';

  return (
    <View style={styles.row}>
      <View style={[styles.times, { minWidth: timeColumnWidth }]}>
        <AppText variant="bodyStrong" style={styles.time}>
          {dayIndex === 0 ? formatTime(entry.startUtc, timezone) : continuationText}
        </AppText>
        {isLastDay && (
          <AppText variant="secondary" style={styles.time}>
            {formatTime(entry.endUtc, timezone)}
          </AppText>
        )}
      </View>
      <EntryFrame
        testID={isHighlighted ? 'highlighted-appointment' : undefined}
        label={presenter.label}
        onPress={presenter.openDetails}
        style={[
          styles.card,
          (!appointment || isCancelled) && styles.muted,
          presenter.isOpen && styles.open,
          isHighlighted && styles.highlighted,
        ]}
      >
        <View style={[styles.line, styles.wrapping]}>
          <View style={styles.titles}>
            <AppText variant="bodyStrong" numberOfLines={2} style={isCancelled && styles.struck}>
              {presenter.title}
            </AppText>
            <AppText variant="secondary" numberOfLines={1}>
              {joinDetails(appointment?.contactName ?? memberNames.join(', '), dayText)}
            </AppText>
          </View>
          <EntryBadge entry={entry} isHighlighted={isHighlighted} />
        </View>
        {appointment && (
          <View style={styles.line}>
            <Icon icon={Camera} size={15} color={colors.textSecondary} />
            <AppText variant="secondary" numberOfLines={1} style={styles.fill}>
              {resourceText || t('calendar.list.noResources')}
            </AppText>
            <AvatarStack names={memberNames} />
          </View>
        )}
      </EntryFrame>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.md },
  times: { paddingTop: 15 },
  time: { fontVariant: ['tabular-nums'] },
  card: { ...cardStyle, flex: 1, gap: 6, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  muted: {
    backgroundColor: colors.surfaceTranslucent,
    borderColor: colors.fieldBorder,
    boxShadow: 'none',
  },
  open: { backgroundColor: colors.surfaceSelected, borderColor: colors.primaryMuted },
  highlighted: {
    backgroundColor: colors.surfaceSelected,
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  wrapping: { flexWrap: 'wrap' },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  fill: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
});
