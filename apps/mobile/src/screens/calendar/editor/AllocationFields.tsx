import type { Clash, Resource } from '@slatebook/contracts';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useActiveMembers } from '../../../api/members-api';
import { MultiChoiceField } from '../../../components';
import { getFirstName } from '../../../utils/text';
import type { AppointmentForm } from './appointment-form';

interface AllocationFieldsProps {
  form: AppointmentForm;
  resources: Resource[];
  clashes: Clash[];
}

/** The members and resources to book. Those in `clashes` are marked. */
export function AllocationFields({ form, resources, clashes }: AllocationFieldsProps) {
  const { t } = useTranslation();
  const members = useActiveMembers();
  const hasClash = (id: string) => clashes.some((clash) => clash.id === id);
  const memberOptions = members.map(({ id, name }) => {
    const firstName = getFirstName(name);
    const isShared = members.some(
      (other) => other.id !== id && getFirstName(other.name) === firstName,
    );
    return { value: id, label: isShared ? name : firstName, isInvalid: hasClash(id) };
  });
  const initialResourceIds = form.formState.defaultValues?.resourceIds;
  const selectedResourceIds = form.getValues('resourceIds');
  const resourceOptions = resources
    .filter(
      ({ id, isArchived }) =>
        !isArchived || initialResourceIds?.includes(id) || selectedResourceIds.includes(id),
    )
    .map(({ id, name }) => ({ value: id, label: name, isInvalid: hasClash(id) }));
  const fields = [
    { name: 'memberIds', label: t('calendar.editor.team'), options: memberOptions },
    { name: 'resourceIds', label: t('calendar.editor.resources'), options: resourceOptions },
  ] as const;

  return fields
    .filter(({ options }) => options.length > 0)
    .map(({ name, label, options }) => (
      <Controller
        key={name}
        control={form.control}
        name={name}
        render={({ field, fieldState }) => (
          <MultiChoiceField
            label={label}
            error={fieldState.error?.message}
            options={options}
            values={field.value}
            // Drops an ID without a chip, such as a member who was removed meanwhile.
            onChange={(ids) =>
              field.onChange(ids.filter((id) => options.some(({ value }) => value === id)))
            }
          />
        )}
      />
    ));
}
