import { spacing } from '@slatebook/design-tokens';
import { StyleSheet, View } from 'react-native';

import { CardSkeleton } from '../../../components';

export function ThreadSkeleton() {
  return (
    <View style={styles.bubbles}>
      <CardSkeleton lineCount={2} style={styles.inbound} />
      <CardSkeleton lineCount={3} style={styles.outbound} />
      <CardSkeleton lineCount={1} style={styles.inbound} />
    </View>
  );
}

const styles = StyleSheet.create({
  bubbles: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.md },
  inbound: { width: '65%' },
  outbound: { width: '75%', alignSelf: 'flex-end' },
});
