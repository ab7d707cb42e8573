import { zodResolver } from '@hookform/resolvers/zod';
import type { RegionalOptions } from '@slatebook/contracts';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/mini';

import { signOut, useCreateWorkspace, useRegionalOptions } from '../../../api/account-api';
import {
  Button,
  CardSkeleton,
  FormTextField,
  Notice,
  QueryView,
  SelectField,
} from '../../../components';
import { usePlatformServices } from '../../../services/platform-services';
import { applyServerErrors } from '../../../utils/forms';
import { requiredTextSchema } from '../../../utils/schemas';
import { buildCurrencyOptions, buildTimezoneOptions } from '../regional-options';
import { EntryScreen } from './EntryScreen';

const formSchema = z.object({
  name: requiredTextSchema,
  timezone: requiredTextSchema,
  currency: requiredTextSchema,
});

interface WorkspaceFormProps {
  options: RegionalOptions;
}

function WorkspaceForm({ options }: WorkspaceFormProps) {
  const { t } = useTranslation();
  const { device } = usePlatformServices();
  const createWorkspace = useCreateWorkspace();
  const currency = options.currencies.find(({ code }) => code === device.getCurrency())?.code;
  const phoneRegion = options.phoneRegions.find(({ code }) => code === device.getRegion())?.code;
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '', timezone: device.getTimezone(), currency: currency ?? '' },
  });
  const submitForm = form.handleSubmit((values) =>
    createWorkspace.mutate(
      { ...values, phoneRegion },
      { onError: (error) => applyServerErrors(form, error) },
    ),
  );
  const errorMessage = form.formState.errors.root?.message;

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('auth.workspace.name')}
        autoCapitalize="words"
        autoComplete="organization"
        enterKeyHint="done"
        maxLength={100}
      />
      <Controller
        control={form.control}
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
        control={form.control}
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
      {errorMessage ? <Notice tone="red" message={errorMessage} /> : null}
      <Button
        label={t('auth.workspace.submit')}
        isLoading={createWorkspace.isPending}
        requiresNetwork
        onPress={() => submitForm()}
      />
    </>
  );
}

export function CreateWorkspaceStep() {
  const { t } = useTranslation();
  return (
    <EntryScreen title={t('auth.workspace.title')} subtitle={t('auth.workspace.subtitle')}>
      <QueryView query={useRegionalOptions()} skeleton={<CardSkeleton lineCount={6} />}>
        {(options) => <WorkspaceForm options={options} />}
      </QueryView>
      <Button label={t('auth.signOut')} variant="plain" onPress={signOut} />
    </EntryScreen>
  );
}
