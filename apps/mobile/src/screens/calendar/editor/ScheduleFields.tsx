import type { Availability } from '@slatebook/contracts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { formatUtcOffset } from '../../../utils/dates';
import { convertToSlot } from '../day-geometry';
import { formatDuration, getDurationMin } from '../time-text';
import { AvailabilityStatus } from './AvailabilityStatus';
import {
  changeEnd,
  changeStart,
  createTimeInput,
  findScheduleError,
  getScheduleInterval,
  type Schedule,
} from './schedule';
import { TimeInputFields } from './TimeInputFields';

interface ScheduleFieldsProps {
  schedule: Schedule;
  timezone: string;
  /** Undefined while there is nothing to check. */
  availabilityQuery: UseQueryResult<Availability> | undefined;
  onChange(schedule: Schedule): void;
}

export function ScheduleFields({
  schedule,
  timezone,
  availabilityQuery,
  onChange,
}: ScheduleFieldsProps) {
  const { t } = useTranslation();
  const error = findScheduleError(schedule);
  const getError = (field: 'start' | 'end') =>
    error?.field === field ? t(`calendar.errors.${error.code}`) : undefined;

  function describeDuration(): string | undefined {
    const interval = getScheduleInterval(schedule);
    if (!interval) return undefined;
    const duration = formatDuration(getDurationMin(convertToSlot(interval)));
    const offset = formatUtcOffset(timezone, interval.end);
    return offset === formatUtcOffset(timezone, interval.start)
      ? t('calendar.editor.lasts', { duration })
      : t('calendar.editor.clockChange', { duration, offset });
  }

  return (
    <>
      <TimeInputFields
        name="start"
        value={schedule.start}
        timezone={timezone}
        error={getError('start')}
        hasClash={Boolean(availabilityQuery?.data?.clashes.length)}
        onChange={(start) => onChange(changeStart(schedule, start, timezone))}
      />
      {availabilityQuery && (
        <AvailabilityStatus
          query={availabilityQuery}
          timezone={timezone}
          onSelectStart={(instant) =>
            onChange(changeStart(schedule, createTimeInput(instant, timezone), timezone))
          }
        />
      )}
      <TimeInputFields
        name="end"
        value={schedule.end}
        timezone={timezone}
        after={schedule.start.instant ?? undefined}
        error={getError('end')}
        hint={describeDuration()}
        onChange={(end) => onChange(changeEnd(schedule, end))}
      />
    </>
  );
}
