import type { Member, Template } from '@slatebook/contracts';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useTagSuggestions } from '../../../api/contacts-api';
import type { ListQuery } from '../../../api/queries';
import {
  Avatar,
  CardSkeleton,
  Chip,
  ChipGroup,
  FormTextField,
  Notice,
  QueryView,
  SegmentedControl,
  SelectField,
  type Option,
} from '../../../components';
import { useAccess } from '../../../hooks/useMembership';
import { joinDetails } from '../../../utils/text';
import { TemplatePreview } from '../../templates/components/TemplatePreview';
import { TemplateThumbnail } from '../../templates/components/TemplateThumbnail';
import { DELAY_UNITS } from '../delay';
import { CONTACT_OWNER_OPTION, type StepFormValues } from '../step-form';

const MAX_SUGGESTION_COUNT = 8;

interface StepFieldsProps {
  control: Control<StepFormValues>;
}

export function DelayFields({ control }: StepFieldsProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'unit', rules: { deps: 'amount' } });
  return (
    <>
      <FormTextField
        control={control}
        name="amount"
        label={t('workflows.stepEditor.amount')}
        inputMode="numeric"
        maxLength={7}
        selectTextOnFocus
      />
      <SegmentedControl
        label={t('workflows.stepEditor.unit')}
        options={DELAY_UNITS.map((value) => ({
          value,
          label: t(`workflows.stepEditor.units.${value}`),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}

function TagSuggestions({ control }: StepFieldsProps) {
  const { field } = useController({ control, name: 'tag' });
  const tags = useTagSuggestions(field.value.trim()).data?.tags ?? [];
  return (
    <ChipGroup>
      {tags.slice(0, MAX_SUGGESTION_COUNT).map((tag) => (
        <Chip
          key={tag}
          label={tag}
          isSelected={tag === field.value}
          onPress={() => field.onChange(tag)}
        />
      ))}
    </ChipGroup>
  );
}

export function TagField({ control }: StepFieldsProps) {
  const { t } = useTranslation();
  const canSeeContacts = useAccess('contacts');
  return (
    <>
      <FormTextField
        control={control}
        name="tag"
        label={t('workflows.stepEditor.tag')}
        autoCapitalize="none"
        autoFocus
        maxLength={50}
      />
      {canSeeContacts && <TagSuggestions control={control} />}
    </>
  );
}

export function NoteField({ control }: StepFieldsProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={control}
      name="note"
      label={t('workflows.stepEditor.note')}
      placeholder={t('workflows.stepEditor.notePlaceholder')}
      multiline
      maxLength={500}
    />
  );
}

interface MemberFieldProps extends StepFieldsProps {
  label: string;
  members: Member[];
  offersContactOwner?: boolean;
}

export function MemberField({ control, label, members, offersContactOwner }: MemberFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'memberId' });
  const ownerOption: Option = {
    value: CONTACT_OWNER_OPTION,
    label: t('workflows.stepEditor.contactOwner'),
    description: t('workflows.stepEditor.contactOwnerDescription'),
  };
  const memberOptions = members.map(({ id, name }) => ({
    value: id,
    label: name,
    leading: <Avatar name={name} />,
  }));
  return (
    <SelectField
      label={label}
      options={offersContactOwner ? [ownerOption, ...memberOptions] : memberOptions}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}

interface TemplateFieldProps extends StepFieldsProps {
  query: ListQuery<Template>;
}

export function TemplateField({ control, query }: TemplateFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'templateId' });
  const selected = query.data?.find(({ id }) => id === field.value);
  const buildOption = (template: Template): Option => ({
    value: template.id,
    label: template.name,
    description: joinDetails(
      t(`templates.channel.${template.channel}`),
      t(`templates.approval.${template.approval}`),
    ),
    leading: <TemplateThumbnail template={template} />,
  });

  return (
    <>
      <QueryView query={query} skeleton={<CardSkeleton lineCount={1} />}>
        {(templates) => (
          <SelectField
            label={t('workflows.stepEditor.template')}
            options={templates.map(buildOption)}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      </QueryView>
      {selected && selected.approval !== 'approved' && (
        <Notice tone="amber" message={t('workflows.stepProblems.template_not_approved')} />
      )}
      {selected && <TemplatePreview {...selected} />}
    </>
  );
}
