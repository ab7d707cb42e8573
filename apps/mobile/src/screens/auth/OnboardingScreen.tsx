import type { Me } from '@slatebook/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountQuery } from '../../api/account-api';
import { Button } from '../../components';
import { DeleteAccountForm } from '../settings/components/DeleteAccountForm';
import { AccountFooter } from './components/AccountFooter';
import { CreateWorkspaceStep } from './components/CreateWorkspaceStep';
import { EntryScreen } from './components/EntryScreen';
import { InvitationCard } from './components/InvitationCard';
import { NameStep } from './components/NameStep';
import { useAndroidBack } from './useAndroidBack';

interface OnboardingScreenProps {
  me: Me;
}

/** For a user without a name or a workspace. Invitations come before Create workspace. */
export function OnboardingScreen({ me }: OnboardingScreenProps) {
  const { t } = useTranslation();
  // An invitation that arrives later adds a button, so it does not replace a half-filled form.
  const [showsInvitations, setShowsInvitations] = useState(me.invitations.length > 0);
  const [isDeleting, setIsDeleting] = useState(false);
  const hasInvitations = me.invitations.length > 0;
  const cancelDeletion = () => setIsDeleting(false);
  useAccountQuery();
  useAndroidBack(isDeleting ? cancelDeletion : undefined);

  if (isDeleting) {
    return (
      <EntryScreen
        title={t('settings.deletion.title')}
        subtitle={t('settings.deletion.explanation', { email: me.email })}
      >
        <DeleteAccountForm />
        <Button label={t('settings.deletion.keep')} variant="plain" onPress={cancelDeletion} />
      </EntryScreen>
    );
  }

  const footer = <AccountFooter email={me.email} onDeleteAccount={() => setIsDeleting(true)} />;
  if (!me.name) return <NameStep footer={footer} />;

  if (hasInvitations && showsInvitations) {
    return (
      <EntryScreen title={t('auth.invitations.title')} subtitle={t('auth.invitations.subtitle')}>
        {me.invitations.map((invitation) => (
          <InvitationCard key={invitation.id} invitation={invitation} />
        ))}
        <Button
          label={t('auth.invitations.createOwn')}
          variant="secondary"
          onPress={() => setShowsInvitations(false)}
        />
        {footer}
      </EntryScreen>
    );
  }

  return (
    <CreateWorkspaceStep
      footer={
        <>
          {hasInvitations && (
            <Button
              label={t('auth.invitations.show')}
              variant="secondary"
              onPress={() => setShowsInvitations(true)}
            />
          )}
          {footer}
        </>
      }
    />
  );
}
