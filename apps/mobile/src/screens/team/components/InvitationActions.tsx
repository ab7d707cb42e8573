import type { Member } from '@slatebook/contracts';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { useInvitationAction } from '../../../api/members-api';
import { Button } from '../../../components';
import { usePane } from '../../../hooks/usePane';
import { requestConfirmation } from '../../../stores/confirmation-store';
import { showToast } from '../../../stores/toast-store';
import { getInvitationStatus } from '../member-status';

interface InvitationActionsProps {
  member: Member;
}

export function InvitationActions({ member }: InvitationActionsProps) {
  const { id, email } = member;
  const { t } = useTranslation();
  const { goBack } = usePane();
  const resendInvitation = useInvitationAction(id, 'resend');
  const revokeInvitation = useInvitationAction(id, 'revoke');

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('team.invitation.revokeTitle'),
      message: t('team.invitation.revokeMessage', { email }),
      confirmLabel: t('team.invitation.revokeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    revokeInvitation.mutate(undefined, {
      onSuccess: () => {
        goBack();
        showToast({ message: t('team.invitation.revoked') });
      },
    });
  }

  return (
    <>
      <Button
        label={t('team.invitation.resend')}
        icon={Send}
        variant={getInvitationStatus(member) === 'expired' ? 'primary' : 'secondary'}
        isLoading={resendInvitation.isPending}
        requiresNetwork
        onPress={() =>
          resendInvitation.mutate(undefined, {
            onSuccess: () => showToast({ message: t('team.invitation.sent', { email }) }),
          })
        }
      />
      <Button
        label={t('team.invitation.revoke')}
        variant="plainDanger"
        isLoading={revokeInvitation.isPending}
        requiresNetwork
        onPress={confirmRevocation}
      />
    </>
  );
}
