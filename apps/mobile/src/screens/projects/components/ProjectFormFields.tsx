import type { Project } from '@slatebook/contracts';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useActiveMembers } from '../../../api/members-api';
import {
  DateField,
  FieldRow,
  FormMoneyField,
  FormTextField,
  MultiChoiceField,
  SelectField,
} from '../../../components';
import { useAccess } from '../../../hooks/useMembership';
import { ContactPickerField } from '../../contacts/components/ContactPickerField';
import {
  MAX_NOTES_LENGTH,
  MAX_TITLE_LENGTH,
  type ProjectFields,
  type ProjectFormInput,
} from '../project-form';
import { getTypeOptions } from '../project-types';
import { getStatusOptions } from './StatusSheet';

type ProjectForm = UseFormReturn<ProjectFormInput, unknown, ProjectFields>;

function useFieldProps<Name extends keyof ProjectFormInput>({ control }: ProjectForm, name: Name) {
  const { field, fieldState } = useController({ control, name });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}

interface DateFieldsProps {
  form: ProjectForm;
}

function DateFields({ form }: DateFieldsProps) {
  const { t } = useTranslation();
  const shootDate = useFieldProps(form, 'shootDate');
  const dueDate = useFieldProps(form, 'dueDate');

  // The error is on the due date, whichever date causes it.
  function changeDate(field: typeof dueDate, value: string | null): void {
    field.onChange(value);
    void form.trigger('dueDate');
  }

  const getProps = (field: typeof dueDate) => ({
    ...field,
    placeholder: t('projects.details.notSet'),
    onChange: (value: string) => changeDate(field, value),
    onClear: () => changeDate(field, null),
  });

  return (
    <FieldRow minFieldWidth={200}>
      <DateField label={t('projects.editor.shootDate')} {...getProps(shootDate)} />
      <DateField
        label={t('projects.editor.dueDate')}
        suggestedValue={shootDate.value}
        {...getProps(dueDate)}
      />
    </FieldRow>
  );
}

interface ProjectFormFieldsProps extends DateFieldsProps {
  project: Project | undefined;
}

export function ProjectFormFields({ form, project }: ProjectFormFieldsProps) {
  const { t } = useTranslation();
  const { control } = form;
  const members = useActiveMembers();
  const assignees = useFieldProps(form, 'assigneeIds');
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('projects.editor.title')}
        enterKeyHint="done"
        maxLength={MAX_TITLE_LENGTH}
      />
      <ContactPickerField
        label={t('projects.editor.client')}
        knownContact={project && { id: project.contactId, fullName: project.contactName }}
        newContactType="client"
        disabled={!useAccess('contacts')}
        {...useFieldProps(form, 'contactId')}
      />
      <FieldRow>
        <SelectField
          label={t('projects.editor.type')}
          options={getTypeOptions()}
          {...useFieldProps(form, 'type')}
        />
        <SelectField
          label={t('projects.editor.status')}
          options={getStatusOptions()}
          {...useFieldProps(form, 'status')}
        />
      </FieldRow>
      <DateFields form={form} />
      <FormMoneyField control={control} name="valueMinor" label={t('projects.editor.value')} />
      <MultiChoiceField
        label={t('projects.editor.assignees')}
        options={members.map(({ id, name }) => ({ value: id, label: name }))}
        values={assignees.value}
        error={assignees.error}
        onChange={assignees.onChange}
      />
      <FormTextField
        control={control}
        name="notes"
        label={t('projects.editor.notes')}
        multiline
        maxLength={MAX_NOTES_LENGTH}
      />
    </>
  );
}
