import type { Appointment } from '@slatebook/contracts';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useProjects } from '../../../api/projects-api';
import { FormTextField, SelectField } from '../../../components';
import { useAccess } from '../../../hooks/useMembership';
import type { AppointmentForm } from './appointment-form';

interface DetailFieldsProps {
  form: AppointmentForm;
  appointment: Appointment | undefined;
}

/** Shown only when the contact has a project that the member can see. */
function ProjectField({ form }: Pick<DetailFieldsProps, 'form'>) {
  const { t } = useTranslation();
  const contactId = useWatch({ control: form.control, name: 'contactId' });
  const { field, fieldState } = useController({ control: form.control, name: 'projectId' });
  const enabled = useAccess('projects') && contactId !== '';
  const { data: projects = [] } = useProjects({ contactId }, { enabled });
  if (projects.length === 0 && !fieldState.error) return null;
  return (
    <SelectField
      label={t('calendar.editor.project')}
      placeholder={t('calendar.editor.noProject')}
      error={fieldState.error?.message}
      options={projects.map(({ id, title }) => ({ value: id, label: title }))}
      value={field.value}
      onChange={field.onChange}
      onClear={() => field.onChange(null)}
    />
  );
}

export function DetailFields({ form, appointment }: DetailFieldsProps) {
  const { t } = useTranslation();
  const hasHiddenProject = Boolean(appointment?.projectId) && !appointment?.projectTitle;
  return (
    <>
      <FormTextField
        control={form.control}
        name="address"
        label={t('calendar.editor.address')}
        placeholder={t('calendar.editor.addressPlaceholder')}
        autoCapitalize="words"
        textContentType="fullStreetAddress"
        enterKeyHint="done"
        maxLength={300}
      />
      {!hasHiddenProject && <ProjectField form={form} />}
      <FormTextField
        control={form.control}
        name="notes"
        label={t('calendar.editor.notes')}
        placeholder={t('calendar.editor.notesPlaceholder')}
        multiline
        maxLength={10_000}
      />
    </>
  );
}
