import { spacing } from '@slatebook/design-tokens';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, FormTextField, IconButton, Section } from '../../../components';
import { useFontScale } from '../../../hooks/useFontScale';
import { EMPTY_OPTION, MAX_OPTION_COUNT, type FieldFormValues } from '../field-form';

interface OptionFieldsProps {
  control: Control<FieldFormValues>;
}

export function OptionFields({ control }: OptionFieldsProps) {
  const { t } = useTranslation();
  const { fields: rows, append, remove } = useFieldArray({ control, name: 'optionRows' });
  // Offsets the button by the field's label, whose height follows the font scale.
  const marginTop = spacing.xl * useFontScale();
  return (
    <Section title={t('customFields.editor.options')}>
      {rows.map((row, index) => (
        <View key={row.id} style={styles.row}>
          <FormTextField
            control={control}
            name={`optionRows.${index}.name`}
            label={t('customFields.editor.option', { number: index + 1 })}
            maxLength={100}
            containerStyle={styles.input}
          />
          {rows.length > 1 && (
            <IconButton
              icon={X}
              label={t('customFields.editor.removeOption', { number: index + 1 })}
              variant="plain"
              onPress={() => remove(index)}
              style={{ marginTop }}
            />
          )}
        </View>
      ))}
      {rows.length < MAX_OPTION_COUNT && (
        <Button
          label={t('customFields.editor.addOption')}
          icon={Plus}
          variant="secondary"
          size="header"
          onPress={() => append(EMPTY_OPTION)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  input: { flex: 1 },
});
