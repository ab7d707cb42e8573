import { colors } from '@slatebook/design-tokens';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatUtcOffset } from '../../../utils/dates';
import type { HourMark } from '../day-geometry';
import { formatHour } from '../time-text';

const MAX_LABEL_SCALE = 1.1;

interface HourLabelProps {
  mark: HourMark;
  marks: HourMark[];
  timezone: string;
  style: StyleProp<ViewStyle>;
}

/** An hour on the axis. A repeated hour also shows its offset. */
export function HourLabel({ mark, marks, timezone, style }: HourLabelProps) {
  const hourText = formatHour(mark.instant, timezone, useFormatters());
  const isRepeated = marks.some((other) => other !== mark && other.time === mark.time);
  const lines = isRepeated ? [hourText, formatUtcOffset(timezone, mark.instant)] : [hourText];
  return (
    <View style={[styles.label, style]}>
      {lines.map((line) => (
        <AppText
          key={line}
          variant="tabLabel"
          color={colors.textCaption}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
        >
          {line}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute' },
});
