import { colors, sizes, spacing, tones, type Tone } from '@slatebook/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, cardStyle, Icon, Touchable } from '../../../components';

const CARD_PADDING = 14;
const MAX_VALUE_FONT_SIZE = 25;
/** An upper bound of the mean width of a figure's characters, relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.62;

interface MetricValueProps {
  value: string;
}

/** Shrinks a long amount to one line. `adjustsFontSizeToFit` covers the system font scale. */
function MetricValue({ value }: MetricValueProps) {
  const [width, setWidth] = useState(0);
  const fittingFontSize = width > 0 ? width / (value.length * CHARACTER_WIDTH_RATIO) : Infinity;
  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <AppText
        variant="title"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{ fontSize: Math.min(MAX_VALUE_FONT_SIZE, fittingFontSize) }}
      >
        {value}
      </AppText>
    </View>
  );
}

interface MetricCardProps {
  label: string;
  value: string;
  detail: string;
  icon: LucideIcon;
  tone: Tone;
  onPress(): void;
  /** Makes `detail` a control of its own, for a second figure with its own list. */
  onPressDetail?(): void;
}

export function MetricCard({
  label,
  value,
  detail,
  icon,
  tone,
  onPress,
  onPressDetail,
}: MetricCardProps) {
  const figure = (
    <View style={styles.figure}>
      <View style={styles.labelRow}>
        <AppText variant="caption" style={styles.label}>
          {label}
        </AppText>
        <Icon icon={icon} size={18} color={tones[tone].text} />
      </View>
      <MetricValue value={value} />
    </View>
  );

  if (onPressDetail) {
    return (
      <View style={styles.card}>
        <Touchable aria-label={`${label}: ${value}`} style={styles.fill} onPress={onPress}>
          {figure}
        </Touchable>
        <Touchable style={styles.detail} onPress={onPressDetail}>
          <AppText variant="secondary" color={colors.primary}>
            {detail}
          </AppText>
        </Touchable>
      </View>
    );
  }
  return (
    <Touchable aria-label={`${label}: ${value}, ${detail}`} style={styles.card} onPress={onPress}>
      {figure}
      <View style={styles.detail}>
        <AppText variant="secondary">{detail}</AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { ...cardStyle, flexGrow: 1 },
  fill: { flexGrow: 1 },
  figure: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingTop: CARD_PADDING,
    paddingHorizontal: CARD_PADDING,
  },
  labelRow: { flexDirection: 'row', gap: 2 },
  label: { flex: 1, marginTop: 1 },
  // The negative margin keeps a full touch target without making the card taller.
  detail: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginTop: -spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: CARD_PADDING,
  },
});
