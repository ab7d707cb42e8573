import { spacing } from '@slatebook/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipGroup, ChipRow, SegmentedControl } from '../../../components';
import type { CalendarLayout } from '../calendar-layout';
import { CALENDAR_VIEWS, type CalendarState } from '../useCalendarState';
import { DateStepper } from './DateStepper';
import { MemberFilter } from './MemberFilter';
import { TimezoneChips } from './TimezoneChips';
import { WeekStrip } from './WeekStrip';

interface CalendarControlsProps {
  calendar: CalendarState;
  layout: CalendarLayout;
}

export function CalendarControls({ calendar, layout }: CalendarControlsProps) {
  const { t } = useTranslation();
  const { isCompact, isNarrow, hasHeaderStepper, hasStripArrows } = layout;
  const viewControl = (
    <SegmentedControl
      label={t('calendar.viewLabel')}
      options={CALENDAR_VIEWS.map((value) => ({ value, label: t(`calendar.views.${value}`) }))}
      value={calendar.view}
      onChange={calendar.setView}
    />
  );
  return isCompact ? (
    <View style={styles.stackedControls}>
      <View style={styles.compactRow}>
        <View style={styles.compactViewControl}>{viewControl}</View>
        <MemberFilter calendar={calendar} isCompact />
      </View>
      <WeekStrip calendar={calendar} hasArrows={hasStripArrows} />
      <ChipRow>
        <TimezoneChips hidesIcons={isNarrow} />
      </ChipRow>
    </View>
  ) : (
    <View style={styles.inlineControls}>
      <View style={styles.regularViewControl}>{viewControl}</View>
      {!hasHeaderStepper && <DateStepper calendar={calendar} />}
      <ChipGroup>
        <TimezoneChips />
        <MemberFilter calendar={calendar} />
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  stackedControls: { gap: spacing.xs },
  compactRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.xs,
  },
  compactViewControl: { flex: 1 },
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
