import { zodResolver } from '@hookform/resolvers/zod';
import type { Resource } from '@slatebook/contracts';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/mini';

import { useResources, useSaveResource } from '../../../api/services-api';
import { Chip, ChipGroup, EditorScreen, Field, FormTextField } from '../../../components';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../../navigation/route-types';
import { showToast } from '../../../stores/toast-store';
import { applyServerErrors, pickChangedFields } from '../../../utils/forms';
import { requiredTextSchema } from '../../../utils/schemas';
import { RESOURCE_ICONS } from '../appearance';
import { CatalogItemLoader } from './CatalogItemLoader';

const RESOURCE_KINDS = ['room', 'camera', 'drone', 'other'] as const;
const resourceSchema = z.object({ name: requiredTextSchema, kind: z.enum(RESOURCE_KINDS) });

interface ResourceEditorProps {
  title: string;
  resource: Resource | undefined;
}

function ResourceEditor({ title, resource }: ResourceEditorProps) {
  const { t } = useTranslation();
  const [initialValues] = useState({ name: resource?.name ?? '', kind: resource?.kind ?? 'room' });
  const form = useForm({ resolver: zodResolver(resourceSchema), defaultValues: initialValues });
  const { field: kindField } = useController({ control: form.control, name: 'kind' });
  const closeEditor = useDiscardGuard(form.formState.isDirty);
  const saveResource = useSaveResource(resource?.id);
  const submitForm = form.handleSubmit((values) =>
    saveResource.mutate(resource ? pickChangedFields(initialValues, values) : values, {
      onSuccess: ({ name }) => {
        closeEditor();
        showToast({ message: t('services.saved', { name }) });
      },
      onError: (error) => applyServerErrors(form, error),
    }),
  );

  return (
    <EditorScreen
      title={title}
      errorMessage={form.formState.errors.root?.message}
      submit={{
        label: t('services.resources.submit'),
        isLoading: saveResource.isPending,
        onPress: () => submitForm(),
      }}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('services.name')}
        placeholder={t('services.resources.namePlaceholder')}
        autoCapitalize="words"
        enterKeyHint="done"
        maxLength={100}
      />
      <Field label={t('services.resources.kind')}>
        <ChipGroup>
          {RESOURCE_KINDS.map((kind) => (
            <Chip
              key={kind}
              role="radio"
              icon={RESOURCE_ICONS[kind]}
              label={t(`services.kind.${kind}`)}
              isSelected={kind === kindField.value}
              onPress={() => kindField.onChange(kind)}
            />
          ))}
        </ChipGroup>
      </Field>
    </EditorScreen>
  );
}

export function ResourceEditorScreen({ route }: ScreenProps<'ResourceEditor'>) {
  const { t } = useTranslation();
  const id = route.params?.resourceId;
  const title = t(id ? 'services.resources.editTitle' : 'services.resources.newTitle');
  return (
    <CatalogItemLoader title={title} query={useResources()} id={id}>
      {(resource) => <ResourceEditor title={title} resource={resource} />}
    </CatalogItemLoader>
  );
}
