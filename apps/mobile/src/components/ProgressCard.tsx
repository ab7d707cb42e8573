import { spacing } from '@slatebook/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { ProgressBar } from './ProgressBar';

interface ProgressCardProps {
  stepCount: number;
  reachedStepCount: number;
  facts: { label: string; value: string; color?: string }[];
  children?: ReactNode;
}

/** A record's position in its pipeline as a segmented bar, above its main figures. */
export function ProgressCard({ stepCount, reachedStepCount, facts, children }: ProgressCardProps) {
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.steps}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={styles.step}>
            <ProgressBar fraction={index < reachedStepCount ? 1 : 0} />
          </View>
        ))}
      </View>
      <View style={styles.facts}>
        {facts.map(({ label, value, color }) => (
          <View key={label} accessible style={styles.fact}>
            <AppText variant="caption">{label}</AppText>
            <AppText variant="bodyStrong" color={color}>
              {value}
            </AppText>
          </View>
        ))}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  steps: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  fact: { flexGrow: 1, flexShrink: 1 },
});
