import type { CalendarEntry } from '@slatebook/contracts';
import { radii, spacing, tones, typography } from '@slatebook/design-tokens';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { getInitials, joinDetails } from '../../../utils/text';
import { getEntryTone } from '../appearance';
import { formatTimeRange } from '../time-text';
import { useEntryPresenter } from '../useEntryPresenter';
import { EntryFrame } from './EntryFrame';

const NARROW_WIDTH = 64;
const MIN_WORD_WIDTH = 26;
const MAX_WORD_COUNT = 3;
const PADDED_HEIGHT = 66;
const TEXT_VARIANTS = {
  narrow: { first: 'tabLabel', rest: 'tabLabel' },
  regular: { first: 'captionStrong', rest: 'caption' },
} as const;

interface EntryBlockProps {
  entry: CalendarEntry;
  frame: { left: number; top: number; width: number; height: number };
  textOffset: { left?: number; top?: number };
  hidesTime?: boolean;
}

/** An entry in a grid, with as many lines of text as fit in `frame`. */
export function EntryBlock({ entry, frame, textOffset, hidesTime }: EntryBlockProps) {
  const presenter = useEntryPresenter(entry);
  const { appointment, title, memberNames, timezone } = presenter;
  const formatters = useFormatters();
  const { fontScale } = useWindowDimensions();
  const { text, tint } = tones[getEntryTone(entry)];
  const isNarrow = frame.width < NARROW_WIDTH;
  const textVariants = TEXT_VARIANTS[isNarrow ? 'narrow' : 'regular'];
  const paddingVertical = frame.height >= PADDED_HEIGHT && !isNarrow ? spacing.sm : spacing.xs;
  const { left: marginLeft, top: marginTop = 0 } = textOffset;
  const lineHeight = typography.caption.lineHeight * fontScale;
  const lineCount = Math.floor((frame.height - marginTop - 2 * paddingVertical) / lineHeight);
  const peopleText = joinDetails(appointment?.contactName, memberNames.map(getInitials).join(', '));
  const timeLines = hidesTime ? [] : [formatTimeRange(entry, timezone, formatters)];
  // A narrow block has one word on each line, so that no word breaks in the middle.
  const words = title.split(' ').slice(0, MAX_WORD_COUNT);
  const narrowLines = frame.width < MIN_WORD_WIDTH ? [...title].slice(0, 1) : words;
  const lines = isNarrow ? narrowLines : [title, peopleText, ...timeLines];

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
      <View style={{ marginLeft, marginTop }}>
        {lines.slice(0, Math.max(1, lineCount)).map((line, index) => (
          <AppText
            key={index}
            variant={index === 0 ? textVariants.first : textVariants.rest}
            color={text}
            numberOfLines={1}
            ellipsizeMode={isNarrow ? 'clip' : 'tail'}
          >
            {line}
          </AppText>
        ))}
      </View>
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
