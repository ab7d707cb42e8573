import type { WorkflowStep } from '@slatebook/contracts';
import { colors, sizes, spacing, tones } from '@slatebook/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, IconTile, Touchable } from '../../../components';
import { STEP_APPEARANCES, type Appearance } from '../workflow-appearance';
import { describeStep } from '../workflow-text';

const TILE_SIZE = 32;

interface StepRowProps {
  step: WorkflowStep;
  isLast: boolean;
  /** Replaces the icon and tone of the step's type. */
  appearance?: Partial<Appearance>;
  detail?: string;
  problem?: string;
  /** The accessible name of a pressable row. */
  label?: string;
  onPress?(): void;
  /** A control beside the row. */
  action?: ReactNode;
}

/** One step of a timeline, joined by a line to the step below it. */
export function StepRow({
  step,
  isLast,
  appearance,
  detail,
  problem,
  label,
  onPress,
  action,
}: StepRowProps) {
  const texts = (
    <>
      <AppText variant="bodyStrong">{describeStep(step)}</AppText>
      {detail ? (
        <AppText variant="secondary" numberOfLines={3}>
          {detail}
        </AppText>
      ) : null}
      {problem ? (
        <AppText variant="secondary" color={tones.red.text}>
          {problem}
        </AppText>
      ) : null}
    </>
  );
  return (
    <View style={[styles.row, !isLast && styles.spaced]}>
      {!isLast && <View style={styles.connector} />}
      <View style={styles.tile}>
        <IconTile {...STEP_APPEARANCES[step.type]} {...appearance} size={TILE_SIZE} />
      </View>
      {onPress ? (
        <Touchable
          aria-label={label}
          accessibilityHint={problem ?? detail}
          onPress={onPress}
          style={styles.texts}
        >
          {texts}
        </Touchable>
      ) : (
        <View style={styles.texts}>{texts}</View>
      )}
      {action}
    </View>
  );
}

const TILE_INSET = (sizes.touchTarget - TILE_SIZE) / 2;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  spaced: { paddingBottom: spacing.md },
  tile: { marginTop: TILE_INSET, marginRight: spacing.md },
  connector: {
    position: 'absolute',
    top: TILE_INSET + TILE_SIZE + spacing.xs,
    bottom: spacing.xs - TILE_INSET,
    left: TILE_SIZE / 2 - 1,
    width: 2,
    borderRadius: 1,
    backgroundColor: colors.fieldBorder,
  },
  texts: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget, paddingVertical: 3 },
});
