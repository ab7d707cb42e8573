import { zodResolver } from '@hookform/resolvers/zod';
import type { Service } from '@slatebook/contracts';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useResources, useSaveService, useServices } from '../../../api/services-api';
import {
  AppText,
  EditorScreen,
  FieldRow,
  FormTextField,
  MultiChoiceField,
  SelectField,
  ToneDot,
} from '../../../components';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { navigationRef } from '../../../navigation/navigation-actions';
import type { ScreenProps } from '../../../navigation/route-types';
import { showToast } from '../../../stores/toast-store';
import { applyServerErrors, pickChangedFields } from '../../../utils/forms';
import { SERVICE_TONES } from '../appearance';
import { CatalogItemLoader } from './CatalogItemLoader';
import { buildServiceRequest, getServiceFormValues, serviceSchema } from './service-form';

interface ServiceEditorProps {
  title: string;
  service: Service | undefined;
  isForBooking: boolean | undefined;
}

function ServiceEditor({ title, service, isForBooking }: ServiceEditorProps) {
  const { t } = useTranslation();
  const [initialValues] = useState(() => getServiceFormValues(service));
  const form = useForm({ resolver: zodResolver(serviceSchema), defaultValues: initialValues });
  const { control } = form;
  const { errors, isDirty } = form.formState;
  const { field: resourceField } = useController({ control, name: 'resourceIds' });
  const { field: colorField } = useController({ control, name: 'colorIndex' });
  const closeEditor = useDiscardGuard(isDirty);
  const saveService = useSaveService(service?.id);
  const resourceOptions = (useResources().data ?? [])
    .filter(({ isArchived }) => !isArchived)
    .map(({ id, name }) => ({ value: id, label: name }));
  const numberProps = {
    control,
    inputMode: 'numeric',
    maxLength: 4,
    selectTextOnFocus: true,
  } as const;

  function finishEditing({ id, name }: Service): void {
    closeEditor();
    if (isForBooking)
      navigationRef.navigate('AppointmentEditor', { serviceId: id }, { merge: true });
    else showToast({ message: t('services.saved', { name }) });
  }

  const submitForm = form.handleSubmit((values) => {
    const request = buildServiceRequest(values);
    saveService.mutate(
      service ? pickChangedFields(buildServiceRequest(initialValues), request) : request,
      { onSuccess: finishEditing, onError: (error) => applyServerErrors(form, error) },
    );
  });

  return (
    <EditorScreen
      title={title}
      errorMessage={errors.root?.message}
      submit={{
        label: t('services.services.submit'),
        isLoading: saveService.isPending,
        onPress: () => submitForm(),
      }}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('services.name')}
        placeholder={t('services.services.namePlaceholder')}
        enterKeyHint="done"
        maxLength={100}
      />
      <FieldRow minFieldWidth={120}>
        <FormTextField name="hours" label={t('services.services.hours')} {...numberProps} />
        <FormTextField name="minutes" label={t('services.services.minutes')} {...numberProps} />
      </FieldRow>
      <FieldRow minFieldWidth={200}>
        <FormTextField
          name="bufferMin"
          label={t('services.services.buffer')}
          hint={t('services.services.bufferHint')}
          {...numberProps}
        />
        <FormTextField
          name="requiredMembers"
          label={t('services.services.requiredMembers')}
          {...numberProps}
        />
      </FieldRow>
      {resourceOptions.length > 0 && (
        <MultiChoiceField
          label={t('services.services.resources')}
          error={errors.resourceIds?.message}
          options={resourceOptions}
          values={resourceField.value}
          onChange={resourceField.onChange}
        />
      )}
      <SelectField
        label={t('services.services.color')}
        placeholder={t('services.services.automaticColor')}
        options={SERVICE_TONES.map((tone, index) => ({
          value: String(index),
          label: t(`services.colors.${tone}`),
          leading: <ToneDot tone={tone} />,
        }))}
        value={colorField.value}
        onChange={colorField.onChange}
      />
      {service?.isInUse && <AppText variant="secondary">{t('services.services.editHint')}</AppText>}
    </EditorScreen>
  );
}

export function ServiceEditorScreen({ route }: ScreenProps<'ServiceEditor'>) {
  const { t } = useTranslation();
  const { serviceId, isForBooking } = route.params ?? {};
  const title = t(serviceId ? 'services.services.editTitle' : 'services.services.newTitle');
  return (
    <CatalogItemLoader title={title} query={useServices()} id={serviceId}>
      {(service) => <ServiceEditor title={title} service={service} isForBooking={isForBooking} />}
    </CatalogItemLoader>
  );
}
