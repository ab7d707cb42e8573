import type { TemplatePreview } from '@slatebook/contracts';
import { spacing } from '@slatebook/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SelectField, TextField } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { listPromptedVariables, MAX_VALUE_LENGTH, type TemplateInputs } from '../template-values';

interface TemplateInputFieldsProps {
  preview: TemplatePreview;
  inputs: TemplateInputs;
  onChange(inputs: TemplateInputs): void;
}

/** Asks which project or appointment is meant, and for each value that no record has. */
export function TemplateInputFields({ preview, inputs, onChange }: TemplateInputFieldsProps) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();
  const { projectChoices, appointmentChoices } = preview;
  const promptedNames = listPromptedVariables(preview);
  if (projectChoices.length + appointmentChoices.length + promptedNames.length === 0) return null;

  return (
    <View style={styles.fields}>
      {projectChoices.length > 0 && (
        <SelectField
          label={t('conversations.picker.project')}
          options={projectChoices.map(({ id, title, shootDate }) => ({
            value: id,
            label: title,
            description: shootDate ? formatDate(shootDate, 'medium') : undefined,
          }))}
          value={preview.projectId}
          onChange={(projectId) => onChange({ ...inputs, projectId })}
        />
      )}
      {appointmentChoices.length > 0 && (
        <SelectField
          label={t('conversations.picker.appointment')}
          options={appointmentChoices.map(({ id, serviceName, startUtc, timezone }) => ({
            value: id,
            label: serviceName,
            description: formatDateTime(startUtc, timezone),
          }))}
          value={preview.appointmentId}
          onChange={(appointmentId) => onChange({ ...inputs, appointmentId })}
        />
      )}
      {promptedNames.map((name) => (
        <TextField
          key={name}
          label={t(`templates.variables.${name}`)}
          placeholder={t('conversations.picker.valuePlaceholder')}
          enterKeyHint="done"
          maxLength={MAX_VALUE_LENGTH}
          value={inputs.values[name] ?? ''}
          onChangeText={(text) =>
            onChange({ ...inputs, values: { ...inputs.values, [name]: text } })
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, marginTop: spacing.sm },
});
