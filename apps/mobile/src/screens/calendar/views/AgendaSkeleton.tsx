import { spacing } from '@slatebook/design-tokens';
import { StyleSheet, View } from 'react-native';

import { CardSkeleton, skeletonShapes } from '../../../components';
import { useTimeTextWidth } from '../useTimeTextWidth';

const CARD_COUNT = 4;

export function AgendaSkeleton() {
  const width = useTimeTextWidth();
  return Array.from({ length: CARD_COUNT }, (_, index) => (
    <View key={index} style={styles.row}>
      <View style={[skeletonShapes.line, styles.time, { width }]} />
      <CardSkeleton style={styles.card} />
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.md },
  time: { marginTop: spacing.lg },
  card: { flex: 1 },
});
