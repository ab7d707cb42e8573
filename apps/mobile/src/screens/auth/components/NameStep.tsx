import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/mini';

import { useRenameUser } from '../../../api/account-api';
import { Button, FormTextField } from '../../../components';
import { applyServerErrors } from '../../../utils/forms';
import { requiredTextSchema } from '../../../utils/schemas';
import { MAX_NAME_LENGTH } from '../account-limits';
import { EntryScreen, type OnboardingStepProps } from './EntryScreen';

const formSchema = z.object({ name: requiredTextSchema });

export function NameStep({ footer }: OnboardingStepProps) {
  const { t } = useTranslation();
  const renameUser = useRenameUser();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { name: '' } });
  const submitForm = form.handleSubmit(({ name }) =>
    renameUser.mutate(name, { onError: (error) => applyServerErrors(form, error) }),
  );

  return (
    <EntryScreen
      title={t('auth.name.title')}
      subtitle={t('auth.name.subtitle')}
      errorMessage={form.formState.errors.root?.message}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('auth.name.label')}
        autoCapitalize="words"
        autoComplete="name"
        autoFocus
        enterKeyHint="next"
        maxLength={MAX_NAME_LENGTH}
        onSubmitEditing={() => submitForm()}
      />
      <Button
        label={t('common.actions.continue')}
        isLoading={renameUser.isPending}
        requiresNetwork
        onPress={() => submitForm()}
      />
      {footer}
    </EntryScreen>
  );
}
