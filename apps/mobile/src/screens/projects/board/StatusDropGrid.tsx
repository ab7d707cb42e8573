import { colors, durations, radii, shadows, spacing, tones } from '@slatebook/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '../../../components';
import { PROJECT_STATUS_TONES, PROJECT_STATUSES, type ProjectStatus } from '../project-status';
import { STATUS_GRID_INSET, STATUS_GRID_ROWS } from './board-geometry';
import type { DragState } from './drag-state';

const MAX_LABEL_SCALE = 1.15;

interface StatusCellProps {
  status: ProjectStatus;
  target: DragState['target'];
}

function StatusCell({ status, target }: StatusCellProps) {
  const { t } = useTranslation();
  const columnIndex = PROJECT_STATUSES.indexOf(status);
  const { text, tint } = tones[PROJECT_STATUS_TONES[status]];
  const activeStyle = useAnimatedStyle(() => {
    const dropTarget = target.get();
    const isActive = dropTarget?.isStatusGrid && dropTarget.columnIndex === columnIndex;
    return { opacity: withTiming(isActive ? 1 : 0, { duration: durations.fast }) };
  });
  // The grid covers the column headers, so the outline names the column under the card.
  const outlineStyle = useAnimatedStyle(() => ({
    borderColor: target.get()?.columnIndex === columnIndex ? text : tint,
  }));
  const renderLabel = (color: string) => (
    <AppText
      variant="captionStrong"
      color={color}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
    >
      {t(`projects.status.${status}`)}
    </AppText>
  );
  return (
    <Animated.View
      testID={`drop-${status}`}
      style={[styles.labelBox, styles.cell, { backgroundColor: tint }, outlineStyle]}
    >
      {renderLabel(text)}
      <Animated.View
        style={[styles.labelBox, styles.activeOverlay, { backgroundColor: text }, activeStyle]}
      >
        {renderLabel(colors.onPrimary)}
      </Animated.View>
    </Animated.View>
  );
}

interface StatusDropGridProps extends Pick<StatusCellProps, 'target'> {
  height: number;
}

/** Replaces the status chips during a drag. `findDropTarget` does its hit testing. */
export function StatusDropGrid({ height, target }: StatusDropGridProps) {
  return (
    <Animated.View
      aria-hidden
      entering={FadeIn.duration(durations.fast)}
      style={[styles.grid, { height }]}
    >
      {STATUS_GRID_ROWS.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {PROJECT_STATUSES.filter((_status, index) => row.includes(index)).map((status) => (
            <StatusCell key={status} status={status} target={target} />
          ))}
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  grid: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    gap: spacing.xs,
    paddingHorizontal: STATUS_GRID_INSET,
    paddingVertical: spacing.xs,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
    pointerEvents: 'none',
  },
  row: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  labelBox: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
  cell: { flex: 1, borderWidth: 2 },
  // Larger than the cell, so that it shows around the thumb.
  activeOverlay: { position: 'absolute', top: -5, right: -5, bottom: -5, left: -5 },
});
