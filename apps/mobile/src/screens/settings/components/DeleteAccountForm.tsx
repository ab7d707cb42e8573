import type { AccountDeletionPreview, DeletedWorkspace } from '@slatebook/contracts';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountDeletionPreview, useDeleteAccount } from '../../../api/account-api';
import {
  AppText,
  Avatar,
  Button,
  CardSkeleton,
  ListRow,
  Notice,
  QueryView,
  RowGroup,
  Section,
  ToggleRow,
} from '../../../components';
import { i18n } from '../../../i18n';
import { requestConfirmation } from '../../../stores/confirmation-store';
import { showToast } from '../../../stores/toast-store';
import { joinDetails } from '../../../utils/text';
import { useClearCallQueues } from '../../calls/useCallQueue';

function describeWorkspace({
  contactCount,
  projectCount,
  otherMemberCount,
}: DeletedWorkspace): string {
  return joinDetails(
    i18n.t('settings.deletion.contactCount', { count: contactCount }),
    i18n.t('settings.deletion.projectCount', { count: projectCount }),
    otherMemberCount > 0 && i18n.t('settings.deletion.memberCount', { count: otherMemberCount }),
  );
}

interface DeletionConfirmationProps {
  preview: AccountDeletionPreview;
  onFailure(): void;
}

function DeletionConfirmation({ preview, onFailure }: DeletionConfirmationProps) {
  const { t } = useTranslation();
  const deleteAccount = useDeleteAccount();
  const clearCallQueues = useClearCallQueues();
  const [confirmations, setConfirmations] = useState<Record<string, boolean>>({});
  const { deletedWorkspaces, leftWorkspaces } = preview;
  const workspaceIds = deletedWorkspaces.map(({ id }) => id);
  const isEachConfirmed = workspaceIds.every((id) => confirmations[id]);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.confirmMessage'),
      confirmLabel: t('settings.deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // The callbacks of `mutate` would not run: signing out unmounts this component.
    await deleteAccount.mutateAsync(workspaceIds).then(() => {
      clearCallQueues();
      showToast({ message: t('settings.deletion.done') });
    }, onFailure);
  }

  return (
    <>
      {deletedWorkspaces.length > 0 && (
        <Section title={t('settings.deletion.deletedTitle')}>
          <Notice
            tone="amber"
            icon={TriangleAlert}
            message={t('settings.deletion.deletedMessage', { count: deletedWorkspaces.length })}
          />
          <RowGroup>
            {deletedWorkspaces.map((workspace) => (
              <ToggleRow
                key={workspace.id}
                label={t('settings.deletion.confirmWorkspace', { name: workspace.name })}
                description={describeWorkspace(workspace)}
                value={confirmations[workspace.id] ?? false}
                onChange={(value) => setConfirmations({ ...confirmations, [workspace.id]: value })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {leftWorkspaces.length > 0 && (
        <Section title={t('settings.deletion.leftTitle')}>
          <RowGroup>
            {leftWorkspaces.map(({ id, name, successorName }) => (
              <ListRow
                key={id}
                title={name}
                subtitle={t('settings.deletion.successor', { name: successorName })}
                subtitleLineCount={2}
                leading={<Avatar name={name} />}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Button
        label={t('settings.deletion.submit')}
        variant="danger"
        disabled={!isEachConfirmed}
        isLoading={deleteAccount.isPending}
        requiresNetwork
        onPress={confirmDeletion}
      />
      {!isEachConfirmed && (
        <AppText variant="secondary" isCentered>
          {t('settings.deletion.unconfirmed', { count: deletedWorkspaces.length })}
        </AppText>
      )}
    </>
  );
}

/** Needs no open workspace. */
export function DeleteAccountForm() {
  const query = useAccountDeletionPreview();
  return (
    <QueryView query={query} skeleton={<CardSkeleton />}>
      {(preview) => <DeletionConfirmation preview={preview} onFailure={() => query.refetch()} />}
    </QueryView>
  );
}
