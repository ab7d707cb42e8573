import { useMemo } from 'react';

import { useAllCalendarEntries } from '../../api/appointments-api';
import type { DateKey } from '../../utils/dates';
import { convertToSlot, getDay } from './day-geometry';

interface DaysQueryOptions {
  firstDate: DateKey;
  lastDate?: DateKey;
  timezone: string;
  memberId?: string;
}

/** Every entry that is not cancelled and covers part of the dates. */
export function useDaysQuery({
  firstDate,
  lastDate = firstDate,
  timezone,
  memberId,
}: DaysQueryOptions) {
  const { startUtc, endUtc } = useMemo(
    () =>
      convertToSlot({
        start: getDay(firstDate, timezone).start,
        end: getDay(lastDate, timezone).end,
      }),
    [firstDate, lastDate, timezone],
  );
  return useAllCalendarEntries({
    rangeStart: startUtc,
    rangeEnd: endUtc,
    memberId,
    excludeCancelled: true,
  });
}
