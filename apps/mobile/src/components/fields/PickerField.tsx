import { colors, spacing } from '@slatebook/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { Field, fieldStyles, type FieldProps } from './Field';

export interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  placeholder?: string;
  /** Replaces the chevron. */
  icon?: LucideIcon;
  disabled?: boolean;
  /** Marks the field when its error is shown elsewhere. */
  isInvalid?: boolean;
  onPress(): void;
  /** Adds a clear button while there is a value. */
  onClear?(): void;
}

/** Looks like a text field and opens a picker. Its accessible name is "label: value". */
export function PickerField({
  valueText,
  placeholder,
  icon,
  disabled,
  isInvalid,
  onPress,
  onClear,
  ...fieldProps
}: PickerFieldProps) {
  const { t } = useTranslation();
  const { label, error } = fieldProps;
  const text = valueText || (placeholder ?? t('common.choose'));
  const isClearable = Boolean(onClear && valueText && !disabled);
  const textColor = disabled ? colors.textSecondary : colors.text;
  const color = valueText ? textColor : colors.textCaption;
  return (
    <Field {...fieldProps}>
      <View
        style={[
          fieldStyles.box,
          styles.box,
          Boolean(error || isInvalid) && fieldStyles.invalid,
          disabled && styles.disabledBox,
        ]}
      >
        <Touchable
          aria-label={`${label}: ${text}`}
          disabled={disabled}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          style={[
            styles.button,
            isClearable && styles.clearable,
            disabled && styles.disabledButton,
          ]}
        >
          {icon && <Icon icon={icon} size={18} color={color} />}
          <AppText color={color} numberOfLines={2} style={styles.value}>
            {text}
          </AppText>
          {!icon && !isClearable && !disabled && (
            <Icon icon={ChevronDown} size={18} color={colors.textCaption} />
          )}
        </Touchable>
        {isClearable && (
          <IconButton
            icon={X}
            label={t('common.actions.clearField', { label })}
            variant="plain"
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { gap: 0, paddingHorizontal: 0 },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  clearable: { paddingRight: 0 },
  disabledBox: { backgroundColor: colors.divider },
  // The value is still information, so it keeps its contrast.
  disabledButton: { opacity: 1 },
  value: { flex: 1 },
});
