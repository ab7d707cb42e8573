import { colors, radii, spacing, tones, type Tone } from '@slatebook/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';

const MAX_BADGE_COUNT = 99;

interface PillProps {
  label: string;
  tone?: Tone;
  trailingIcon?: LucideIcon;
}

export function Pill({ label, tone = 'slate', trailingIcon }: PillProps) {
  const { text, tint } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: tint }]}>
      <AppText variant="captionStrong" color={text} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} size={13} color={text} />}
    </View>
  );
}

interface CountBadgeProps {
  count: number;
}

export function CountBadge({ count }: CountBadgeProps) {
  if (count === 0) return null;
  return (
    <View style={styles.badge}>
      <AppText variant="captionStrong" color={colors.onPrimary} allowFontScaling={false}>
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </AppText>
    </View>
  );
}

interface ToneDotProps {
  tone: Tone;
}

export function ToneDot({ tone }: ToneDotProps) {
  return <View style={[styles.dot, { backgroundColor: tones[tone].text }]} />;
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
  badge: {
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  dot: { width: 9, height: 9, borderRadius: radii.pill },
});
