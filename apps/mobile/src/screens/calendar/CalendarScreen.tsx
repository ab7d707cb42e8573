import { spacing } from '@slatebook/design-tokens';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useMembersById } from '../../api/members-api';
import { ChipGroup, ChipRow, Screen, SegmentedControl } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../navigation/navigation-actions';
import type { ScreenProps } from '../../navigation/route-types';
import { getFirstName, joinDetails } from '../../utils/text';
import { CalendarActions } from './components/CalendarActions';
import { MemberFilterChip, TimezoneChips } from './components/CalendarChips';
import { WeekStrip } from './components/DateNavigation';
import { TodayButton } from './components/TodayButton';
import { getWeekDates } from './day-geometry';
import { formatDatesTimezone, formatWeek } from './time-text';
import { CALENDAR_VIEWS, useCalendarState, type CalendarState } from './useCalendarState';
import { useCanBook } from './useCanBook';
import { useDaysQuery } from './useDaysQuery';
import { AgendaView } from './views/AgendaView';
import { ResourceView } from './views/ResourceView';
import { TimeGridView } from './views/TimeGridView';

const MIN_REGULAR_WIDTH = 700;
const MIN_LARGE_TITLE_WIDTH = 360;

interface CalendarControlsProps {
  calendar: CalendarState;
  isCompact: boolean;
}

function CalendarControls({ calendar, isCompact }: CalendarControlsProps) {
  const { t } = useTranslation();
  const viewControl = (
    <SegmentedControl
      label={t('calendar.viewLabel')}
      options={CALENDAR_VIEWS.map((value) => ({ value, label: t(`calendar.views.${value}`) }))}
      value={calendar.view}
      onChange={calendar.setView}
    />
  );
  const chips = (
    <>
      <TimezoneChips />
      <MemberFilterChip calendar={calendar} />
    </>
  );
  return isCompact ? (
    <View style={styles.stackedControls}>
      <View style={styles.compactViewControl}>{viewControl}</View>
      <WeekStrip calendar={calendar} />
      <ChipRow>{chips}</ChipRow>
    </View>
  ) : (
    <View style={styles.inlineControls}>
      <View style={styles.regularViewControl}>{viewControl}</View>
      <ChipGroup>{chips}</ChipGroup>
    </View>
  );
}

export function CalendarScreen({ route }: ScreenProps<'Calendar'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const calendar = useCalendarState(route.params);
  const { date, today, view, timezone, memberId } = calendar;
  const [width, setWidth] = useState(useWindowDimensions().width);
  const isCompact = width < MIN_REGULAR_WIDTH;
  const openEditor = () => navigation.navigate('AppointmentEditor', { date, memberId });
  const onBook = useCanBook() ? openEditor : undefined;

  const shownDates = view === 'week' ? getWeekDates(date) : [date];
  const regularTitle =
    view === 'week' ? formatWeek(date, formatters) : formatters.formatDate(date, 'long');
  const todayEntries = useDaysQuery({ firstDate: today, timezone, memberId }).data;
  const todayCount = todayEntries?.filter(({ visibility }) => visibility === 'full').length;
  const timezoneText = formatDatesTimezone(shownDates, timezone);
  // The list labels each date with the timezone.
  const compactSummary =
    view === 'list' && todayCount !== undefined
      ? t('calendar.todayCount', { count: todayCount })
      : timezoneText;
  const summary = isCompact ? compactSummary : t('calendar.timesIn', { timezone: timezoneText });
  const filteredMember = useMembersById().get(memberId ?? '');

  return (
    <View
      style={styles.fill}
      // A hidden tab measures 0.
      onLayout={({ nativeEvent: { layout } }) => setWidth((current) => layout.width || current)}
    >
      <Screen
        title={isCompact ? formatters.formatDate(date, 'month') : regularTitle}
        subtitle={joinDetails(filteredMember && getFirstName(filteredMember.name), summary)}
        isTitleCompact={width < MIN_LARGE_TITLE_WIDTH}
        actions={<CalendarActions calendar={calendar} isCompact={isCompact} onBook={onBook} />}
      >
        <CalendarControls calendar={calendar} isCompact={isCompact} />
        {view === 'list' && (
          <AgendaView key={`${date}/${memberId}`} calendar={calendar} onBook={onBook} />
        )}
        {view === 'resources' && <ResourceView calendar={calendar} isCompact={isCompact} />}
        {(view === 'day' || view === 'week') && <TimeGridView calendar={calendar} width={width} />}
        {isCompact && !shownDates.includes(today) && (
          <TodayButton onPress={() => calendar.setDate(today)} />
        )}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stackedControls: { gap: spacing.xs },
  compactViewControl: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
  inlineControls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.sm,
  },
  regularViewControl: { flexGrow: 1, flexBasis: 300, maxWidth: 380 },
});
