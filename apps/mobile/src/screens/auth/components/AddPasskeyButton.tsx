import { useTranslation } from 'react-i18next';

import { useRegisterPasskey } from '../../../api/passkeys-api';
import { Button, type ButtonProps } from '../../../components';
import { dismissPasskeyOffer } from '../../../stores/passkey-offer-store';
import { showToast } from '../../../stores/toast-store';

type AddPasskeyButtonProps = Pick<ButtonProps, 'size' | 'icon'>;

export function AddPasskeyButton(props: AddPasskeyButtonProps) {
  const { t } = useTranslation();
  const registerPasskey = useRegisterPasskey();

  function addPasskey(): void {
    registerPasskey.mutate(undefined, {
      onSuccess: (passkey) => {
        if (!passkey) return;
        dismissPasskeyOffer();
        showToast({ message: t('auth.passkeys.added') });
      },
    });
  }

  return (
    <Button
      label={t('auth.passkeys.add')}
      isLoading={registerPasskey.isPending}
      requiresNetwork
      onPress={addPasskey}
      {...props}
    />
  );
}
