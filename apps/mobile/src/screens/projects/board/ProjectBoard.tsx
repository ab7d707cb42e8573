import { spacing } from '@slatebook/design-tokens';
import { useMemo, useState } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';

import { useFontScale } from '../../../hooks/useFontScale';
import { useIsWide } from '../../../hooks/useLayout';
import { useBottomInset } from '../../../hooks/usePane';
import { computeGeometry } from './board-geometry';
import { BoardColumns, type BoardColumnsProps } from './BoardColumns';

/** Fills the rest of the screen, and lays the columns out for that size. */
export function ProjectBoard(props: BoardColumnsProps) {
  const isPaged = !useIsWide();
  const fontScale = useFontScale();
  const marginBottom = useBottomInset() + (isPaged ? spacing.sm : spacing.gutter);
  const [layout, setLayout] = useState<LayoutRectangle>();
  const geometry = useMemo(
    () => layout && computeGeometry(layout.width, layout.height, isPaged, fontScale),
    [layout, isPaged, fontScale],
  );
  return (
    <View
      testID="project-board"
      style={[styles.container, { marginBottom }]}
      onLayout={({ nativeEvent }) => {
        // A hidden tab can report a size of zero.
        if (nativeEvent.layout.width > 0) setLayout(nativeEvent.layout);
      }}
    >
      {geometry && <BoardColumns geometry={geometry} {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
