import { colors, fonts, tones, type Tone } from '@slatebook/design-tokens';
import { StyleSheet, View } from 'react-native';

import { getInitials } from '../utils/text';
import { AppText } from './AppText';

const AVATAR_TONES: Tone[] = ['pink', 'teal', 'amber', 'violet', 'blue', 'green'];
const MAX_STACKED_COUNT = 3;
const STACKED_SIZE = 26;

/** The same text always gets the same tone. */
function getToneForText(text: string): Tone {
  const hash = [...text].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 9973, 0);
  return AVATAR_TONES[hash % AVATAR_TONES.length] ?? 'blue';
}

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({ name, size = 40 }: AvatarProps) {
  const { text, tint } = tones[getToneForText(name)];
  const fontSize = Math.max(10, Math.round(size * 0.36));
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius: size, backgroundColor: tint },
      ]}
    >
      <AppText
        allowFontScaling={false}
        color={text}
        style={{ fontFamily: fonts.semibold, fontSize, lineHeight: fontSize * 1.3 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

interface AvatarStackProps {
  names: string[];
}

export function AvatarStack({ names }: AvatarStackProps) {
  if (names.length === 0) return null;
  const hiddenCount = names.length - MAX_STACKED_COUNT;
  return (
    <View role="img" aria-label={names.join(', ')} style={styles.stack}>
      {names.slice(0, MAX_STACKED_COUNT).map((name, index) => (
        <View key={index} style={[styles.ring, index > 0 && styles.overlapping]}>
          <Avatar name={name} size={STACKED_SIZE} />
        </View>
      ))}
      {hiddenCount > 0 && <AppText variant="caption">+{hiddenCount}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
  stack: { flexDirection: 'row', alignItems: 'center' },
  ring: { borderWidth: 2, borderColor: colors.surface, borderRadius: STACKED_SIZE },
  overlapping: { marginLeft: -6 },
});
