import { colors, radii, sizes, spacing, tones, typography } from '@slatebook/design-tokens';
import { useContext, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '../AppText';
import { ReportInvalidFieldContext } from '../layout/FormScrollView';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

/** The label, hint and error around any control. */
export function Field({
  label,
  hint,
  error,
  containerStyle,
  children,
}: FieldProps & { children: ReactNode }) {
  const viewRef = useRef<View>(null);
  const reportInvalidField = useContext(ReportInvalidFieldContext);
  useEffect(() => {
    if (error) reportInvalidField(viewRef.current);
  }, [error, reportInvalidField]);

  return (
    <View ref={viewRef} collapsable={false} style={[styles.field, containerStyle]}>
      <AppText variant="caption">{label}</AppText>
      {children}
      {error ? (
        <AppText role="alert" aria-live="polite" variant="secondary" color={tones.red.text}>
          {error}
        </AppText>
      ) : null}
      {hint && !error ? <AppText variant="secondary">{hint}</AppText> : null}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.field,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: tones.red.text, boxShadow: 'none' },
  // No lineHeight: iOS misplaces single-line input text that has one.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
});

const styles = StyleSheet.create({
  field: { gap: 6 },
});
