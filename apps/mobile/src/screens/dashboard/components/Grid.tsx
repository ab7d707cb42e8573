import { spacing } from '@slatebook/design-tokens';
import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface GridProps {
  columnCount: number;
  children: ReactNode;
}

/** Rows of equally wide cells. The cells of an incomplete last row share its whole width. */
export function Grid({ columnCount, children }: GridProps) {
  const cells = Children.toArray(children).filter(isValidElement);
  return Array.from({ length: Math.ceil(cells.length / columnCount) }, (_, rowIndex) => (
    <View key={rowIndex} style={styles.row}>
      {cells.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount).map((cell) => (
        <View key={cell.key} style={styles.cell}>
          {cell}
        </View>
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: spacing.md },
  cell: { flex: 1 },
});
