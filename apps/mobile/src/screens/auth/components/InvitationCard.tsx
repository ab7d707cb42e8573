import type { Invitation } from '@slatebook/contracts';
import { spacing } from '@slatebook/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAcceptInvitation, useDeclineInvitation } from '../../../api/account-api';
import { AppText, Avatar, Button, Card } from '../../../components';
import { requestConfirmation } from '../../../stores/confirmation-store';
import { summarizeAccess } from '../../team/member-access';

interface InvitationCardProps {
  invitation: Invitation;
}

export function InvitationCard({ invitation }: InvitationCardProps) {
  const { t } = useTranslation();
  const acceptInvitation = useAcceptInvitation();
  const declineInvitation = useDeclineInvitation();
  const { workspaceName: name, inviterName, role } = invitation;

  async function confirmDecline(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('auth.invitations.declineTitle'),
      message: t('auth.invitations.declineMessage', { name }),
      confirmLabel: t('auth.invitations.decline'),
      isDestructive: true,
    });
    if (isConfirmed) declineInvitation.mutate(invitation);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.row}>
          <Avatar name={name} size={48} />
          <View style={styles.fill}>
            <AppText variant="heading">{name}</AppText>
            <AppText variant="secondary">
              {t(`auth.invitations.from.${role}`, { name: inviterName })}
            </AppText>
          </View>
        </View>
        {role === 'member' && (
          <AppText variant="secondary">
            {t('auth.invitations.access', { summary: summarizeAccess(invitation) })}
          </AppText>
        )}
      </View>
      <View style={[styles.row, styles.buttons]}>
        <Button
          label={t('auth.invitations.decline')}
          aria-label={t('auth.invitations.declineWorkspace', { name })}
          variant="secondary"
          isLoading={declineInvitation.isPending}
          requiresNetwork
          onPress={confirmDecline}
          style={styles.fill}
        />
        <Button
          label={t('auth.invitations.join')}
          aria-label={t('auth.invitations.joinWorkspace', { name })}
          isLoading={acceptInvitation.isPending}
          requiresNetwork
          onPress={() => acceptInvitation.mutate(invitation)}
          style={styles.fill}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  // In a wide card the buttons are beside the summary; otherwise they wrap below it.
  summary: { flexGrow: 8, flexShrink: 1, flexBasis: 320, gap: spacing.md },
  buttons: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
