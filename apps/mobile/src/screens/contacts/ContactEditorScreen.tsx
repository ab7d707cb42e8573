import type { Contact } from '@slatebook/contracts';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useContact } from '../../api/contacts-api';
import {
  CardSkeleton,
  EditorScreen,
  Field,
  FieldRow,
  FormTextField,
  QueryFallback,
  QueryView,
  Section,
  SegmentedControl,
  SelectField,
} from '../../components';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useAccess } from '../../hooks/useMembership';
import { openDetail } from '../../navigation/navigation-actions';
import type { ScreenProps } from '../../navigation/route-types';
import { showToast } from '../../stores/toast-store';
import { ContactBasicFields } from './components/ContactBasicFields';
import { CustomValueFields } from './components/CustomValueFields';
import { DuplicateWarning } from './components/DuplicateWarning';
import { OwnerField } from './components/OwnerField';
import { TagsField } from './components/TagsField';
import { CONTACT_SOURCES, CONTACT_TYPES } from './contact-schema';
import { useContactForm } from './useContactForm';

function openContact(contactId: string): void {
  openDetail('Contacts', 'ContactDetails', { contactId });
}

interface ContactEditorProps {
  contact?: Contact;
  opensDetails?: boolean;
}

function ContactEditor({ contact, opensDetails }: ContactEditorProps) {
  const { t } = useTranslation();
  const canAssignOwner = useAccess('contacts.all');
  const { form, fieldsQuery, setFieldUploading, hasUnsavedInput, errorMessage, buildSubmitProps } =
    useContactForm(contact ?? {}, finishEditing);
  const closeEditor = useDiscardGuard(hasUnsavedInput);
  const { control } = form;

  function finishEditing({ id, fullName }: Contact): void {
    closeEditor();
    if (opensDetails) openContact(id);
    showToast({ message: t('contacts.editor.saved', { name: fullName }) });
  }

  return (
    <EditorScreen
      title={t(contact ? 'contacts.editor.editTitle' : 'contacts.editor.newTitle')}
      errorMessage={errorMessage}
      submit={buildSubmitProps(t('contacts.editor.submit'))}
    >
      <ContactBasicFields form={form} />
      <DuplicateWarning control={control} excludeId={contact?.id} onOpen={openContact} />
      <FieldRow minFieldWidth={240}>
        <FormTextField
          control={control}
          name="company"
          label={t('contacts.editor.company')}
          autoCapitalize="words"
          maxLength={200}
        />
        <Controller
          control={control}
          name="type"
          render={({ field }) => (
            <Field label={t('contacts.editor.type')}>
              <SegmentedControl
                label={t('contacts.editor.type')}
                options={CONTACT_TYPES.map((value) => ({
                  value,
                  label: t(`contacts.type.${value}`),
                }))}
                value={field.value}
                onChange={field.onChange}
              />
            </Field>
          )}
        />
      </FieldRow>
      <FieldRow>
        {canAssignOwner && <OwnerField control={control} />}
        <Controller
          control={control}
          name="source"
          render={({ field }) => (
            <SelectField
              label={t('contacts.editor.source')}
              options={CONTACT_SOURCES.map((value) => ({
                value,
                label: t(`contacts.source.${value}`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </FieldRow>
      <TagsField control={control} />
      <QueryView query={fieldsQuery} skeleton={<CardSkeleton lineCount={2} />}>
        {(fields) =>
          fields.length > 0 && (
            <Section title={t('contacts.editor.customFields')}>
              <CustomValueFields
                control={control}
                fields={fields}
                onUploadingChange={setFieldUploading}
              />
            </Section>
          )
        }
      </QueryView>
    </EditorScreen>
  );
}

export function ContactEditorScreen({ route }: ScreenProps<'ContactEditor'>) {
  const { t } = useTranslation();
  const { contactId, opensDetails } = route.params ?? {};
  const query = useContact(contactId);
  if (!contactId || query.data)
    return <ContactEditor contact={query.data} opensDetails={opensDetails} />;
  return (
    <EditorScreen title={t('contacts.editor.editTitle')}>
      <QueryFallback query={query} skeleton={<CardSkeleton lineCount={8} />} />
    </EditorScreen>
  );
}
