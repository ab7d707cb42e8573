import { spacing } from '@slatebook/design-tokens';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFontScale } from '../../hooks/useFontScale';

interface FieldRowProps {
  /** The fields stack when they would be narrower than this, times the font scale. */
  minFieldWidth?: number;
  children: ReactNode;
}

export function FieldRow({ minFieldWidth = 160, children }: FieldRowProps) {
  const flexBasis = minFieldWidth * useFontScale();
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((field, index) => (
        <View key={index} style={[styles.cell, { flexBasis }]}>
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.lg },
  cell: { flexGrow: 1, flexShrink: 1 },
});
