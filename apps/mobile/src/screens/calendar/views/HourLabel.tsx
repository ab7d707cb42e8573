import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatUtcOffset } from '../../../utils/dates';
import type { HourMark } from '../day-geometry';

const MAX_FONT_SCALE = 1.15;

interface HourLabelProps {
  mark: HourMark;
  marks: HourMark[];
  timezone: string;
  style: StyleProp<ViewStyle>;
}

/** An hour on the axis. A repeated hour also shows its offset. */
export function HourLabel({ mark, marks, timezone, style }: HourLabelProps) {
  const { formatTime } = useFormatters();
  const isRepeated = marks.some((other) => other !== mark && other.time === mark.time);
  return (
    <View style={[styles.label, style]}>
      <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatTime(mark.instant, timezone)}
      </AppText>
      {isRepeated && (
        <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatUtcOffset(timezone, mark.instant)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute' },
});
