import { spacing } from '@slatebook/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipGroup, ChipRow, SegmentedControl } from '../../../components';
import { CALENDAR_VIEWS, type CalendarState } from '../useCalendarState';
import { WeekStrip } from './DateNavigation';
import { MemberFilter } from './MemberFilter';
import { TimezoneChips } from './TimezoneChips';

interface CalendarControlsProps {
  calendar: CalendarState;
  isCompact: boolean;
  isNarrow: boolean;
}

export function CalendarControls({ calendar, isCompact, isNarrow }: CalendarControlsProps) {
  const { t } = useTranslation();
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
      <WeekStrip calendar={calendar} />
      <ChipRow>
        <TimezoneChips hidesIcons={isNarrow} />
      </ChipRow>
    </View>
  ) : (
    <View style={styles.inlineControls}>
      <View style={styles.regularViewControl}>{viewControl}</View>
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
