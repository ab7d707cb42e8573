import type { CalendarEntry } from '@slatebook/contracts';
import { radii, spacing, tones, typography } from '@slatebook/design-tokens';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { getInitials, joinDetails } from '../../../utils/text';
import { getEntryTone } from '../appearance';
import { formatTimeRange } from '../time-text';
import { useEntryPresenter } from '../useEntryPresenter';
import { EntryFrame } from './EntryFrame';

const NARROW_WIDTH = 64;
const MIN_TEXT_WIDTH = 18;
const PADDED_HEIGHT = 66;

interface EntryBlockProps {
  entry: CalendarEntry;
  frame: { left: number; top: number; width: number; height: number };
}

/** An entry in a grid, with as many lines of text as fit in `frame`. */
export function EntryBlock({ entry, frame }: EntryBlockProps) {
  const presenter = useEntryPresenter(entry);
  const { appointment, title, memberNames, timezone } = presenter;
  const formatters = useFormatters();
  const { fontScale } = useWindowDimensions();
  const { text, tint } = tones[getEntryTone(entry)];
  const isNarrow = frame.width < NARROW_WIDTH;
  const paddingVertical = frame.height >= PADDED_HEIGHT && !isNarrow ? spacing.sm : spacing.xs;
  const lineHeight = typography.caption.lineHeight * fontScale;
  const lineCount = Math.floor((frame.height - 2 * paddingVertical) / lineHeight);
  const peopleText = joinDetails(appointment?.contactName, memberNames.map(getInitials).join(', '));
  // A narrow block has one word on each line, so that no word breaks in the middle.
  const lines = isNarrow
    ? title.split(' ')
    : [title, peopleText, formatTimeRange(entry, timezone, formatters)];

  return (
    <EntryFrame
      label={presenter.label}
      onPress={presenter.openDetails}
      style={[
        styles.block,
        isNarrow && styles.narrow,
        frame,
        { paddingVertical, backgroundColor: tint, borderColor: presenter.isOpen ? text : tint },
      ]}
    >
      {frame.width >= MIN_TEXT_WIDTH &&
        lines.slice(0, Math.max(1, lineCount)).map((line, index) => (
          <AppText
            key={index}
            variant={isNarrow ? 'tabLabel' : index === 0 ? 'captionStrong' : 'caption'}
            color={text}
            numberOfLines={1}
            ellipsizeMode={isNarrow ? 'clip' : 'tail'}
          >
            {line}
          </AppText>
        ))}
    </EntryFrame>
  );
}

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.tile,
  },
  narrow: { paddingHorizontal: 1, borderRadius: 6 },
});
