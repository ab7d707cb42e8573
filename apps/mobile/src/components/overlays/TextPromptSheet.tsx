import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/error-messages';
import { confirmDiscard } from '../../hooks/useDiscardGuard';
import { Button } from '../Button';
import { TextField } from '../fields/TextField';
import { Sheet } from './Sheet';

interface TextPromptSheetProps {
  title: string;
  label: string;
  submitLabel: string;
  maxLength: number;
  initialValue?: string;
  placeholder?: string;
  multiline?: boolean;
  isVisible: boolean;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSubmit(text: string): Promise<unknown>;
  onClose(): void;
}

/** Asks for one required piece of text, such as a new name. */
export function TextPromptSheet({
  title,
  submitLabel,
  initialValue = '',
  isVisible,
  onSubmit,
  onClose,
  ...fieldProps
}: TextPromptSheetProps) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState<string>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isSaving, setIsSaving] = useState(false);
  const text = typedText ?? initialValue;

  async function submitText(): Promise<void> {
    if (isSaving) return;
    if (!text.trim()) return setErrorMessage(t('common.errors.required'));
    setIsSaving(true);
    await onSubmit(text.trim()).then(onClose, (error) => setErrorMessage(getErrorMessage(error)));
    setIsSaving(false);
  }

  async function closeUnlessEdited(): Promise<void> {
    if (text === initialValue || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={title}
      isVisible={isVisible}
      onClose={closeUnlessEdited}
      onHidden={() => {
        setTypedText(undefined);
        setErrorMessage(undefined);
      }}
      footer={
        <Button label={submitLabel} isLoading={isSaving} requiresNetwork onPress={submitText} />
      }
    >
      <TextField
        autoFocus
        value={text}
        error={errorMessage}
        onChangeText={setTypedText}
        onSubmitEditing={fieldProps.multiline ? undefined : submitText}
        {...fieldProps}
      />
    </Sheet>
  );
}
