import { spacing } from '@slatebook/design-tokens';
import { StyleSheet, View } from 'react-native';

import type { ListQuery } from '../../../api/queries';
import { QueryFallback, ScreenScrollView, Skeleton, skeletonShapes } from '../../../components';

const BLOCK_WIDTHS = ['70%', '45%', '85%', '55%'] as const;

interface GridFallbackProps {
  query: ListQuery<unknown>;
}

/** The loading, error and offline states of a grid whose `query` has no data. */
export function GridFallback({ query }: GridFallbackProps) {
  const skeleton = (
    <Skeleton>
      <View style={styles.rows}>
        {BLOCK_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <View style={[skeletonShapes.line, styles.label]} />
            <View style={[skeletonShapes.block, styles.block, { width }]} />
          </View>
        ))}
      </View>
    </Skeleton>
  );
  return (
    <ScreenScrollView isFullWidth onRefresh={query.refetch}>
      <QueryFallback query={query} skeleton={skeleton} />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.md },
  label: { width: 34 },
  block: { flexShrink: 1, height: 60 },
});
