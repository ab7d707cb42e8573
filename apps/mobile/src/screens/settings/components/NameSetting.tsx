import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField, TextPromptSheet } from '../../../components';
import { MAX_NAME_LENGTH } from '../../auth/account-limits';

interface NameSettingProps {
  label: string;
  hint?: string;
  value: string;
  disabled: boolean;
  onSave(name: string): Promise<unknown>;
}

/** Shows a name, and edits it in a sheet. */
export function NameSetting({ value, onSave, ...fieldProps }: NameSettingProps) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <PickerField
        valueText={value}
        icon={fieldProps.disabled ? undefined : Pencil}
        onPress={() => setIsEditing(true)}
        {...fieldProps}
      />
      <TextPromptSheet
        title={t('common.actions.rename')}
        label={fieldProps.label}
        submitLabel={t('common.actions.save')}
        maxLength={MAX_NAME_LENGTH}
        initialValue={value}
        isVisible={isEditing}
        onSubmit={onSave}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
