import { colors, typography } from '@slatebook/design-tokens';
import { StyleSheet } from 'react-native';
import { BarChart as GiftedBarChart } from 'react-native-gifted-charts';

import type { BarChartProps } from '../views';

const BAR_GAP = 10;
const LABELS_HEIGHT = 50;
const TOP_LABEL_HEIGHT = 22;

export function BarChart({ bars, width, height }: BarChartProps) {
  const data = bars.map(({ label, value, isHighlighted }) => ({
    label,
    value,
    frontColor: isHighlighted ? colors.primary : colors.primaryMuted,
  }));
  return (
    <GiftedBarChart
      data={data}
      width={width}
      height={height - LABELS_HEIGHT}
      maxValue={Math.max(1, ...bars.map((bar) => bar.value))}
      barWidth={(width - BAR_GAP * (bars.length - 1)) / bars.length}
      spacing={BAR_GAP}
      initialSpacing={0}
      endSpacing={0}
      barBorderRadius={7}
      minHeight={3}
      disablePress
      disableScroll
      hideRules
      hideYAxisText
      yAxisLabelWidth={0}
      yAxisThickness={0}
      yAxisExtraHeight={TOP_LABEL_HEIGHT}
      xAxisThickness={0}
      showValuesAsTopLabel
      topLabelTextStyle={styles.label}
      xAxisLabelTextStyle={styles.label}
    />
  );
}

const styles = StyleSheet.create({
  label: { ...typography.secondary, color: colors.textSecondary, textAlign: 'center' },
});
