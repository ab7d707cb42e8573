import type { CustomField } from '@slatebook/contracts';
import { useCallback } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { DateField, SelectField, TextField } from '../../../components';
import { VideoUploadField } from '../../media/VideoUploadField';
import { MAX_CUSTOM_TEXT_LENGTH } from '../contact-limits';
import type { ContactFormValues } from '../contact-values';

// The iOS decimal pad has no minus sign.
const NUMBER_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface SharedProps {
  control: Control<ContactFormValues>;
  onUploadingChange(fieldId: string, isUploading: boolean): void;
}

interface CustomValueFieldProps extends SharedProps {
  definition: CustomField;
}

function CustomValueField({ control, definition, onUploadingChange }: CustomValueFieldProps) {
  const { t } = useTranslation();
  const { id, kind, label, required } = definition;
  const { field, fieldState } = useController({ control, name: `customValues.${id}` });
  const reportUploading = useCallback(
    (isUploading: boolean) => onUploadingChange(id, isUploading),
    [id, onUploadingChange],
  );
  const value = field.value ?? '';
  const fieldProps = {
    label: required ? t('contacts.editor.requiredLabel', { label }) : label,
    error: fieldState.error?.message,
  };
  const pickerProps = {
    ...fieldProps,
    value: value || null,
    onChange: field.onChange,
    onClear: () => field.onChange(''),
  };

  switch (kind) {
    case 'date':
      return <DateField {...pickerProps} />;
    case 'select':
      return (
        <SelectField
          options={definition.options.map((option) => ({ value: option, label: option }))}
          {...pickerProps}
        />
      );
    case 'video':
      return (
        <VideoUploadField
          assetId={value || null}
          onChange={(assetId) => field.onChange(assetId ?? '')}
          onBusyChange={reportUploading}
          {...fieldProps}
        />
      );
    case 'number':
    case 'text':
      return (
        <TextField
          ref={field.ref}
          value={value}
          keyboardType={kind === 'number' ? NUMBER_KEYBOARD_TYPE : 'default'}
          maxLength={kind === 'number' ? 30 : MAX_CUSTOM_TEXT_LENGTH}
          onChangeText={field.onChange}
          {...fieldProps}
        />
      );
  }
}

interface CustomValueFieldsProps extends SharedProps {
  fields: CustomField[];
}

export function CustomValueFields({ fields, ...props }: CustomValueFieldsProps) {
  return fields.map((field) => <CustomValueField key={field.id} definition={field} {...props} />);
}
