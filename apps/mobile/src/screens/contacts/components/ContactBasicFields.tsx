import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EMAIL_INPUT_PROPS, FieldRow, FormTextField } from '../../../components';
import type { ContactFormValues } from '../contact-values';

const NAME_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoCorrect: false,
  enterKeyHint: 'next',
  maxLength: 100,
} as const;

interface ContactBasicFieldsProps {
  form: UseFormReturn<ContactFormValues>;
}

/** The fields that every contact needs. */
export function ContactBasicFields({ form }: ContactBasicFieldsProps) {
  const { t } = useTranslation();
  const { control, setFocus, getFieldState, trigger } = form;

  // Either field of a pair satisfies its rule, but the error is on the first field only.
  useEffect(
    () =>
      form.subscribe({
        name: ['lastName', 'phone'],
        formState: { values: true },
        callback: () => {
          for (const name of ['firstName', 'email'] as const) {
            if (getFieldState(name).invalid) void trigger(name);
          }
        },
      }),
    [form, getFieldState, trigger],
  );

  return (
    <>
      <FieldRow minFieldWidth={130}>
        <FormTextField
          {...NAME_INPUT_PROPS}
          control={control}
          name="firstName"
          label={t('contacts.editor.firstName')}
          onSubmitEditing={() => setFocus('lastName')}
        />
        <FormTextField
          {...NAME_INPUT_PROPS}
          control={control}
          name="lastName"
          label={t('contacts.editor.lastName')}
          onSubmitEditing={() => setFocus('email')}
        />
      </FieldRow>
      <FieldRow minFieldWidth={240}>
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          control={control}
          name="email"
          label={t('contacts.editor.email')}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('phone')}
        />
        <FormTextField
          control={control}
          name="phone"
          label={t('contacts.editor.phone')}
          inputMode="tel"
          maxLength={40}
        />
      </FieldRow>
    </>
  );
}
