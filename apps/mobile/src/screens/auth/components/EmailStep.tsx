import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/mini';

import { useRequestCode } from '../../../api/account-api';
import { useSignInWithPasskey } from '../../../api/passkeys-api';
import { AppText, Button, EMAIL_INPUT_PROPS, FormTextField } from '../../../components';
import { usePlatformServices } from '../../../services/platform-services';
import { applyServerErrors } from '../../../utils/forms';
import { emailSchema } from '../../../utils/schemas';
import { EntryScreen } from './EntryScreen';

const formSchema = z.object({ email: emailSchema });

interface EmailStepProps {
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps) {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const signInWithPasskey = useSignInWithPasskey();
  const { passkeys } = usePlatformServices();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail },
  });
  const submitForm = form.handleSubmit((request) =>
    requestCode.mutate(request, {
      onSuccess: () => onCodeSent(request.email),
      onError: (error) => applyServerErrors(form, error),
    }),
  );

  function startPasskeySignIn(): void {
    form.clearErrors();
    signInWithPasskey.mutate(undefined, { onError: (error) => applyServerErrors(form, error) });
  }

  return (
    <EntryScreen
      title={t('auth.signIn.title')}
      subtitle={t('auth.signIn.subtitle')}
      errorMessage={form.formState.errors.root?.message}
    >
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t('auth.signIn.email')}
        placeholder={t('auth.signIn.emailPlaceholder')}
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      <Button
        label={t('auth.signIn.submit')}
        isLoading={requestCode.isPending}
        requiresNetwork
        onPress={() => submitForm()}
      />
      {passkeys.isSupported() && (
        <Button
          label={t('auth.signIn.passkey')}
          icon={KeyRound}
          variant="secondary"
          isLoading={signInWithPasskey.isPending}
          requiresNetwork
          onPress={startPasskeySignIn}
        />
      )}
      <AppText variant="secondary" isCentered>
        {t('auth.signIn.newUser')}
      </AppText>
    </EntryScreen>
  );
}
