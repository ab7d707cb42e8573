import { colors, radii, spacing } from '@slatebook/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Field, fieldStyles, IconTile, Touchable } from '../../../components';
import { CALL_OUTCOMES, OUTCOME_APPEARANCES, type CallOutcome } from '../call-outcomes';

interface OutcomeFieldProps {
  value: CallOutcome | undefined;
  error?: string;
  onChange(outcome: CallOutcome): void;
}

export function OutcomeField({ value, error, onChange }: OutcomeFieldProps) {
  const { t } = useTranslation();
  const label = t('calls.sheet.outcome');
  return (
    <Field label={label} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {CALL_OUTCOMES.map((outcome) => (
          <Touchable
            key={outcome}
            role="radio"
            aria-checked={outcome === value}
            onPress={() => onChange(outcome)}
            style={[styles.option, outcome === value && [fieldStyles.focused, styles.selected]]}
          >
            <IconTile {...OUTCOME_APPEARANCES[outcome]} />
            <AppText variant="secondaryStrong" isCentered>
              {t(`calls.outcome.${outcome}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.surfaceSelected },
});
