import { z } from 'zod/mini';

import { i18n } from '../../i18n';
import { normalizePhone } from '../../utils/phone';
import { isEmailAddress, textSchema } from '../../utils/schemas';
import { parseNumber, type ContactFormContext, type ContactFormValues } from './contact-values';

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

export function createContactSchema(phoneRegion: string, context: ContactFormContext) {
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
