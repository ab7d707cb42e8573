import { colors, sizes, spacing, tones, type Tone } from '@slatebook/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { AppText, cardStyle, Icon, Touchable } from '../../../components';
import { METRIC_CARD_PADDING } from '../metric-layout';

const VALUE_LINE_HEIGHT_RATIO = 1.28;

interface MetricCardProps {
  label: string;
  value: string;
  /** Already includes the system font scale. */
  valueFontSize: number;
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
  valueFontSize,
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
      <AppText
        variant="title"
        allowFontScaling={false}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{ fontSize: valueFontSize, lineHeight: valueFontSize * VALUE_LINE_HEIGHT_RATIO }}
      >
        {value}
      </AppText>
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
    paddingTop: METRIC_CARD_PADDING,
    paddingHorizontal: METRIC_CARD_PADDING,
  },
  labelRow: { flexDirection: 'row', gap: 2 },
  label: { flex: 1, marginTop: 1 },
  // The negative margin keeps a full touch target without making the card taller.
  detail: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginTop: -spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: METRIC_CARD_PADDING,
  },
});
