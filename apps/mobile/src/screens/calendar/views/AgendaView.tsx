import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { spacing } from '@slatebook/design-tokens';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useCalendarEntries } from '../../../api/appointments-api';
import {
  AppText,
  Button,
  EmptyState,
  fetchNextPageIfIdle,
  NextPageFooter,
  QueryView,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useBottomInset } from '../../../hooks/usePane';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import type { DateKey } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { buildAgendaRows, type AgendaRow } from '../agenda-rows';
import { TODAY_BUTTON_CLEARANCE } from '../components/TodayButton';
import { convertToSlot, getDay } from '../day-geometry';
import { formatDatesTimezone } from '../time-text';
import { useCalendarRefresh } from '../useCalendarRefresh';
import type { CalendarState } from '../useCalendarState';
import { AgendaCard } from './AgendaCard';
import { AgendaSkeleton } from './AgendaSkeleton';

const SCROLL_ANCHORING = { disabled: true };

interface DateHeaderProps {
  date: DateKey;
  timezone: string;
  isEmpty: boolean;
}

function DateHeader({ date, timezone, isEmpty }: DateHeaderProps) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="caption">
        {joinDetails(
          formatRelativeDate(date, 'long', timezone),
          formatDatesTimezone([date], timezone),
        )}
      </AppText>
      {isEmpty && <AppText variant="secondary">{t('calendar.list.freeDay')}</AppText>}
    </View>
  );
}

interface AgendaViewProps {
  calendar: CalendarState;
  isCompact: boolean;
  onBook: (() => void) | undefined;
}

/** The list from the selected date on. Give it a new `key` to return to the top. */
export function AgendaView({ calendar, isCompact, onBook }: AgendaViewProps) {
  const { t } = useTranslation();
  const { date, timezone, memberId, highlightedId, showsCancelled } = calendar;
  const listRef = useRef<FlashListRef<AgendaRow>>(null);
  const prefersReducedMotion = useReducedMotion();
  const [hasLayout, setHasLayout] = useState(false);
  const paddingBottom = useBottomInset() + TODAY_BUTTON_CLEARANCE;
  const query = useCalendarEntries({
    rangeStart: convertToSlot(getDay(date, timezone)).startUtc,
    memberId,
    excludeCancelled: !showsCancelled,
  });
  const { data: entries, hasNextPage, fetchNextPage } = query;
  const rows = useMemo(
    () => buildAgendaRows(entries ?? [], { firstDate: date, timezone, hasNextPage }),
    [entries, date, timezone, hasNextPage],
  );

  const highlightedIndex = rows.findIndex(
    (row) => row.kind === 'entry' && row.entry.id === highlightedId,
  );
  const hasOneDate = rows.filter((row) => row.kind === 'header').length === 1;
  // The highlighted appointment is on the first date, which can take more than one page.
  const needsNextPage =
    Boolean(highlightedId) && highlightedIndex === -1 && hasOneDate && hasNextPage;
  const canFetch = !query.isFetching && !query.isError;
  useEffect(() => {
    if (needsNextPage && canFetch) void fetchNextPage();
  }, [needsNextPage, canFetch, fetchNextPage, entries]);

  const scrolledIdRef = useRef<string>(undefined);
  useEffect(() => {
    if (!hasLayout || highlightedIndex === -1 || scrolledIdRef.current === highlightedId) return;
    scrolledIdRef.current = highlightedId;
    void listRef.current?.scrollToIndex({
      index: highlightedIndex,
      viewPosition: 0.35,
      animated: !prefersReducedMotion,
    });
  }, [hasLayout, highlightedId, highlightedIndex, prefersReducedMotion]);

  const emptyState = (
    <EmptyState
      icon={CalendarDays}
      title={t('calendar.list.emptyTitle')}
      message={t(memberId ? 'calendar.list.emptyFilteredMessage' : 'calendar.list.emptyMessage')}
    >
      {onBook && (
        <Button
          label={t('calendar.bookAppointment')}
          icon={Plus}
          requiresNetwork
          onPress={onBook}
        />
      )}
    </EmptyState>
  );

  return (
    <FlashList
      ref={listRef}
      testID="appointment-list"
      data={rows}
      extraData={highlightedId}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={({ item: row }) =>
        row.kind === 'header' ? (
          <DateHeader date={row.date} timezone={timezone} isEmpty={row.isEmpty} />
        ) : (
          <AgendaCard
            row={row}
            isHighlighted={row.entry.id === highlightedId}
            showsAddress={!isCompact}
          />
        )
      }
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onLoad={() => setHasLayout(true)}
      onEndReached={() => fetchNextPageIfIdle(query)}
      onEndReachedThreshold={1}
      refreshControl={useRefreshControl(useCalendarRefresh())}
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
      ListEmptyComponent={
        <View style={styles.empty}>
          <QueryView query={query} skeleton={<AgendaSkeleton />}>
            {() => emptyState}
          </QueryView>
        </View>
      }
      ListFooterComponent={<NextPageFooter query={query} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.md },
  empty: { paddingTop: spacing.sm },
});
