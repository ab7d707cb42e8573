import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useMembersById } from '../../api/members-api';
import { Screen } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../navigation/navigation-actions';
import type { ScreenProps } from '../../navigation/route-types';
import { getFirstName, joinDetails } from '../../utils/text';
import { CalendarActions } from './components/CalendarActions';
import { CalendarControls } from './components/CalendarControls';
import { TodayButton } from './components/TodayButton';
import { getWeekDates } from './day-geometry';
import { formatDatesTimezone, formatWeek } from './time-text';
import { useCalendarState } from './useCalendarState';
import { useCanBook } from './useCanBook';
import { useDaysQuery } from './useDaysQuery';
import { AgendaView } from './views/AgendaView';
import { ResourceView } from './views/ResourceView';
import { TimeGridView } from './views/TimeGridView';

const MIN_REGULAR_WIDTH = 700;
const MAX_NARROW_WIDTH = 359;

export function CalendarScreen({ route }: ScreenProps<'Calendar'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const calendar = useCalendarState(route.params);
  const { date, today, view, timezone, memberId } = calendar;
  const [width, setWidth] = useState(useWindowDimensions().width);
  const isCompact = width < MIN_REGULAR_WIDTH;
  const isNarrow = width <= MAX_NARROW_WIDTH;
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
    view === 'list' && date === today && !isNarrow && todayCount !== undefined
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
        isTitleCompact={isNarrow}
        actions={<CalendarActions calendar={calendar} isCompact={isCompact} onBook={onBook} />}
      >
        <CalendarControls calendar={calendar} isCompact={isCompact} isNarrow={isNarrow} />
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
});
