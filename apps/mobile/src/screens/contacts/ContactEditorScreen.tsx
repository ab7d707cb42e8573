import type { Contact } from '@slatebook/contracts';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useContact, useSaveContact } from '../../api/contacts-api';
import {
  CardSkeleton,
  EditorScreen,
  Field,
  FormTextField,
  QueryFallback,
  SegmentedControl,
} from '../../components';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/route-types';
import { showToast } from '../../stores/toast-store';
import { applyServerErrors, pickChangedFields } from '../../utils/forms';
import { ContactBasicFields } from './components/ContactBasicFields';
import { getContactFormValues, useContactForm } from './contact-form';

const CONTACT_TYPES = ['lead', 'client'] as const;

interface ContactEditorProps {
  contact?: Contact;
}

function ContactEditor({ contact }: ContactEditorProps) {
  const { t } = useTranslation();
  const [initialValues] = useState(() => getContactFormValues(contact));
  const form = useContactForm(initialValues);
  const closeEditor = useDiscardGuard(form.formState.isDirty);
  const saveContact = useSaveContact(contact?.id);

  const submitForm = form.handleSubmit((values) =>
    saveContact.mutate(contact ? pickChangedFields(initialValues, values) : values, {
      onSuccess: ({ fullName }) => {
        closeEditor();
        showToast({ message: t('contacts.editor.saved', { name: fullName }) });
      },
      onError: (error) => applyServerErrors(form, error),
    }),
  );

  return (
    <EditorScreen
      title={t(contact ? 'contacts.editor.editTitle' : 'contacts.editor.newTitle')}
      errorMessage={form.formState.errors.root?.message}
      submit={{
        label: t('contacts.editor.submit'),
        isLoading: saveContact.isPending,
        onPress: () => submitForm(),
      }}
    >
      <ContactBasicFields form={form} />
      <FormTextField
        control={form.control}
        name="company"
        label={t('contacts.editor.company')}
        autoCapitalize="words"
        maxLength={200}
      />
      <Controller
        control={form.control}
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
    </EditorScreen>
  );
}

export function ContactEditorScreen({ route }: ScreenProps<'ContactEditor'>) {
  const { t } = useTranslation();
  const contactId = route.params?.contactId;
  const query = useContact(contactId);
  if (!contactId || query.data) return <ContactEditor contact={query.data} />;
  return (
    <EditorScreen title={t('contacts.editor.editTitle')}>
      <QueryFallback query={query} skeleton={<CardSkeleton lineCount={8} />} />
    </EditorScreen>
  );
}
