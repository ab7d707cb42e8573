import { fonts } from '@slatebook/design-tokens';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRequestCode, useVerifyCode } from '../../../api/account-api';
import { getErrorMessage } from '../../../api/error-messages';
import { Button, TextField } from '../../../components';
import { useIsOnline } from '../../../stores/connection-store';
import { showToast } from '../../../stores/toast-store';
import { useAndroidBack } from '../useAndroidBack';
import { EntryScreen } from './EntryScreen';

const CODE_LENGTH = 6;

interface CodeStepProps {
  email: string;
  onChangeEmail(): void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps) {
  const { t } = useTranslation();
  const verifyCode = useVerifyCode();
  const requestCode = useRequestCode();
  const isOnline = useIsOnline();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const showError = (error: unknown) => setErrorMessage(getErrorMessage(error));
  useAndroidBack(onChangeEmail);

  function submitCode(digits: string): void {
    if (digits.length < CODE_LENGTH) return setErrorMessage(t('auth.errors.code_incomplete'));
    verifyCode.mutate({ email, code: digits }, { onError: showError });
  }

  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    setErrorMessage(undefined);
    if (isOnline && digits.length === CODE_LENGTH && digits !== code) submitCode(digits);
  }

  function resendCode(): void {
    changeCode('');
    requestCode.mutate(
      { email },
      { onSuccess: () => showToast({ message: t('auth.code.resent') }), onError: showError },
    );
  }

  return (
    <EntryScreen title={t('auth.code.title')} subtitle={t('auth.code.subtitle', { email })}>
      <TextField
        label={t('auth.code.label')}
        value={code}
        error={errorMessage}
        autoComplete="one-time-code"
        autoFocus
        inputMode="numeric"
        onChangeText={changeCode}
        style={styles.code}
      />
      <Button
        label={t('auth.code.submit')}
        isLoading={verifyCode.isPending}
        requiresNetwork
        onPress={() => submitCode(code)}
      />
      <Button
        label={t('auth.code.resend')}
        variant="secondary"
        isLoading={requestCode.isPending}
        requiresNetwork
        onPress={resendCode}
      />
      <Button label={t('auth.code.changeEmail')} variant="plain" onPress={onChangeEmail} />
    </EntryScreen>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.semibold, fontSize: 24, letterSpacing: 10, textAlign: 'center' },
});
