import type { TemplatePreview } from '@slatebook/contracts';
import { useTranslation } from 'react-i18next';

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
  return (
    <>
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
      {listPromptedVariables(preview).map((name) => (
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
    </>
  );
}
