import { colors, sizes, spacing } from '@slatebook/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { fieldStyles, Icon, IconButton, MAX_FONT_SCALE } from '../../../components';
import { useIsOnline } from '../../../stores/connection-store';

const MAX_TEXT_LENGTH = 200;

interface DeliverableInputProps extends TextInputProps {
  icon: LucideIcon;
  label: string;
  value: string;
  isSaving?: boolean;
  onSubmit(): void;
}

/** A checklist row that takes text. */
export function DeliverableInput({
  icon,
  label,
  isSaving,
  onSubmit,
  ...inputProps
}: DeliverableInputProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <View style={styles.row}>
      <Icon icon={icon} size={22} color={colors.primary} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textCaption}
        readOnly={!isOnline}
        enterKeyHint="done"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        maxLength={MAX_TEXT_LENGTH}
        onSubmitEditing={onSubmit}
        style={fieldStyles.input}
        {...inputProps}
      />
      {isSaving && (
        <ActivityIndicator aria-hidden color={colors.textCaption} style={styles.spinner} />
      )}
      {!isSaving && inputProps.value.trim() !== '' && (
        <IconButton
          icon={Check}
          label={t('projects.deliverables.save')}
          variant="plain"
          requiresNetwork
          onPress={onSubmit}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.field,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  spinner: { width: sizes.touchTarget },
});
