import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useActiveMembers } from '../../../api/members-api';
import { Avatar, FormTextField, SelectField } from '../../../components';
import { useAccess } from '../../../hooks/useMembership';
import { MAX_NAME_LENGTH, type FunnelFormValues } from '../funnel-form';

/** The `defaultOwnerId` option that the API represents as null. */
const NO_OWNER_OPTION = 'no-owner';

interface FunnelFieldsProps {
  control: Control<FunnelFormValues>;
}

export function FunnelFields({ control }: FunnelFieldsProps) {
  const { t } = useTranslation();
  const canChooseOwner = useAccess('contacts.all');
  const ownerOptions = useActiveMembers().map(({ id, name }) => ({
    value: id,
    label: name,
    leading: <Avatar name={name} />,
  }));

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('funnels.editor.name')}
        placeholder={t('funnels.editor.namePlaceholder')}
        enterKeyHint="done"
        maxLength={MAX_NAME_LENGTH}
      />
      {canChooseOwner && (
        <Controller
          control={control}
          name="defaultOwnerId"
          render={({ field, fieldState }) => (
            <SelectField
              label={t('funnels.editor.owner')}
              hint={t('funnels.editor.ownerHint')}
              error={fieldState.error?.message}
              options={[
                ...ownerOptions,
                { value: NO_OWNER_OPTION, label: t('funnels.editor.noOwner') },
              ]}
              value={field.value ?? NO_OWNER_OPTION}
              onChange={(value) => field.onChange(value === NO_OWNER_OPTION ? null : value)}
            />
          )}
        />
      )}
    </>
  );
}
