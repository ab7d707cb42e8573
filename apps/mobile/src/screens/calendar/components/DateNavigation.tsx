import { spacing } from '@slatebook/design-tokens';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePlatformServices } from '../../../services/platform-services';
import { addDaysToKey } from '../../../utils/dates';
import { getWeekDates } from '../day-geometry';
import { acceptPickedDate } from '../supported-dates';
import { formatWeek } from '../time-text';
import type { CalendarState } from '../useCalendarState';
import { DayButton } from './DayButton';

const STEP_DAY_COUNTS = { day: 1, week: 7 };

interface DateNavigationProps {
  calendar: CalendarState;
}

interface StepButtonProps extends DateNavigationProps {
  direction: 'previous' | 'next';
  unit: keyof typeof STEP_DAY_COUNTS;
  isSlim?: boolean;
}

export function StepButton({ calendar, direction, unit, isSlim }: StepButtonProps) {
  const { t } = useTranslation();
  const isNext = direction === 'next';
  const dayCount = STEP_DAY_COUNTS[unit] * (isNext ? 1 : -1);
  return (
    <IconButton
      icon={isNext ? ChevronRight : ChevronLeft}
      label={t(`calendar.${direction}.${unit}`)}
      variant={isSlim ? 'plain' : 'surface'}
      hitSlop={isSlim ? { [isNext ? 'right' : 'left']: spacing.sm } : undefined}
      onPress={() => calendar.setDate(addDaysToKey(calendar.date, dayCount))}
      style={isSlim && styles.slim}
    />
  );
}

export function GoToDateButton({ calendar }: DateNavigationProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = usePlatformServices().views;
  const [isOpen, setIsOpen] = useState(false);
  const label = t('calendar.goToDate');
  return (
    <>
      <IconButton icon={CalendarSearch} label={label} onPress={() => setIsOpen(true)} />
      <DateTimePicker
        mode="date"
        title={label}
        value={calendar.date}
        isVisible={isOpen}
        onDismiss={() => setIsOpen(false)}
        onConfirm={(date) => {
          setIsOpen(false);
          acceptPickedDate(date, calendar.setDate);
        }}
      />
    </>
  );
}

/** The selected week between two arrows. The week view has the days in its own header. */
export function WeekStrip({ calendar }: DateNavigationProps) {
  const formatters = useFormatters();
  return (
    <View style={styles.strip}>
      <StepButton calendar={calendar} direction="previous" unit="week" isSlim />
      {calendar.view === 'week' ? (
        <AppText variant="bodyStrong" isCentered style={styles.weekTitle}>
          {formatWeek(calendar.date, formatters)}
        </AppText>
      ) : (
        getWeekDates(calendar.date).map((date) => (
          <DayButton
            key={date}
            date={date}
            isToday={date === calendar.today}
            isSelected={date === calendar.date}
            onPress={() => calendar.setDate(date)}
          />
        ))
      )}
      <StepButton calendar={calendar} direction="next" unit="week" isSlim />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  slim: { width: 36 },
  weekTitle: { flex: 1 },
});
