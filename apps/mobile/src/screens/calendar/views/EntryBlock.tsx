import type { CalendarEntry } from '@slatebook/contracts';
import {
  radii,
  sizes,
  spacing,
  tones,
  typography,
  type TextVariant,
} from '@slatebook/design-tokens';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components';
import { useFontScale } from '../../../hooks/useFontScale';
import { useFormatters } from '../../../hooks/useFormatters';
import { getFirstName, getInitials, joinDetails } from '../../../utils/text';
import { getEntryTone } from '../appearance';
import { formatTimeRange } from '../time-text';
import { useEntryPresenter } from '../useEntryPresenter';
import { EntryFrame } from './EntryFrame';

const MIN_MEDIUM_WIDTH = 64;
const MIN_FULL_NAME_WIDTH = 105;
const MIN_WIDE_WIDTH = 150;
const MIN_WORD_WIDTH = 26;
const MAX_WORD_COUNT = 3;
const MIN_PADDED_HEIGHT = 66;

interface TextLine {
  text: string;
  variant: TextVariant;
  lineCount?: number;
}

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
  const fontScale = useFontScale();
  const { text: color, tint } = tones[getEntryTone(entry)];

  const isNarrow = frame.width < MIN_MEDIUM_WIDTH * fontScale;
  const isWide = frame.width >= MIN_WIDE_WIDTH * fontScale;
  const paddingVertical = frame.height >= MIN_PADDED_HEIGHT && isWide ? spacing.sm : spacing.xs;
  const { left: marginLeft, top: marginTop = 0 } = textOffset;
  const textHeight = frame.height - marginTop - 2 * paddingVertical;
  const maxLineCount = Math.floor(textHeight / (typography.caption.lineHeight * fontScale));

  /** One word on each line, so that no word breaks in the middle. */
  function listNarrowLines(): TextLine[] {
    const words = frame.width < MIN_WORD_WIDTH ? [...title].slice(0, 1) : title.split(' ');
    return words
      .slice(0, Math.min(MAX_WORD_COUNT, Math.max(1, maxLineCount)))
      .map((text) => ({ text, variant: 'tabLabel' }));
  }

  function listRegularLines(): TextLine[] {
    const contactName = appointment?.contactName ?? '';
    if (maxLineCount < 2)
      return [{ text: joinDetails(title, isWide && contactName), variant: 'captionStrong' }];
    const initials = memberNames.map(getInitials).join(', ');
    const fitsFullName = frame.width >= MIN_FULL_NAME_WIDTH * fontScale;
    const details = isWide
      ? [
          joinDetails(contactName, initials),
          !hidesTime && formatTimeRange(entry, timezone, formatters),
        ]
      : [fitsFullName ? contactName : getFirstName(contactName), initials];
    const titleLineCount = !isWide && maxLineCount > 2 ? 2 : 1;
    return [
      { text: title, variant: 'captionStrong', lineCount: titleLineCount },
      ...details
        .flatMap((text): TextLine[] => (text ? [{ text, variant: 'caption' }] : []))
        .slice(0, maxLineCount - titleLineCount),
    ];
  }

  const verticalSlop = Math.max(0, sizes.touchTarget - frame.height) / 2;
  return (
    <EntryFrame
      label={presenter.label}
      hitSlop={{ top: verticalSlop, bottom: verticalSlop }}
      onPress={presenter.openDetails}
      style={[
        styles.block,
        isWide && styles.wide,
        isNarrow && styles.narrow,
        frame,
        { paddingVertical, backgroundColor: tint, borderColor: presenter.isOpen ? color : tint },
      ]}
    >
      <View style={{ marginLeft, marginTop }}>
        {(isNarrow ? listNarrowLines() : listRegularLines()).map((line, index) => (
          <AppText
            key={index}
            variant={line.variant}
            color={color}
            numberOfLines={line.lineCount ?? 1}
            ellipsizeMode={isNarrow ? 'clip' : 'tail'}
            // Larger text would leave a narrow block two letters of each word.
            allowFontScaling={!isNarrow}
          >
            {line.text}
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
    paddingHorizontal: 6,
    borderWidth: 1,
    borderRadius: radii.tile,
  },
  wide: { paddingHorizontal: 10 },
  narrow: { paddingHorizontal: 1, borderRadius: 6 },
});
