import { spacing, type Tone } from '@slatebook/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import Film from 'lucide-react-native/icons/film';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, IconButton, IconTile } from '../../../components';

interface UploadCardProps {
  title: string;
  message: string;
  icon?: LucideIcon;
  tone?: Tone;
  trailing?: ReactNode;
  /** A small button beside the text. It wraps below the text on a narrow card. */
  action?: ReactNode;
  closeLabel: string;
  onClose(): void;
  children?: ReactNode;
}

/** The layout that every state of an upload shares. A red card is announced as an alert. */
export function UploadCard({
  title,
  message,
  icon = Film,
  tone,
  trailing,
  action,
  closeLabel,
  onClose,
  children,
}: UploadCardProps) {
  const isError = tone === 'red';
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.content}>
          <View
            role={isError ? 'alert' : undefined}
            aria-live={isError ? 'polite' : undefined}
            style={styles.texts}
          >
            <AppText variant="bodyStrong" numberOfLines={2} ellipsizeMode="middle">
              {title}
            </AppText>
            <AppText variant="secondary">{message}</AppText>
          </View>
          {action}
        </View>
        {trailing}
        <IconButton
          icon={X}
          label={closeLabel}
          variant="plain"
          onPress={onClose}
          style={styles.close}
        />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  close: { marginHorizontal: -spacing.md },
});
