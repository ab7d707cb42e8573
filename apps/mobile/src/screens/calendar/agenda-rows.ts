import type { CalendarEntry } from '@slatebook/contracts';

import { addDaysToKey, countDaysBetween, type DateKey } from '../../utils/dates';
import { convertToWallClock } from './wall-clock';

export interface EntryRow {
  kind: 'entry';
  key: string;
  entry: CalendarEntry;
  /** Which of the days that the entry covers this row is for, from 0. */
  dayIndex: number;
  dayCount: number;
}

export type AgendaRow = EntryRow | { kind: 'header'; key: string; date: DateKey; isEmpty: boolean };

interface AgendaOptions {
  firstDate: DateKey;
  timezone: string;
  hasNextPage: boolean;
}

function listCoveredDates({ startUtc, endUtc }: CalendarEntry, timezone: string): DateKey[] {
  const firstDate = convertToWallClock(Date.parse(startUtc), timezone).date;
  const lastDate = convertToWallClock(Date.parse(endUtc) - 1, timezone).date;
  const length = countDaysBetween(firstDate, lastDate) + 1;
  return Array.from({ length }, (_, index) => addDaysToKey(firstDate, index));
}

/** A header for each date, then a row for each entry that covers it. `entries` are in start order. */
export function buildAgendaRows(
  entries: CalendarEntry[],
  { firstDate, timezone, hasNextPage }: AgendaOptions,
): AgendaRow[] {
  if (entries.length === 0) return [];
  const rowsByDate = new Map<DateKey, EntryRow[]>([[firstDate, []]]);
  let lastStartDate = firstDate;
  for (const entry of entries) {
    listCoveredDates(entry, timezone).forEach((date, dayIndex, { length: dayCount }) => {
      if (date < firstDate) return;
      if (dayIndex === 0) lastStartDate = date;
      const row: EntryRow = {
        kind: 'entry',
        key: `${date}/${entry.id}`,
        entry,
        dayIndex,
        dayCount,
      };
      rowsByDate.set(date, [...(rowsByDate.get(date) ?? []), row]);
    });
  }
  // Later dates wait for the next page, which would otherwise insert rows above them.
  return [...rowsByDate]
    .filter(([date]) => !hasNextPage || date <= lastStartDate)
    .flatMap(([date, rows]) => [
      { kind: 'header' as const, key: date, date, isEmpty: rows.length === 0 },
      ...rows,
    ]);
}
