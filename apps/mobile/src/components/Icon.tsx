import { colors, radii, sizes, tones, type Tone } from '@slatebook/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: string;
}

export function Icon({ icon: Glyph, size = 20, color = colors.text }: IconProps) {
  return (
    <View aria-hidden>
      <Glyph size={size} color={color} strokeWidth={sizes.iconStroke} />
    </View>
  );
}

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'blue', size = 36 }: IconTileProps) {
  const { text, tint } = tones[tone];
  const borderRadius = Math.max(radii.tile, size * 0.3);
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: tint }]}>
      <Icon icon={icon} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
