import { radii, spacing, tones, type Tone } from '@slatebook/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFontScale } from '../hooks/useFontScale';
import { AppText } from './AppText';
import { Icon } from './Icon';

const MIN_TEXTS_WIDTH = 150;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** A small button. It moves below the message when it would leave that too narrow. */
  action?: ReactNode;
}

/** A tinted inline message. A red one is announced as an alert. */
export function Notice({ message, title, tone = 'blue', icon, action }: NoticeProps) {
  const { text, tint } = tones[tone];
  const flexBasis = MIN_TEXTS_WIDTH * useFontScale();
  const isError = tone === 'red';
  return (
    <View
      role={isError ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tint }]}
    >
      <Icon icon={icon ?? (isError ? TriangleAlert : Info)} size={18} color={text} />
      <View style={styles.content}>
        <View style={[styles.texts, { flexBasis }]}>
          {title ? (
            <AppText variant="secondaryStrong" color={text}>
              {title}
            </AppText>
          ) : null}
          <AppText variant="secondary" color={text}>
            {message}
          </AppText>
        </View>
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md - 2,
    borderRadius: radii.control,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
