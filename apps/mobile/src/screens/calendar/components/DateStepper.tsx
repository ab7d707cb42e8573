import { spacing } from '@slatebook/design-tokens';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '../../../components';
import { SLIM_STEP_BUTTON_WIDTH } from '../calendar-layout';
import type { CalendarState, StepUnit } from '../useCalendarState';

interface DateStepperProps {
  calendar: CalendarState;
}

interface StepButtonProps extends DateStepperProps {
  direction: 'previous' | 'next';
  unit: StepUnit;
  isSlim?: boolean;
}

export function StepButton({ calendar, direction, unit, isSlim }: StepButtonProps) {
  const { t } = useTranslation();
  const isNext = direction === 'next';
  return (
    <IconButton
      icon={isNext ? ChevronRight : ChevronLeft}
      label={t(`calendar.${direction}.${unit}`)}
      variant={isSlim ? 'plain' : 'surface'}
      hitSlop={isSlim ? { [isNext ? 'right' : 'left']: spacing.sm } : undefined}
      onPress={() => calendar.stepDate(unit, isNext ? 1 : -1)}
      style={isSlim && styles.slim}
    />
  );
}

/** Previous, Today and Next, by the unit of the selected view. */
export function DateStepper({ calendar }: DateStepperProps) {
  const { t } = useTranslation();
  const unit = calendar.view === 'week' ? 'week' : 'day';
  return (
    <View style={styles.stepper}>
      <StepButton calendar={calendar} direction="previous" unit={unit} />
      <Button
        label={t('common.dates.today')}
        variant="secondary"
        size="header"
        onPress={() => calendar.setDate(calendar.today)}
      />
      <StepButton calendar={calendar} direction="next" unit={unit} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  slim: { width: SLIM_STEP_BUTTON_WIDTH },
});
