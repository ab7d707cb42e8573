import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { i18n } from '../i18n';
import { requestConfirmation } from '../stores/confirmation-store';

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('common.discard.title'),
    message: i18n.t('common.discard.message'),
    confirmLabel: i18n.t('common.discard.confirm'),
    cancelLabel: i18n.t('common.discard.cancel'),
    isDestructive: true,
  });
}

/** Asks before the screen closes with unsaved input. Returns a function that closes unasked. */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isSavedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isSavedRef.current = true;
    navigation.goBack();
  };
}
