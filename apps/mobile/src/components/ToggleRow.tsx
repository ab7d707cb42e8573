import { colors, radii, shadows } from '@slatebook/design-tokens';
import { StyleSheet, View } from 'react-native';

import { ListRow, type ListRowProps } from './ListRow';

interface ToggleRowProps extends Omit<ListRowProps, 'title'> {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function ToggleRow({ label, description, value, onChange, ...props }: ToggleRowProps) {
  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      title={label}
      titleLineCount={0}
      subtitle={description}
      subtitleLineCount={0}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
      onPress={() => onChange(!value)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 46,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.controlOutline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.control,
  },
});
