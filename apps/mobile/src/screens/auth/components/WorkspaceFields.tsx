import type { RegionalOptions } from '@slatebook/contracts';
import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, SelectField } from '../../../components';
import { MAX_NAME_LENGTH } from '../account-limits';
import { buildCurrencyOptions, buildTimezoneOptions } from '../regional-options';
import type { WorkspaceFormValues } from '../workspace-form';

interface WorkspaceFieldsProps {
  control: Control<WorkspaceFormValues>;
  options: RegionalOptions;
}

export function WorkspaceFields({ control, options }: WorkspaceFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('auth.workspace.name')}
        autoCapitalize="words"
        autoComplete="organization"
        enterKeyHint="done"
        maxLength={MAX_NAME_LENGTH}
      />
      <Controller
        control={control}
        name="timezone"
        render={({ field, fieldState }) => (
          <SelectField
            label={t('auth.workspace.timezone')}
            options={buildTimezoneOptions(options, field.value)}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="currency"
        render={({ field, fieldState }) => (
          <SelectField
            label={t('auth.workspace.currency')}
            hint={t('auth.workspace.currencyHint')}
            options={buildCurrencyOptions(options)}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}
