import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/mini';

import { useInviteMember } from '../../api/members-api';
import { EditorScreen, EMAIL_INPUT_PROPS, FormTextField } from '../../components';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { showToast } from '../../stores/toast-store';
import { applyServerErrors } from '../../utils/forms';
import { emailSchema } from '../../utils/schemas';
import { AccessFields } from './components/AccessFields';
import { DEFAULT_ACCESS } from './member-access';

const formSchema = z.object({ email: emailSchema });

export function MemberInvitationScreen() {
  const { t } = useTranslation();
  const inviteMember = useInviteMember();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { email: '' } });
  const [access, setAccess] = useState(DEFAULT_ACCESS);
  const closeEditor = useDiscardGuard(form.formState.isDirty || access !== DEFAULT_ACCESS);

  const submitForm = form.handleSubmit(({ email }) =>
    inviteMember.mutate(
      { email, ...access },
      {
        onSuccess: () => {
          closeEditor();
          showToast({ message: t('team.invitation.sent', { email }) });
        },
        onError: (error) => applyServerErrors(form, error),
      },
    ),
  );

  return (
    <EditorScreen
      title={t('team.inviteTitle')}
      errorMessage={form.formState.errors.root?.message}
      submit={{
        label: t('team.invitation.submit'),
        isLoading: inviteMember.isPending,
        onPress: () => submitForm(),
      }}
    >
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t('team.invitation.email')}
        hint={t('team.invitation.emailHint')}
        autoComplete="off"
        enterKeyHint="done"
      />
      <AccessFields value={access} onChange={setAccess} />
    </EditorScreen>
  );
}
