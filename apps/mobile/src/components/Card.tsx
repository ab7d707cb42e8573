import { colors, radii, shadows, spacing } from '@slatebook/design-tokens';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from './AppText';

export const cardStyle = {
  backgroundColor: colors.surface,
  borderColor: colors.cardBorder,
  borderWidth: 1,
  borderRadius: radii.card,
  boxShadow: shadows.card,
} as const;

export function Card({ style, ...props }: ViewProps) {
  return <View style={[cardStyle, styles.padded, style]} {...props} />;
}

export function Divider() {
  return <View style={styles.divider} />;
}

/** A card of rows with a divider between each two. */
export function RowGroup({ children, style, ...props }: ViewProps) {
  return (
    <View style={[cardStyle, styles.rowGroup, style]} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface SectionProps {
  title: string;
  /** A note such as "3 of 4 done", or a small control. */
  trailing?: ReactNode;
  children: ReactNode;
}

export function Section({ title, trailing, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.sectionHeader}>
        <AppText role="heading" variant="heading" style={styles.sectionTitle}>
          {title}
        </AppText>
        {typeof trailing === 'string' ? (
          <AppText variant="secondary">{trailing}</AppText>
        ) : (
          trailing
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  padded: { padding: spacing.lg },
  rowGroup: { overflow: 'hidden' },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.divider },
  section: { gap: spacing.md, marginTop: spacing.xs },
  sectionHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  sectionTitle: { flex: 1 },
});
