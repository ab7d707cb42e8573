import { colors } from '@slatebook/design-tokens';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../hooks/useFormatters';
import { getGap, getLength, listHourMarks, type Day, type TimeAxis } from '../day-geometry';
import { getTextOffset, type GridBlock } from '../grid-blocks';
import { HOUR_MS } from '../wall-clock';
import { EmptySlot } from './EmptySlot';
import { EntryBlock } from './EntryBlock';
import { NowLine } from './NowLine';

const HOUR_HEIGHT = 64;
const BLOCK_GAP = 2;

export function convertToHeight(lengthMs: number): number {
  return (lengthMs / HOUR_MS) * HOUR_HEIGHT;
}

interface DayColumnProps {
  axis: TimeAxis;
  day: Day;
  blocks: GridBlock[];
  initialPosition: number;
  timezone: string;
  memberId: string | undefined;
  width: number;
}

export function DayColumn({
  axis,
  day,
  blocks,
  initialPosition,
  timezone,
  memberId,
  width,
}: DayColumnProps) {
  const { formatDate, formatTime } = useFormatters();
  const marks = useMemo(() => listHourMarks(axis, day, timezone), [axis, day, timezone]);
  const dateText = formatDate(day.date, 'medium');
  const gap = getGap(axis, day);

  function getBlockFrame(block: GridBlock) {
    const columnWidth = (width - BLOCK_GAP - 1) / block.columnCount;
    return {
      left: BLOCK_GAP + block.columnIndex * columnWidth,
      width: block.columnSpan * columnWidth - BLOCK_GAP,
      top: convertToHeight(block.start) + BLOCK_GAP,
      height: convertToHeight(getLength(block)) - BLOCK_GAP - 1,
    };
  }

  return (
    <View style={styles.column}>
      <View
        style={[
          styles.gap,
          { top: convertToHeight(gap.start), height: convertToHeight(getLength(gap)) },
        ]}
      />
      {marks.map(({ instant, position }) => (
        <EmptySlot
          key={instant}
          label={`${dateText}, ${formatTime(instant, timezone)}`}
          instant={instant}
          memberId={memberId}
          frame={{ left: 0, right: 0, top: convertToHeight(position), height: HOUR_HEIGHT }}
        />
      ))}
      {blocks.map((block) => (
        <EntryBlock
          key={block.entry.id}
          entry={block.entry}
          frame={getBlockFrame(block)}
          textOffset={{ top: convertToHeight(getTextOffset(block, initialPosition)) }}
        />
      ))}
      <NowLine axis={axis} day={day} hourSize={HOUR_HEIGHT} orientation="horizontal" />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, borderLeftWidth: 1, borderLeftColor: colors.divider },
  gap: { position: 'absolute', left: 0, right: 0, backgroundColor: colors.column },
});
