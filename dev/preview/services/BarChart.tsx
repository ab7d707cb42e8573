import { colors } from '@slatebook/design-tokens';
import { View } from 'react-native';

import { AppText } from '../../../apps/mobile/src/components';
import type { BarChartProps } from '../../../apps/mobile/src/services/views';

const LABELS_HEIGHT = 44;

export function BarChart({ bars, width, height }: BarChartProps) {
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));
  return (
    <View style={{ width, height, flexDirection: 'row', alignItems: 'flex-end', gap: 10 }}>
      {bars.map(({ label, value, isHighlighted }, index) => (
        <View key={index} style={{ flex: 1, gap: 4 }}>
          <AppText variant="secondary" isCentered>
            {value}
          </AppText>
          <View
            style={{
              height: Math.max(3, (value / maxValue) * (height - LABELS_HEIGHT)),
              borderRadius: 7,
              backgroundColor: isHighlighted ? colors.primary : colors.primaryMuted,
            }}
          />
          <AppText variant="secondary" isCentered numberOfLines={1}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
