import { zodResolver } from '@hookform/resolvers/zod';
import type { Contact } from '@slatebook/contracts';
import { useCallback, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useSaveContact } from '../../api/contacts-api';
import { useCustomFields } from '../../api/custom-fields-api';
import { useFormatters } from '../../hooks/useFormatters';
import { useMembership } from '../../hooks/useMembership';
import { i18n } from '../../i18n';
import { applyServerErrors } from '../../utils/forms';
import { createContactSchema } from './contact-schema';
import {
  buildContactRequest,
  getContactFormValues,
  type ContactFormValues,
} from './contact-values';

/** Edits `contact` if it has an `id`. Otherwise it creates a contact with those initial values. */
export function useContactForm(contact: Partial<Contact>, onSaved: (contact: Contact) => void) {
  const member = useMembership();
  const { locale } = useFormatters().moneyFormat;
  const fieldsQuery = useCustomFields();
  const context = { fields: fieldsQuery.data ?? [], locale };
  const [initialValues] = useState(() =>
    getContactFormValues({ ownerId: member.id, ...contact }, context),
  );
  const form = useForm<ContactFormValues>({
    resolver: zodResolver(createContactSchema(member.workspace.phoneRegion, context)),
    defaultValues: initialValues,
  });
  const saveContact = useSaveContact(contact.id);
  const [uploadingIds, setUploadingIds] = useState<string[]>([]);
  const setFieldUploading = useCallback((fieldId: string, isUploading: boolean) => {
    setUploadingIds((ids) => {
      if (ids.includes(fieldId) === isUploading) return ids;
      return isUploading ? [...ids, fieldId] : ids.filter((id) => id !== fieldId);
    });
  }, []);
  const isUploading = context.fields.some(({ id }) => uploadingIds.includes(id));

  const submitForm = form.handleSubmit((values) =>
    saveContact.mutate(
      buildContactRequest(values, context, contact.id ? initialValues : undefined),
      {
        onSuccess: onSaved,
        onError: (error) => applyServerErrors(form, error),
      },
    ),
  );

  const { errors, isDirty } = form.formState;
  const fieldErrorSummary =
    Object.keys(errors).length > 0 ? i18n.t('contacts.editor.fixErrors') : undefined;
  return {
    form,
    fieldsQuery,
    setFieldUploading,
    hasUnsavedInput: isDirty || isUploading,
    errorMessage: errors.root?.message ?? fieldErrorSummary,
    buildSubmitProps: (label: string) => ({
      label: isUploading ? i18n.t('contacts.editor.uploading') : label,
      isLoading: saveContact.isPending || isUploading,
      onPress: () => void submitForm(),
    }),
  };
}
