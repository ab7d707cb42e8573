import type { CalendarEntry } from '@slatebook/contracts';
import { colors, spacing } from '@slatebook/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, AvatarStack, cardStyle, Icon, Pill, ToneDot } from '../../../components';
import { useFontScale } from '../../../hooks/useFontScale';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/text';
import type { EntryRow } from '../agenda-rows';
import { getEntryTone } from '../appearance';
import { StatusPill } from '../components/StatusPill';
import { countMissingMembers } from '../member-count';
import { useEntryPresenter } from '../useEntryPresenter';
import { useTimeTextWidth } from '../useTimeTextWidth';
import { EntryFrame } from './EntryFrame';

/** The badge wraps below a title that would be narrower. */
const MIN_TITLE_WIDTH = 120;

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

interface DetailLabelProps {
  icon: LucideIcon;
  text: string;
}

function DetailLabel({ icon, text }: DetailLabelProps) {
  return (
    <View style={[styles.line, styles.fill]}>
      <Icon icon={icon} size={15} color={colors.textSecondary} />
      <AppText variant="secondary" numberOfLines={1} style={styles.fill}>
        {text}
      </AppText>
    </View>
  );
}

interface AgendaCardProps {
  row: EntryRow;
  isHighlighted: boolean;
  showsAddress: boolean;
}

export const AgendaCard = memo(function AgendaCard({
  row,
  isHighlighted,
  showsAddress,
}: AgendaCardProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { entry, dayIndex, dayCount } = row;
  const presenter = useEntryPresenter(entry);
  const { appointment, memberNames, timezone } = presenter;
  const timeColumnWidth = useTimeTextWidth() + spacing.xs;
  const minTitleWidth = MIN_TITLE_WIDTH * useFontScale();
  const isLastDay = dayIndex === dayCount - 1;
  const continuationText = t(isLastDay ? 'calendar.list.until' : 'calendar.list.allDay');
  const dayText =
    dayCount > 1 && t('calendar.list.dayOf', { index: dayIndex + 1, total: dayCount });
  const resourceText = appointment?.resources.map(({ name }) => name).join(', ');
  const address = showsAddress && appointment?.address;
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
          <View style={[styles.titles, { flexBasis: minTitleWidth }]}>
            <AppText variant="bodyStrong" numberOfLines={2} style={isCancelled && styles.struck}>
              {presenter.title}
            </AppText>
            <AppText variant="secondary" numberOfLines={1}>
              {joinDetails(dayText, appointment?.contactName ?? memberNames.join(', '))}
            </AppText>
          </View>
          <EntryBadge entry={entry} isHighlighted={isHighlighted} />
        </View>
        {appointment && (
          <View style={styles.line}>
            <DetailLabel icon={Camera} text={resourceText || t('calendar.list.noResources')} />
            <View style={[styles.line, Boolean(address) && styles.addressColumn]}>
              {address ? <DetailLabel icon={MapPin} text={address} /> : null}
              <AvatarStack names={memberNames} />
            </View>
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
  titles: { flexGrow: 1, flexShrink: 1 },
  addressColumn: { flex: 2 },
  fill: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
});
