import { zodResolver } from '@hookform/resolvers/zod';
import type { Contact } from '@slatebook/contracts';
import { useForm } from 'react-hook-form';
import { z } from 'zod/mini';

import { useWorkspace } from '../../hooks/useMembership';
import { i18n } from '../../i18n';
import { formatPhone, normalizePhone } from '../../utils/phone';
import { isEmailAddress, textSchema } from '../../utils/schemas';

function createContactSchema(phoneRegion: string) {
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
      type: z.enum(['lead', 'client']),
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

export type ContactFormValues = z.infer<ReturnType<typeof createContactSchema>>;

export function getContactFormValues(contact: Partial<Contact> = {}): ContactFormValues {
  const {
    firstName = '',
    lastName = '',
    email = '',
    phone = '',
    company = '',
    type = 'lead',
  } = contact;
  return { firstName, lastName, email, phone: formatPhone(phone), company, type };
}

export function useContactForm(defaultValues: ContactFormValues) {
  const { phoneRegion } = useWorkspace();
  return useForm({ resolver: zodResolver(createContactSchema(phoneRegion)), defaultValues });
}
