import { zodResolver } from '@hookform/resolvers/zod';
import type { CustomField } from '@slatebook/contracts';
import { useState } from 'react';
import { Controller, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCustomFields, useSaveCustomField } from '../../api/custom-fields-api';
import {
  CardSkeleton,
  EditorScreen,
  FormTextField,
  IconTile,
  QueryView,
  RowGroup,
  SelectField,
  ToggleRow,
  UnavailableState,
} from '../../components';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/route-types';
import { showToast } from '../../stores/toast-store';
import { applyServerErrors } from '../../utils/forms';
import { OptionFields } from './components/OptionFields';
import {
  buildFieldRequest,
  createFieldSchema,
  getFieldFormValues,
  listRemovedOptions,
} from './field-form';
import { FIELD_KINDS, KIND_APPEARANCES } from './field-kinds';
import { useConfirmRemoval } from './useConfirmRemoval';

interface CustomFieldEditorProps {
  field?: CustomField;
  otherLabels: string[];
}

function CustomFieldEditor({ field, otherLabels }: CustomFieldEditorProps) {
  const { t } = useTranslation();
  const [initialField] = useState(field);
  const form = useForm({
    resolver: zodResolver(createFieldSchema(otherLabels)),
    defaultValues: getFieldFormValues(initialField),
  });
  const { control, formState } = form;
  const { field: kindField } = useController({ control, name: 'kind' });
  const closeEditor = useDiscardGuard(formState.isDirty);
  const saveField = useSaveCustomField(field?.id);
  const confirmRemoval = useConfirmRemoval();

  const submitForm = form.handleSubmit(async (values) => {
    const request = buildFieldRequest(values, initialField);
    // Compared with the current field, which has any option that a teammate added meanwhile.
    const removedOptions = field ? listRemovedOptions(field, request) : [];
    if (field && removedOptions.length > 0 && !(await confirmRemoval(field, removedOptions)))
      return;
    saveField.mutate(request, {
      onSuccess: ({ label }) => {
        closeEditor();
        showToast({ message: t('customFields.editor.saved', { label }) });
      },
      onError: (error) => applyServerErrors(form, error),
    });
  });

  return (
    <EditorScreen
      title={t(field ? 'customFields.editor.editTitle' : 'customFields.editor.newTitle')}
      errorMessage={formState.errors.root?.message}
      submit={{
        label: t('customFields.editor.submit'),
        isLoading: formState.isSubmitting || saveField.isPending,
        onPress: () => submitForm(),
      }}
    >
      <FormTextField
        control={control}
        name="label"
        label={t('customFields.editor.label')}
        placeholder={t('customFields.editor.labelPlaceholder')}
        maxLength={60}
      />
      <SelectField
        label={t('customFields.editor.kind')}
        hint={t('customFields.editor.kindFixed')}
        disabled={Boolean(field)}
        options={FIELD_KINDS.map((kind) => ({
          value: kind,
          label: t(`customFields.kind.${kind}`),
          description: t(`customFields.kindDescription.${kind}`),
          leading: <IconTile {...KIND_APPEARANCES[kind]} />,
        }))}
        value={kindField.value}
        onChange={kindField.onChange}
      />
      <RowGroup>
        <Controller
          control={control}
          name="required"
          render={({ field: { value, onChange } }) => (
            <ToggleRow
              label={t('customFields.required')}
              description={t('customFields.editor.requiredDescription')}
              value={value}
              onChange={onChange}
            />
          )}
        />
      </RowGroup>
      {kindField.value === 'select' && <OptionFields control={control} />}
    </EditorScreen>
  );
}

export function CustomFieldEditorScreen({ route }: ScreenProps<'CustomFieldEditor'>) {
  const { t } = useTranslation();
  const fieldId = route.params?.fieldId;
  const query = useCustomFields();
  const fields = query.data ?? [];
  const field = fields.find(({ id }) => id === fieldId);
  const otherLabels = fields.filter((other) => other !== field).map(({ label }) => label);
  if (!fieldId || field) return <CustomFieldEditor field={field} otherLabels={otherLabels} />;
  return (
    <EditorScreen title={t('customFields.editor.editTitle')}>
      <QueryView query={query} skeleton={<CardSkeleton />}>
        {() => <UnavailableState reason="missing" />}
      </QueryView>
    </EditorScreen>
  );
}
