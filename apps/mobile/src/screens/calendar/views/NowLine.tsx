import { tones } from '@slatebook/design-tokens';
import { StyleSheet, View } from 'react-native';

import { containsInstant, getPosition, type Day, type TimeAxis } from '../day-geometry';
import { useNow } from '../useNow';
import { HOUR_MS } from '../wall-clock';

const THICKNESS = 2;

interface NowLineProps {
  axis: TimeAxis;
  day: Day;
  /** Points per hour. */
  hourSize: number;
  orientation: 'horizontal' | 'vertical';
}

/** Marks the current time, if it is inside `day`. */
export function NowLine({ axis, day, hourSize, orientation }: NowLineProps) {
  const now = useNow();
  if (!containsInstant(day, now)) return null;
  const offset = (getPosition(axis, day, now) / HOUR_MS) * hourSize - THICKNESS / 2;
  const position = orientation === 'horizontal' ? { top: offset } : { left: offset };
  return <View testID="now-line" style={[styles.line, styles[orientation], position]} />;
}

const styles = StyleSheet.create({
  line: { position: 'absolute', pointerEvents: 'none', backgroundColor: tones.red.text },
  horizontal: { left: 0, right: 0, height: THICKNESS },
  vertical: { top: 0, bottom: 0, width: THICKNESS },
});
