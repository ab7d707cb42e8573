import type { Workflow } from '@slatebook/contracts';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useDeleteWorkflow } from '../../../api/workflows-api';
import { IconButton } from '../../../components';
import { requestConfirmation } from '../../../stores/confirmation-store';
import { showToast } from '../../../stores/toast-store';

interface DeleteWorkflowButtonProps {
  workflow: Workflow;
  onDeleted(): void;
}

export function DeleteWorkflowButton({ workflow, onDeleted }: DeleteWorkflowButtonProps) {
  const { t } = useTranslation();
  const deleteWorkflow = useDeleteWorkflow(workflow.id, () => {
    onDeleted();
    showToast({ message: t('workflows.editor.deleted') });
  });

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('workflows.editor.deleteTitle', { name: workflow.name }),
      message: t('workflows.editor.deleteMessage'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteWorkflow.mutate();
  }

  return (
    <IconButton
      icon={Trash}
      label={t('workflows.editor.delete')}
      disabled={deleteWorkflow.isPending}
      requiresNetwork
      onPress={confirmDelete}
    />
  );
}
