import { spacing } from '@slatebook/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card } from '../../../components';

interface PanelCardProps {
  title: string;
  note: string;
  children: ReactNode;
}

export function PanelCard({ title, note, children }: PanelCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText variant="secondary">{note}</AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between' },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginBottom: spacing.md,
  },
});
