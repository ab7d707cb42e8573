import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useMembersById } from '../../api/members-api';
import { Screen } from '../../components';
import { useFontScale } from '../../hooks/useFontScale';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../navigation/navigation-actions';
import type { ScreenProps } from '../../navigation/route-types';
import { getFirstName, joinDetails } from '../../utils/text';
import { getCalendarLayout } from './calendar-layout';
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

/** A longer month title, such as one with a year, wraps beside a phone's header buttons. */
const MAX_LARGE_TITLE_LENGTH = 10;

export function CalendarScreen({ route }: ScreenProps<'Calendar'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const calendar = useCalendarState(route.params);
  const { date, today, view, timezone, memberId } = calendar;
  const [width, setWidth] = useState(useWindowDimensions().width);
  const layout = getCalendarLayout(width, useFontScale());
  const { isCompact, isNarrow } = layout;
  const openEditor = () => navigation.navigate('AppointmentEditor', { date, memberId });
  const onBook = useCanBook() ? openEditor : undefined;

  const shownDates = view === 'week' ? getWeekDates(date) : [date];
  const regularTitle =
    view === 'week' ? formatWeek(date, formatters) : formatters.formatDate(date, 'long');
  const title = isCompact ? formatters.formatDate(date, 'month') : regularTitle;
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
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <Screen
        title={title}
        subtitle={joinDetails(filteredMember && getFirstName(filteredMember.name), summary)}
        isTitleCompact={isNarrow || (isCompact && title.length > MAX_LARGE_TITLE_LENGTH)}
        actions={<CalendarActions calendar={calendar} layout={layout} onBook={onBook} />}
      >
        <CalendarControls calendar={calendar} layout={layout} />
        {view === 'list' && (
          <AgendaView
            key={`${date}/${memberId}`}
            calendar={calendar}
            isCompact={isCompact}
            onBook={onBook}
          />
        )}
        {view === 'resources' && <ResourceView calendar={calendar} isCompact={isCompact} />}
        {(view === 'day' || view === 'week') && (
          <TimeGridView calendar={calendar} width={width} isCompact={isCompact} />
        )}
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
