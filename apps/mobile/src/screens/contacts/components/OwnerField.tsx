import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../../components';
import type { ContactFormValues } from '../contact-values';
import { useOwnerOptions } from '../useOwnerOptions';

interface OwnerFieldProps {
  control: Control<ContactFormValues>;
}

export function OwnerField({ control }: OwnerFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'ownerId' });
  return (
    <SelectField
      label={t('contacts.editor.owner')}
      placeholder={t('contacts.editor.noOwner')}
      error={fieldState.error?.message}
      options={useOwnerOptions()}
      value={field.value}
      onChange={field.onChange}
      onClear={() => field.onChange(null)}
    />
  );
}
