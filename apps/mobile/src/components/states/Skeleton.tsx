import { colors, radii, sizes, spacing } from '@slatebook/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { usePlatformServices } from '../../services/platform-services';
import { Card } from '../Card';

const LINE_WIDTHS = ['55%', '80%', '40%', '65%'] as const;

interface SkeletonProps {
  style?: StyleProp<ViewStyle>;
  /** Plain `View` elements; give the leaves `skeletonShapes` styles. */
  children: ReactElement;
}

/** A card of shimmering shapes. */
export function Skeleton({ style, children }: SkeletonProps) {
  const { t } = useTranslation();
  const { Shimmer } = usePlatformServices().views;
  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')} style={style}>
      <Shimmer>{children}</Shimmer>
    </Card>
  );
}

interface ListSkeletonProps {
  rowCount?: number;
}

export function ListSkeleton({ rowCount = 5 }: ListSkeletonProps) {
  return (
    <Skeleton style={styles.listCard}>
      <View>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={skeletonShapes.circle} />
            <View style={styles.rowLines}>
              <View style={[skeletonShapes.line, { width: LINE_WIDTHS[(index * 2) % 4] }]} />
              <View style={[skeletonShapes.line, { width: LINE_WIDTHS[(index * 2 + 1) % 4] }]} />
            </View>
          </View>
        ))}
      </View>
    </Skeleton>
  );
}

interface CardSkeletonProps {
  lineCount?: number;
  style?: StyleProp<ViewStyle>;
}

export function CardSkeleton({ lineCount = 3, style }: CardSkeletonProps) {
  return (
    <Skeleton style={style}>
      <View style={styles.cardLines}>
        {Array.from({ length: lineCount }, (_, index) => (
          <View key={index} style={[skeletonShapes.line, { width: LINE_WIDTHS[index % 4] }]} />
        ))}
      </View>
    </Skeleton>
  );
}

export const skeletonShapes = StyleSheet.create({
  line: { height: 11, borderRadius: radii.pill, backgroundColor: colors.track },
  circle: { width: 40, height: 40, borderRadius: radii.pill, backgroundColor: colors.track },
  block: { borderRadius: radii.tile, backgroundColor: colors.track },
});

const styles = StyleSheet.create({
  listCard: { paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, height: sizes.row },
  rowLines: { flex: 1, gap: spacing.sm },
  cardLines: { gap: spacing.lg },
});
