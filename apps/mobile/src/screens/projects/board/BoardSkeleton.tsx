import { spacing } from '@slatebook/design-tokens';
import { StyleSheet, View } from 'react-native';

import { CardSkeleton } from '../../../components';
import { useIsWide } from '../../../hooks/useLayout';

const CARD_COUNTS = { phone: 3, wide: 12 };

export function BoardSkeleton() {
  const length = CARD_COUNTS[useIsWide() ? 'wide' : 'phone'];
  return (
    <View style={styles.cards}>
      {Array.from({ length }, (_, index) => (
        <CardSkeleton key={index} lineCount={5} style={styles.card} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: { flexGrow: 1, flexBasis: 220 },
});
