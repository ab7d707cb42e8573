import { useState } from 'react';

import { usePreference } from '../../stores/preference-store';
import { addDaysToKey, type DateKey } from '../../utils/dates';
import type { CalendarParams } from './routes';
import { useCalendarTimezone } from './useCalendarTimezone';
import { useNow } from './useNow';
import { convertToWallClock } from './wall-clock';

export const CALENDAR_VIEWS = ['day', 'week', 'list', 'resources'] as const;
type CalendarView = (typeof CALENDAR_VIEWS)[number];

const STEP_DAY_COUNTS = { day: 1, week: 7 };

export type StepUnit = keyof typeof STEP_DAY_COUNTS;

interface Selection {
  /** Undefined follows today. */
  date?: DateKey;
  /** Overrides the remembered view until the member chooses one. */
  view?: CalendarView;
  memberId?: string;
  highlightedId?: string;
}

function getSelection(params: CalendarParams['Calendar']): Selection {
  return params?.date
    ? { date: params.date, view: 'list', highlightedId: params.highlightedId }
    : {};
}

/** What the calendar shows. New `params` open the unfiltered list at their date. */
export function useCalendarState(params: CalendarParams['Calendar']) {
  const { timezone } = useCalendarTimezone();
  const today = convertToWallClock(useNow(), timezone).date;
  const [savedView, saveView] = usePreference<CalendarView>('calendar.view', 'list');
  const [showsCancelled, setShowsCancelled] = usePreference('calendar.showsCancelled', false);
  const [selection, setSelection] = useState(() => getSelection(params));
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params?.date) setSelection(getSelection(params));
  }

  function changeSelection(changes: Selection): void {
    setSelection((current) => ({ ...current, highlightedId: undefined, ...changes }));
  }

  const date = selection.date ?? today;
  const setDate = (nextDate: DateKey) =>
    changeSelection({ date: nextDate === today ? undefined : nextDate });

  return {
    timezone,
    today,
    date,
    view: selection.view ?? savedView,
    memberId: selection.memberId,
    highlightedId: selection.highlightedId,
    showsCancelled,
    setShowsCancelled,
    setDate,
    stepDate: (unit: StepUnit, stepCount: number) =>
      setDate(addDaysToKey(date, stepCount * STEP_DAY_COUNTS[unit])),
    setMemberId: (memberId: string | undefined) => changeSelection({ memberId }),
    setView: (view: CalendarView) => {
      saveView(view);
      changeSelection({ view: undefined });
    },
  };
}

export type CalendarState = ReturnType<typeof useCalendarState>;
