import { zodResolver } from '@hookform/resolvers/zod';
import type { Contact } from '@slatebook/contracts';
import { useCallback, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/mini';

import { useSaveContact } from '../../api/contacts-api';
import { useCustomFields } from '../../api/custom-fields-api';
import { useFormatters } from '../../hooks/useFormatters';
import { useMembership } from '../../hooks/useMembership';
import { i18n } from '../../i18n';
import { applyServerErrors } from '../../utils/forms';
import { normalizePhone } from '../../utils/phone';
import { isEmailAddress, textSchema } from '../../utils/schemas';
import {
  buildContactRequest,
  getContactFormValues,
  parseNumber,
  type ContactFormContext,
  type ContactFormValues,
} from './contact-values';

export const CONTACT_TYPES = ['lead', 'client'] as const;
export const CONTACT_SOURCES = ['manual', 'form', 'import', 'message'] as const;

function createCustomValuesSchema({ fields, locale }: ContactFormContext) {
  const checks = fields.flatMap(({ id, kind, required }) => [
    z.refine<ContactFormValues['customValues']>((values) => !required || values[id], {
      path: [id],
      error: i18n.t('common.errors.required'),
    }),
    z.refine<ContactFormValues['customValues']>(
      (values) => kind !== 'number' || !values[id] || parseNumber(values[id], locale) !== null,
      { path: [id], error: i18n.t('contacts.editor.invalidNumber') },
    ),
  ]);
  return z.record(z.string(), z.optional(textSchema)).check(...checks);
}

function createContactSchema(phoneRegion: string, context: ContactFormContext) {
  return z
    .object({
      firstName: textSchema,
      lastName: textSchema,
      email: textSchema.check(
        z.refine((text) => !text || isEmailAddress(text), i18n.t('common.errors.invalid_email')),
      ),
      phone: textSchema.check(
        z.refine(
          (text) => !text || normalizePhone(text, phoneRegion),
          i18n.t('common.errors.invalid_phone'),
        ),
      ),
      company: textSchema,
      type: z.enum(CONTACT_TYPES),
      source: z.enum(CONTACT_SOURCES),
      tags: z.array(z.string()),
      tagDraft: textSchema,
      ownerId: z.nullable(z.string()),
      customValues: createCustomValuesSchema(context),
    })
    .check(
      z.refine(({ firstName, lastName }) => firstName || lastName, {
        path: ['firstName'],
        error: i18n.t('contacts.errors.name_required'),
      }),
      z.refine(({ email, phone }) => email || phone, {
        path: ['email'],
        error: i18n.t('contacts.errors.address_required'),
      }),
    );
}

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
