import { zodResolver } from '@hookform/resolvers/zod';
import type { RegionalOptions } from '@slatebook/contracts';
import { useForm } from 'react-hook-form';
import { z } from 'zod/mini';

import { useCreateWorkspace } from '../../api/account-api';
import type { ButtonProps } from '../../components';
import { i18n } from '../../i18n';
import { usePlatformServices } from '../../services/platform-services';
import { applyServerErrors } from '../../utils/forms';
import { requiredTextSchema } from '../../utils/schemas';

const formSchema = z.object({
  name: requiredTextSchema,
  timezone: requiredTextSchema,
  currency: requiredTextSchema,
});

export type WorkspaceFormValues = z.infer<typeof formSchema>;

/** The form that creates and opens a workspace, with defaults from the device. */
export function useWorkspaceForm(options: RegionalOptions) {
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
  const submitProps: ButtonProps = {
    label: i18n.t('auth.workspace.submit'),
    isLoading: createWorkspace.isPending,
    requiresNetwork: true,
    onPress: () => submitForm(),
  };
  return { form, submitProps, errorMessage: form.formState.errors.root?.message };
}
