import type { Template } from '@slatebook/contracts';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useDeleteTemplate, useDuplicateTemplate } from '../../../api/templates-api';
import { ActionMenu } from '../../../components';
import { useAccess } from '../../../hooks/useMembership';
import { usePane } from '../../../hooks/usePane';
import { useAppNavigation } from '../../../navigation/navigation-actions';
import { requestConfirmation } from '../../../stores/confirmation-store';
import { showToast } from '../../../stores/toast-store';
import { useTemplateWorkflowNames } from '../useTemplateWorkflowNames';

interface TemplateMenuProps {
  template: Template;
  onReject(): void;
}

export function TemplateMenu({ template, onReject }: TemplateMenuProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { goBack } = usePane();
  const isOwner = useAccess('owner');
  const workflowNames = useTemplateWorkflowNames(template.id);
  const duplicateTemplate = useDuplicateTemplate(template.id);
  const deleteTemplate = useDeleteTemplate(template.id, () => {
    if (navigation.isFocused()) goBack();
    showToast({ message: t('templates.details.deletedToast') });
  });

  function openDuplicate(): void {
    duplicateTemplate.mutate(undefined, {
      onSuccess: ({ id, name }) => {
        navigation.setParams({ templateId: id });
        showToast({ message: t('templates.details.duplicatedToast', { name }) });
      },
    });
  }

  async function confirmDelete(): Promise<void> {
    const warning = t('templates.details.deleteUsedBy', { names: workflowNames.join(', ') });
    const message = t('templates.details.deleteMessage');
    const isConfirmed = await requestConfirmation({
      title: t('templates.details.deleteTitle', { name: template.name }),
      message: workflowNames.length > 0 ? `${warning} ${message}` : message,
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteTemplate.mutate();
  }

  return (
    <ActionMenu
      title={template.name}
      actions={[
        { label: t('common.actions.duplicate'), icon: Copy, onPress: openDuplicate },
        isOwner &&
          template.approval === 'approved' && {
            label: t('templates.details.withdraw'),
            description: t('templates.details.withdrawDescription'),
            icon: Ban,
            onPress: onReject,
          },
        {
          label: t('common.actions.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: confirmDelete,
        },
      ]}
    />
  );
}
